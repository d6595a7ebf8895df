import { delayCall, startCaptureActor } from '../../../../test/support/startCaptureActor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('countdown', () => {
  test('ticks once a second', async () => {
    const capture = startCaptureActor();

    capture.sendGesture('blink');
    await jest.advanceTimersByTimeAsync(2000);

    expect(capture.getSignals('countdownTicked')).toMatchObject([
      { remainingSec: 3 },
      { remainingSec: 2 },
      { remainingSec: 1 },
    ]);
  });

  test('takes no photo before zero', async () => {
    const capture = startCaptureActor();

    capture.sendGesture('blink');
    await jest.advanceTimersByTimeAsync(2999);

    expect(capture.savedShots).toEqual([]);
  });

  test('saves a photo with its trigger and countdown at zero', async () => {
    const capture = startCaptureActor();

    capture.sendGesture('openPalm');
    await jest.advanceTimersByTimeAsync(3000);

    expect(capture.savedShots).toMatchObject([
      { kind: 'photo', trigger: 'openPalm', countdownSec: 3 },
    ]);
  });

  test('ignores a trigger during the countdown', async () => {
    const capture = startCaptureActor();
    capture.sendGesture('blink');

    capture.sendGesture('openPalm');
    await jest.runAllTimersAsync();

    expect(capture.savedShots).toMatchObject([{ trigger: 'blink' }]);
  });

  test('does not start for a disabled gesture', () => {
    const capture = startCaptureActor({ bindings: { blink: { enabled: false } } });

    capture.sendGesture('blink');

    expect(capture.getPhase()).toBe('armed');
  });

  test('does not start for a premium gesture of a free user', () => {
    const capture = startCaptureActor({ bindings: { nod: { enabled: true } } });

    capture.sendGesture('nod');

    expect(capture.getPhase()).toBe('armed');
  });

  test('is cancelled by the shutter', () => {
    const capture = startCaptureActor();
    capture.sendGesture('blink');

    capture.pressShutter();

    expect(capture.getPhase()).toBe('armed');
  });

  test('is cancelled when the camera stops', () => {
    const capture = startCaptureActor();
    capture.sendGesture('blink');

    capture.setCameraRunning(false);

    expect(capture.getPhase()).toBe('idle');
  });
});

describe('manual shutter', () => {
  test('takes one photo at once, even with closed eyes and a burst set', async () => {
    const capture = startCaptureActor({ settings: { burstCount: 3 } });
    capture.setEyesClosed(true);

    capture.pressShutter();
    await jest.advanceTimersByTimeAsync(0);

    expect(capture.savedShots).toMatchObject([{ trigger: 'manual', countdownSec: 0 }]);
    expect(capture.getPhase()).toBe('cooldown');
  });
});

describe('cooldown', () => {
  test('ignores a trigger for 2 s', async () => {
    const capture = startCaptureActor();
    capture.pressShutter();
    await jest.advanceTimersByTimeAsync(1999);

    capture.sendGesture('blink');

    expect(capture.getPhase()).toBe('cooldown');
  });

  test('re-arms after 2 s', async () => {
    const capture = startCaptureActor();

    capture.pressShutter();
    await jest.advanceTimersByTimeAsync(2000);

    expect(capture.getPhase()).toBe('armed');
  });
});

describe('failures', () => {
  test('reports a rejected camera call', async () => {
    const capture = startCaptureActor();
    capture.camera.takePhoto = () => Promise.reject(new Error('Capture failed'));

    capture.pressShutter();
    await jest.advanceTimersByTimeAsync(0);

    expect(capture.getNotices()).toEqual(['saveFailed']);
  });

  test('re-arms without a review after a failed save', async () => {
    const capture = startCaptureActor();
    capture.shots.savePhoto = async () => ({ status: 'failed' });

    capture.pressShutter();
    await jest.advanceTimersByTimeAsync(0);

    expect(capture.getPhase()).toBe('armed');
  });

  test('reports a failure in the background when the camera runs again', async () => {
    const capture = startCaptureActor();
    capture.shots.savePhoto = async () => ({ status: 'failed' });
    capture.pressShutter();
    capture.setCameraRunning(false);
    await jest.runAllTimersAsync();
    expect(capture.getNotices()).toEqual([]);

    capture.setCameraRunning(true);

    expect(capture.getNotices()).toEqual(['saveFailed']);
  });

  test('re-arms when the camera has not answered for 15 s', async () => {
    const capture = startCaptureActor();
    capture.camera.takePhoto = delayCall(capture.camera.takePhoto, Infinity);

    capture.pressShutter();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(capture.getPhase()).toBe('armed');
  });

  test('does not report a slow save as failed', async () => {
    const capture = startCaptureActor();
    capture.shots.savePhoto = delayCall(capture.shots.savePhoto, 20_000);

    capture.pressShutter();
    await jest.runAllTimersAsync();

    expect(capture.getNotices()).toEqual(['saveDelayed']);
  });

  test('saves a photo that arrives after the timeout', async () => {
    const capture = startCaptureActor();
    capture.camera.takePhoto = delayCall(capture.camera.takePhoto, 20_000);

    capture.pressShutter();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(capture.savedShots).toHaveLength(1);
  });
});

describe('wait for open eyes', () => {
  async function reachZeroWithClosedEyes(waitForOpenEyesOn = true) {
    const capture = startCaptureActor({ settings: { waitForOpenEyesOn } });
    capture.sendGesture('openPalm');
    capture.setEyesClosed(true);
    await jest.advanceTimersByTimeAsync(3000);
    return capture;
  }

  test('holds the photo while eyes are closed', async () => {
    const capture = await reachZeroWithClosedEyes();

    await jest.advanceTimersByTimeAsync(999);

    expect(capture.savedShots).toEqual([]);
  });

  test('takes the photo as soon as the eyes open', async () => {
    const capture = await reachZeroWithClosedEyes();

    capture.setEyesClosed(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(capture.savedShots).toHaveLength(1);
  });

  test('takes the photo after 1 s when the eyes stay closed', async () => {
    const capture = await reachZeroWithClosedEyes();

    await jest.advanceTimersByTimeAsync(1000);

    expect(capture.savedShots).toHaveLength(1);
  });

  test('does not wait when the setting is off', async () => {
    const capture = await reachZeroWithClosedEyes(false);

    expect(capture.savedShots).toHaveLength(1);
  });
});
