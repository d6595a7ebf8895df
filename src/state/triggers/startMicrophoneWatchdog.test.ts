import { createFakeMicrophone } from '../../../test/fakes/audio';
import { createFakeSystem } from '../../../test/fakes/device';
import { createRoomNoise } from '../../../test/fakes/pcm';
import { startMicrophoneWatchdog } from './startMicrophoneWatchdog';

const NOISE = createRoomNoise(100, 16_000);
const DIGITAL_SILENCE = new Float32Array(NOISE.length);

function startWatchdog(microphone = createFakeMicrophone()) {
  const listeners = { onBuffer: jest.fn(), onStall: jest.fn(), onFailureChange: jest.fn() };
  const stopWatchdog = startMicrophoneWatchdog(
    { microphone, system: createFakeSystem() },
    listeners,
  );

  async function emitBuffers(samples: Float32Array, durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
      await jest.advanceTimersByTimeAsync(100);
      microphone.onBuffer?.({ samples, sampleRate: 16_000 });
    }
  }

  return { ...listeners, microphone, stopWatchdog, emitBuffers };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('does not restart a stream that delivers sound', async () => {
  const { microphone, emitBuffers } = startWatchdog();

  await emitBuffers(NOISE, 10_000);

  expect(microphone.startCount).toBe(1);
});

test('restarts a stream that delivers nothing for 1 s', async () => {
  const { microphone } = startWatchdog();

  await jest.advanceTimersByTimeAsync(1500);

  expect(microphone.startCount).toBe(2);
});

test('restarts a stream that delivers only zeros', async () => {
  const { microphone, emitBuffers } = startWatchdog();

  await emitBuffers(DIGITAL_SILENCE, 1500);

  expect(microphone.startCount).toBe(2);
});

test('reports a failure once, after three rejected starts', async () => {
  const start = jest.fn().mockRejectedValue(new Error('Input is busy'));
  const { onFailureChange } = startWatchdog({ ...createFakeMicrophone(), start });

  await jest.advanceTimersByTimeAsync(749);
  expect(onFailureChange).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onFailureChange.mock.calls).toEqual([[true]]);
});

test('reports the recovery when sound arrives after a failure', async () => {
  const { onFailureChange, emitBuffers } = startWatchdog();
  await jest.advanceTimersByTimeAsync(4000);

  await emitBuffers(NOISE, 2000);

  expect(onFailureChange.mock.calls).toEqual([[true], [false]]);
});

test('does not restart after it is stopped', async () => {
  const { microphone, stopWatchdog } = startWatchdog();

  stopWatchdog();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(microphone).toMatchObject({ startCount: 1, onBuffer: null });
});
