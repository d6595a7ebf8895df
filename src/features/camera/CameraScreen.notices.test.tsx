import { act, screen } from '@testing-library/react-native';
import type { Seed } from '../../../test/fakes/seedServices';
import { emitObservations } from '../../../test/support/emitInput';
import {
  advanceTimers,
  createSeededServices,
  launchApp,
  listStoredShots,
  pressControl,
  renderApp,
  setLifecycle,
} from '../../../test/support/renderApp';

const VIDEO_MODE: Seed = { plan: 'monthly', settings: { captureMode: 'video' } };

async function takePhoto() {
  await pressControl('Take photo');
  await advanceTimers(2000);
}

describe('camera permission denied', () => {
  test('offers Open Settings', async () => {
    const services = await renderApp({ permissions: { camera: 'denied' } });

    await pressControl('Open Settings');

    expect(services.permissions.openSettingsCount).toBe(1);
  });

  test('arms on return once access is granted', async () => {
    const services = await renderApp({ permissions: { camera: 'denied' } });

    await setLifecycle(services, 'background');
    services.permissions.statuses.camera = 'granted';
    await setLifecycle(services, 'active');

    expect(screen.getByText('Armed')).toBeOnTheScreen();
  });
});

describe('camera problems', () => {
  test.each([
    ['missing', 'No front camera'],
    ['failed', 'The camera stopped'],
    ['interrupted', 'The camera is busy'],
  ] as const)('explains the status %s', async (status, expectedTitle) => {
    const services = await createSeededServices();
    services.camera.initialStatus = status;

    await launchApp(services);

    expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
  });

  test('reports a camera that has not started after 15 s', async () => {
    const services = await createSeededServices();
    jest.spyOn(services.camera, 'CameraPreview').mockReturnValue(null);
    await launchApp(services);

    await advanceTimers(15_000);

    expect(screen.getByRole('heading')).toHaveTextContent('The camera stopped');
  });

  test('restarts a failed camera on request', async () => {
    const { camera } = await renderApp();
    act(() => camera.previewProps?.onStatusChange('failed'));

    await pressControl('Try again');

    expect(screen.getByText('Armed')).toBeOnTheScreen();
  });

  test('re-arms by itself after an interruption', async () => {
    const { camera } = await renderApp();
    act(() => camera.previewProps?.onStatusChange('interrupted'));

    act(() => camera.previewProps?.onStatusChange('running'));

    expect(screen.getByText('Armed')).toBeOnTheScreen();
  });
});

describe('detection problems', () => {
  async function renderWithFailedDetection() {
    const services = await renderApp();
    act(() => services.camera.previewProps?.onDetectionError('faceDetector failed to load'));
    return services;
  }

  test('a banner reports a model that failed to load', async () => {
    await renderWithFailedDetection();

    expect(screen.getByRole('alert')).toHaveTextContent(/Gestures aren’t working/);
  });

  test('the shutter keeps working', async () => {
    const services = await renderWithFailedDetection();

    await takePhoto();

    expect(await listStoredShots(services)).toHaveLength(1);
  });

  test('the banner leaves when frames are analyzed again', async () => {
    const services = await renderWithFailedDetection();

    await emitObservations(services, 100);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a banner reports a microphone that cannot be restarted', async () => {
    await renderApp({ plan: 'monthly', bindings: { clap: { enabled: true } } });

    await advanceTimers(5000);

    expect(screen.getByRole('alert')).toHaveTextContent(/The microphone isn’t responding/);
  });

  test('a banner says when no trigger is enabled', async () => {
    await renderApp({ bindings: { blink: { enabled: false }, openPalm: { enabled: false } } });

    expect(screen.getByRole('alert')).toHaveTextContent(/No trigger is on/);
  });
});

describe('saving', () => {
  test('re-arms while the library prompt is unanswered', async () => {
    const services = await renderApp({ permissions: { libraryAdd: 'undetermined' } });
    services.permissions.promptAnswer = 'unanswered';

    await takePhoto();

    expect(services.permissions.promptedNames).toEqual(['libraryAdd']);
    expect(screen.getByText('Armed')).toBeOnTheScreen();
  });

  test('a banner explains denied library access', async () => {
    await renderApp({ permissions: { libraryAdd: 'denied' } });

    await takePhoto();

    expect(screen.getByRole('alert')).toHaveTextContent(/Kept in the app for now/);
  });

  test('a banner is announced once, after the result of the shot', async () => {
    const { accessibility } = await renderApp({ permissions: { libraryAdd: 'denied' } });

    await pressControl('Take photo');
    expect(accessibility.announcements).toEqual(['Photo saved.']);
    await advanceTimers(2000);
    await takePhoto();

    expect(accessibility.announcements).toEqual([
      'Photo saved.',
      expect.stringMatching(/^Kept in the app/),
      'Photo saved.',
    ]);
  });

  test('a dismissed banner stays away after the next shot', async () => {
    await renderApp({ permissions: { libraryAdd: 'denied' } });
    await takePhoto();

    await pressControl('Dismiss');
    await takePhoto();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a banner explains an export that does not fit', async () => {
    const services = await renderApp();
    services.fileStorage.freeSpaceBytes = 0;

    await takePhoto();

    expect(screen.getByRole('alert')).toHaveTextContent(/Storage is full/);
  });

  test('a save error shows a toast for 4 s', async () => {
    const services = await renderApp();
    services.fileStorage.moveFile = () => Promise.reject(new Error('ENOSPC'));

    await pressControl('Take photo');
    expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
    await advanceTimers(4000);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('video', () => {
  test.each([
    ['granted', true],
    ['denied', false],
  ] as const)('with the microphone %s, isAudioEnabled is %p', async (microphone, expected) => {
    const { camera } = await renderApp({ ...VIDEO_MODE, permissions: { microphone } });

    expect(camera.previewProps?.isAudioEnabled).toBe(expected);
  });

  test('prompts for the microphone only from the silent-video notice', async () => {
    const { permissions } = await renderApp({
      ...VIDEO_MODE,
      permissions: { microphone: 'undetermined' },
    });
    expect(permissions.promptedNames).toEqual([]);

    await pressControl('Turn on');

    expect(permissions.promptedNames).toEqual(['microphone']);
  });

  test('a silent recording shows its banner for 4 s, then only the chip', async () => {
    await renderApp({ ...VIDEO_MODE, permissions: { microphone: 'denied' } });

    await pressControl('Start recording');
    expect(screen.getByRole('alert')).toHaveTextContent(/This video has no sound/);
    await advanceTimers(4000);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByText('No sound')).toBeOnTheScreen();
  });

  test('says to tap when no gesture stops the recording', async () => {
    await renderApp(VIDEO_MODE);

    await pressControl('Start recording');

    expect(screen.getByText('Tap to stop')).toBeOnTheScreen();
  });

  test('an automatic stop says why', async () => {
    const services = await renderApp(VIDEO_MODE);
    await pressControl('Start recording');

    services.fileStorage.freeSpaceBytes = 150_000_000;
    await advanceTimers(3500);

    expect(screen.getByText('Stopped: storage is almost full.')).toBeOnTheScreen();
  });
});
