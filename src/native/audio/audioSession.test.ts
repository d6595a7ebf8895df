import { setAudioModeAsync } from 'expo-audio';
import { createDeferred, flushPromises, silenceWarnings } from '../../../test/mocks/mockUtilities';
import { createAudioSession } from './audioSession';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));

async function createSessionWithOwners(...owners) {
  const audioSession = createAudioSession();
  for (const owner of owners) await audioSession.acquireInput(owner);
  await flushPromises();
  setAudioModeAsync.mockClear();
  return audioSession;
}

test('selects a mixing mode that ignores the silent switch before the first input opens', async () => {
  const audioSession = await createSessionWithOwners();

  await audioSession.acquireInput('camera');

  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }],
  ]);
});

test('leaves the mode unchanged when the stream restarts while the camera holds the input', async () => {
  const audioSession = await createSessionWithOwners('camera', 'microphone');

  await audioSession.releaseInput('microphone');
  await audioSession.acquireInput('microphone');

  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

test('restores the mode when the last owner releases the input', async () => {
  const audioSession = await createSessionWithOwners('camera', 'microphone');

  await audioSession.releaseInput('camera');
  await audioSession.releaseInput('microphone');

  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
  expect(audioSession.isInputActive.getState()).toBe(false);
});

test('reports the input as active until the mode is restored', async () => {
  const audioSession = await createSessionWithOwners('camera');
  setAudioModeAsync.mockReturnValueOnce(createDeferred().promise);

  audioSession.releaseInput('camera');
  await flushPromises();

  expect(audioSession.isInputActive.getState()).toBe(true);
});

test('grants the input when the mode cannot be set', async () => {
  silenceWarnings();
  const audioSession = await createSessionWithOwners();
  setAudioModeAsync.mockRejectedValueOnce(new Error('Insufficient priority'));

  await expect(audioSession.acquireInput('camera')).resolves.toBeUndefined();
});
