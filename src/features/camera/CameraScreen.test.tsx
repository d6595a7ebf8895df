import { fireEvent, screen } from '@testing-library/react-native';
import { createGestureScene } from '../../../test/fakes/observations';
import { createClap, createWhistle } from '../../../test/fakes/pcm';
import type { Seed } from '../../../test/fakes/seedServices';
import {
  emitObservations,
  emitSound,
  performGesture,
  SAMPLE_RATE,
} from '../../../test/support/emitInput';
import {
  advanceTimers,
  listStoredShots,
  openTab,
  pressControl,
  renderApp,
  setLifecycle,
} from '../../../test/support/renderApp';

const VIDEO_WITH_CLAP: Seed = {
  plan: 'monthly',
  settings: { captureMode: 'video' },
  bindings: { clap: { enabled: true } },
};

describe('triggers', () => {
  test('shows Detecting during a hold', async () => {
    const services = await renderApp();

    await emitObservations(services, 400, createGestureScene('openPalm', 0));

    expect(screen.getByText('Detecting')).toBeOnTheScreen();
  });

  test('a palm held through the cooldown takes one photo', async () => {
    const services = await renderApp();

    await emitObservations(services, 11_000, createGestureScene('openPalm', 0));

    expect(await listStoredShots(services)).toHaveLength(1);
  });

  test.each(['nod', 'headShake'] as const)('a %s starts the countdown', async (gesture) => {
    const services = await renderApp({
      plan: 'monthly',
      bindings: { [gesture]: { enabled: true, action: 'photo' } },
    });

    await performGesture(services, gesture);

    expect(screen.getByText('Countdown 3')).toBeOnTheScreen();
  });

  test('a whistle starts the countdown', async () => {
    const services = await renderApp({ plan: 'monthly', bindings: { whistle: { enabled: true } } });
    await emitObservations(services, 500);

    await emitSound(services, createWhistle(800, SAMPLE_RATE));

    expect(screen.getByText('Countdown 3')).toBeOnTheScreen();
  });

  test('ignores a sound while the app plays its own cue', async () => {
    const services = await renderApp(VIDEO_WITH_CLAP);
    await emitObservations(services, 1000);
    fireEvent.press(screen.getByRole('button', { name: 'Start recording' }));

    await emitSound(services, createClap(SAMPLE_RATE));
    await emitObservations(services, 1000);

    expect(services.camera.activeRecording).not.toBeNull();
  });
});

describe('resources', () => {
  test.each([true, false])('with open palm enabled %p, so is hand detection', async (enabled) => {
    const { camera } = await renderApp({ bindings: { openPalm: { enabled } } });

    expect(camera.previewProps?.isHandDetectionEnabled).toBe(enabled);
  });

  test.each([true, false])(
    'with Mirror photos %p, so is isOutputMirrored',
    async (mirrorPhotosOn) => {
      const { camera } = await renderApp({ settings: { mirrorPhotosOn } });

      expect(camera.previewProps?.isOutputMirrored).toBe(mirrorPhotosOn);
    },
  );

  test('does not start the microphone without a sound trigger', async () => {
    const { microphone } = await renderApp({ plan: 'monthly' });

    expect(microphone.startCount).toBe(0);
  });

  test.each([
    ['Camera', true],
    ['Gallery', false],
  ] as const)(
    'on the %s tab, the use of camera, microphone and keep-awake is %p',
    async (tab, expected) => {
      const { camera, display, microphone } = await renderApp(VIDEO_WITH_CLAP);

      await openTab(tab);

      const resources = [camera.previewProps, microphone.onBuffer, display.activeCounts.keepAwake];
      expect(resources.map(Boolean)).toEqual([expected, expected, expected]);
    },
  );
});

describe('backgrounding', () => {
  test('cancels a countdown', async () => {
    const services = await renderApp();
    await performGesture(services, 'blink');

    await setLifecycle(services, 'background');
    await setLifecycle(services, 'active');
    await advanceTimers(5000);

    expect(await listStoredShots(services)).toEqual([]);
  });

  test('saves the partial video, then stops the camera', async () => {
    const services = await renderApp(VIDEO_WITH_CLAP);
    await pressControl('Start recording');

    await setLifecycle(services, 'background');

    expect(await listStoredShots(services)).toMatchObject([{ kind: 'video' }]);
    expect(services.camera.previewProps).toBeNull();
  });

  test('a system prompt leaves the camera armed', async () => {
    const services = await renderApp();

    await setLifecycle(services, 'inactive');

    expect(screen.getByText('Armed')).toBeOnTheScreen();
  });
});

describe('idle pause', () => {
  test('stops the camera after 3 minutes with nobody in frame', async () => {
    const { camera } = await renderApp();

    await advanceTimers(180_000);

    expect(screen.getByText('Paused. Tap to resume.')).toBeOnTheScreen();
    expect(camera.previewProps).toBeNull();
  });

  test('resumes on a tap', async () => {
    await renderApp();
    await advanceTimers(180_000);

    fireEvent.press(screen.getByText('Paused. Tap to resume.'));

    expect(screen.getByText('Armed')).toBeOnTheScreen();
  });

  test('is postponed by a touch', async () => {
    await renderApp();
    await advanceTimers(170_000);

    fireEvent(screen.getByTestId('camera-screen'), 'touchStart');
    await advanceTimers(170_000);

    expect(screen.getByText('Armed')).toBeOnTheScreen();
  });

  test('does not happen while someone is in frame', async () => {
    const services = await renderApp();
    await emitObservations(services, 500);

    await advanceTimers(200_000);

    expect(screen.getByText('Armed')).toBeOnTheScreen();
  });
});
