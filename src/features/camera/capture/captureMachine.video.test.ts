import type { Seed } from '../../../../test/fakes/seedServices';
import { delayCall, startCaptureActor } from '../../../../test/support/startCaptureActor';

const VIDEO_SEED: Seed = {
  plan: 'monthly',
  settings: { captureMode: 'video' },
  bindings: {
    thumbsUp: { enabled: true, action: 'startVideo' },
    clap: { enabled: true, action: 'stopVideo' },
    whistle: { enabled: true, action: 'toggleVideo' },
  },
};

async function startRecording() {
  const capture = startCaptureActor(VIDEO_SEED);
  capture.pressShutter();
  await jest.advanceTimersByTimeAsync(5000);
  return capture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('start', () => {
  test.each(['thumbsUp', 'whistle'] as const)(
    '%s starts recording after the countdown',
    async (gesture) => {
      const capture = startCaptureActor(VIDEO_SEED);

      capture.sendGesture(gesture);
      await jest.advanceTimersByTimeAsync(2999);
      expect(capture.camera.activeRecording).toBeNull();
      await jest.advanceTimersByTimeAsync(1);

      expect(capture.camera.activeRecording).not.toBeNull();
    },
  );

  test('a gesture starts a video in Photo mode too', async () => {
    const capture = startCaptureActor({ ...VIDEO_SEED, settings: { captureMode: 'photo' } });

    capture.sendGesture('thumbsUp');
    await jest.advanceTimersByTimeAsync(3000);

    expect(capture.getPhase()).toBe('recording');
  });

  test('a photo gesture takes a photo in Video mode', async () => {
    const capture = startCaptureActor(VIDEO_SEED);

    capture.sendGesture('blink');
    await jest.advanceTimersByTimeAsync(3000);

    expect(capture.savedShots).toMatchObject([{ kind: 'photo' }]);
  });

  test('ignores stopVideo while armed', () => {
    const capture = startCaptureActor(VIDEO_SEED);

    capture.sendGesture('clap');

    expect(capture.getPhase()).toBe('armed');
  });

  test('a lapse cancels the countdown to a video', () => {
    const capture = startCaptureActor(VIDEO_SEED);
    capture.sendGesture('thumbsUp');

    capture.setPremium(false);

    expect(capture.getPhase()).toBe('armed');
  });

  test('refuses to start with less than 200 MB free', () => {
    const capture = startCaptureActor(VIDEO_SEED);
    capture.fileStorage.freeSpaceBytes = 199_000_000;

    capture.pressShutter();

    expect(capture.getNotices()).toEqual(['storageFull']);
  });

  test.each([
    [500_000_000, 300_000_000],
    [null, null],
  ])('with %p bytes free, limits the file to %p', async (freeSpaceBytes, expectedLimit) => {
    const capture = startCaptureActor(VIDEO_SEED);
    capture.fileStorage.freeSpaceBytes = freeSpaceBytes;

    capture.pressShutter();
    await jest.advanceTimersByTimeAsync(0);

    expect(capture.camera.activeRecording?.options.maxFileSizeBytes).toBe(expectedLimit);
  });
});

describe('while recording', () => {
  test.each(['clap', 'whistle'] as const)(
    '%s stops and saves it with no countdown',
    async (gesture) => {
      const capture = await startRecording();

      capture.sendGesture(gesture);
      await jest.advanceTimersByTimeAsync(0);

      expect(capture.savedShots).toMatchObject([{ kind: 'video', durationSec: 5 }]);
    },
  );

  test.each(['thumbsUp', 'blink'] as const)(
    'ignores %s, which does not stop a video',
    async (gesture) => {
      const capture = await startRecording();

      capture.sendGesture(gesture);

      expect(capture.getPhase()).toBe('recording');
    },
  );

  test('keeps the stop gesture after a lapse', async () => {
    const capture = await startRecording();
    capture.setPremium(false);
    await jest.advanceTimersByTimeAsync(3000);

    capture.sendGesture('clap');
    await jest.advanceTimersByTimeAsync(0);

    expect(capture.savedShots).toMatchObject([{ durationSec: 8 }]);
  });

  test('stops at 10 minutes and says why', async () => {
    const capture = await startRecording();

    await jest.runAllTimersAsync();

    expect(capture.savedShots).toMatchObject([{ durationSec: 600 }]);
    expect(capture.getNotices()).toEqual(['durationLimit']);
  });

  test('stops when less than 200 MB is free and says why', async () => {
    const capture = await startRecording();

    capture.fileStorage.freeSpaceBytes = 199_000_000;
    await jest.runAllTimersAsync();

    expect(capture.savedShots).toMatchObject([{ durationSec: 6 }]);
    expect(capture.getNotices()).toEqual(['storageLimit']);
  });

  test('saves the partial video when the camera stops', async () => {
    const capture = await startRecording();

    capture.setCameraRunning(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(capture.savedShots).toMatchObject([{ durationSec: 5 }]);
  });

  test('saves a video that the recorder ends by itself', async () => {
    const capture = await startRecording();

    capture.camera.activeRecording?.end('interrupted');
    await jest.advanceTimersByTimeAsync(0);

    expect(capture.savedShots).toHaveLength(1);
  });

  test('a system prompt finalizes it and leaves the camera armed', async () => {
    const capture = await startRecording();

    capture.actor.send({ type: 'appDeactivated' });
    await jest.advanceTimersByTimeAsync(2000);

    expect(capture.savedShots).toHaveLength(1);
    expect(capture.getPhase()).toBe('armed');
  });
});

describe('failures', () => {
  test('reports a recorder that fails to start', async () => {
    const capture = startCaptureActor(VIDEO_SEED);
    capture.camera.startRecording = () => Promise.reject(new Error('No encoder'));

    capture.pressShutter();
    await jest.advanceTimersByTimeAsync(0);

    expect(capture.getNotices()).toEqual(['saveFailed']);
  });

  test('finalizes a recorder that starts after the timeout', async () => {
    const capture = startCaptureActor(VIDEO_SEED);
    capture.camera.startRecording = delayCall(capture.camera.startRecording, 20_000);

    capture.pressShutter();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(capture.savedShots).toMatchObject([{ durationSec: 0 }]);
  });

  test('does not report a save that waits for the foreground as failed', async () => {
    const capture = await startRecording();
    capture.shots.saveRecording = delayCall(capture.shots.saveRecording, 60_000);
    capture.setCameraRunning(false);
    await jest.advanceTimersByTimeAsync(59_000);

    capture.setCameraRunning(true);

    expect(capture.getNotices()).toEqual(['saveDelayed']);
  });

  test('saves the video when the machine itself is stopped', async () => {
    const capture = await startRecording();

    capture.actor.stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(capture.savedShots).toMatchObject([{ durationSec: 5 }]);
  });
});
