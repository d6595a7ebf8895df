import { createFakeSoundPlayer, createFakeSpeech } from '../../../test/fakes/audio';
import { createFakeAccessibility, createFakeHaptics } from '../../../test/fakes/device';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import { getCueDurationMs } from '../../domain/soundCues';
import { createFeedback } from './createFeedback';

function setUpFeedback(settings: Partial<Settings> = {}) {
  const services = {
    accessibility: createFakeAccessibility(),
    haptics: createFakeHaptics(),
    soundPlayer: createFakeSoundPlayer(),
    speech: createFakeSpeech(),
  };
  return {
    ...services,
    feedback: createFeedback(services, () => ({ ...DEFAULT_SETTINGS, ...settings })),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('plays no haptic when haptics are off', () => {
  const { feedback, haptics } = setUpFeedback({ hapticsOn: false });

  feedback.playHaptic('tick');

  expect(haptics.playedPatterns).toEqual([]);
});

test('plays no cue when countdown sounds are off', () => {
  const { feedback, soundPlayer } = setUpFeedback({ countdownSoundsOn: false });

  feedback.playCue('tick');

  expect(soundPlayer.playedCues).toEqual([]);
});

test.each([
  [true, { spoken: ['Saved'], announced: [] }],
  [false, { spoken: [], announced: ['Saved'] }],
])('with spoken guidance %p, uses one voice only', (spokenGuidanceOn, expected) => {
  const { feedback, speech, accessibility } = setUpFeedback({ spokenGuidanceOn });

  feedback.announce('Saved');

  expect({ spoken: speech.spokenTexts, announced: accessibility.announcements }).toEqual(expected);
});

test.each([
  [200, true],
  [400, false],
])('%i ms after a cue ends, isPlaybackAudible is %p', (elapsedMs, expected) => {
  const { feedback } = setUpFeedback();

  feedback.playCue('recordingStart');
  jest.advanceTimersByTime(getCueDurationMs('recordingStart') + elapsedMs);

  expect(feedback.isPlaybackAudible()).toBe(expected);
});

test.each([
  [5000, true],
  [10_000, false],
])('%i ms into speech that never ends, isPlaybackAudible is %p', async (elapsedMs, expected) => {
  const { feedback, speech } = setUpFeedback({ spokenGuidanceOn: true });
  speech.speak = () => new Promise(() => {});

  feedback.announce('Saved');
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(feedback.isPlaybackAudible()).toBe(expected);
});
