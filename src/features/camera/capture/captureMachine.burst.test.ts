import { delayCall, startCaptureActor } from '../../../../test/support/startCaptureActor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('burst', () => {
  test.each([
    [3000, 1],
    [4999, 1],
    [5000, 2],
    [7000, 3],
    [60_000, 3],
  ])('after %i ms has taken %i of 3 photos', async (elapsedMs, expectedCount) => {
    const capture = startCaptureActor({ settings: { burstCount: 3 } });

    capture.sendGesture('blink');
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(capture.savedShots).toHaveLength(expectedCount);
  });

  test('is not delayed by slow saves', async () => {
    const capture = startCaptureActor({ settings: { burstCount: 3 } });
    capture.shots.savePhoto = delayCall(capture.shots.savePhoto, 5000);

    capture.sendGesture('blink');
    await jest.advanceTimersByTimeAsync(7000);

    expect(capture.getSignals('photoTaken')).toHaveLength(3);
  });

  test('cues a pose change between photos only', async () => {
    const capture = startCaptureActor({ settings: { burstCount: 5 } });

    capture.sendGesture('blink');
    await jest.runAllTimersAsync();

    expect(capture.getSignals('poseChangeStarted')).toHaveLength(4);
  });

  test.each([
    ['between photos', 4000],
    ['during a photo', 3100],
  ])('ends when the shutter is pressed %s', async (_description, elapsedMs) => {
    const capture = startCaptureActor({ settings: { burstCount: 5 } });
    capture.camera.takePhoto = delayCall(capture.camera.takePhoto, 300);
    capture.sendGesture('blink');
    await jest.advanceTimersByTimeAsync(elapsedMs);

    capture.pressShutter();
    await jest.runAllTimersAsync();

    expect(capture.savedShots).toHaveLength(1);
  });
});
