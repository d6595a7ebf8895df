import { act, screen } from '@testing-library/react-native';
import { createShot } from '../../../../test/fakes/shots';
import { adjustControl, swipeLeft } from '../../../../test/support/emitGestures';
import {
  LANDSCAPE_WINDOW,
  pressControl,
  resizeWindow,
  setLifecycle,
} from '../../../../test/support/renderApp';
import { renderShotDetail } from '../../../../test/support/renderGallery';

const VIDEO = createShot(0, { kind: 'video' });

describe('a video', () => {
  test('starts playing, muted', async () => {
    const { videoPlayer } = await renderShotDetail([VIDEO]);

    expect(videoPlayer.viewProps).toMatchObject({ isPlaying: true, isMuted: true });
  });

  test.each([
    ['Pause', { isPlaying: false }],
    ['Unmute', { isMuted: false }],
  ])('responds to %s', async (label, expectedProps) => {
    const { videoPlayer } = await renderShotDetail([VIDEO]);

    await pressControl(label);

    expect(videoPlayer.viewProps).toMatchObject(expectedProps);
  });

  test('seeks with the scrubber', async () => {
    const { videoPlayer } = await renderShotDetail([VIDEO]);
    act(() => videoPlayer.viewProps?.onProgress(16));

    await adjustControl('Playback position', 'increment');

    expect(videoPlayer.seekPositionsSec).toEqual([21]);
  });

  test('restarts on Play after its end', async () => {
    const { videoPlayer } = await renderShotDetail([VIDEO]);
    act(() => videoPlayer.viewProps?.onEnd());

    await pressControl('Play');

    expect(videoPlayer.seekPositionsSec).toEqual([0]);
  });

  test('keeps its position when the phone rotates', async () => {
    const { videoPlayer } = await renderShotDetail([VIDEO]);
    act(() => videoPlayer.viewProps?.onProgress(16));

    await resizeWindow(LANDSCAPE_WINDOW);

    expect(screen.getByLabelText('Playback position')).toHaveAccessibilityValue({
      text: '0:16 of 0:42',
    });
  });

  test('pauses in the background', async () => {
    const services = await renderShotDetail([VIDEO]);

    await setLifecycle(services, 'background');

    expect(services.videoPlayer.viewProps?.isPlaying).toBe(false);
  });

  test('releases its player after a swipe to another shot', async () => {
    const { videoPlayer } = await renderShotDetail([VIDEO, createShot(1, { trigger: 'nod' })]);

    await swipeLeft();

    expect(videoPlayer.viewProps).toBeNull();
  });

  test('explains a playback error', async () => {
    const { videoPlayer } = await renderShotDetail([VIDEO]);

    act(() => videoPlayer.viewProps?.onError());

    expect(screen.getByText('Can’t open video')).toBeOnTheScreen();
  });
});
