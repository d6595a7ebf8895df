import { speak, stop } from 'expo-speech';
import { getCallOrder, silenceWarnings } from '../../../test/mocks/mockUtilities';
import { createSpeech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  silenceWarnings();
});

test('stops the current utterance before it speaks', () => {
  createSpeech().speak('Three');

  expect(getCallOrder({ speak, stop })).toEqual(['stop', 'speak']);
});

test.each(['onDone', 'onStopped', 'onError'])('resolves at %s', async (callbackName) => {
  const utterance = createSpeech().speak('Saved');

  const [, options] = speak.mock.lastCall;
  options[callbackName]();

  await expect(utterance).resolves.toBeUndefined();
});

test('resolves a replaced utterance that gets no event', async () => {
  const speech = createSpeech();
  const utterance = speech.speak('Three');

  speech.speak('Two');

  await expect(utterance).resolves.toBeUndefined();
});

test('resolves after a timeout when the speech engine never answers', async () => {
  const utterance = createSpeech().speak('Saved');

  jest.advanceTimersByTime(10_000);

  await expect(utterance).resolves.toBeUndefined();
});
