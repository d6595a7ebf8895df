import { screen } from '@testing-library/react-native';
import type { Seed } from '../test/fakes/seedServices';
import {
  createSeededServices,
  launchApp,
  pressControl,
  renderApp,
} from '../test/support/renderApp';

describe('onboarding', () => {
  const FIRST_LAUNCH: Seed = {
    settings: { onboardingDone: false },
    permissions: { camera: 'undetermined', microphone: 'undetermined', libraryAdd: 'undetermined' },
  };

  async function finishOnboarding() {
    await pressControl('Skip');
    await pressControl('Continue');
  }

  test('shows three panels in order', async () => {
    await renderApp(FIRST_LAUNCH);

    for (const title of ['Prop up your phone', 'Step into frame']) {
      expect(screen.getByRole('heading')).toHaveTextContent(title);
      await pressControl('Next');
    }

    expect(screen.getByRole('heading')).toHaveTextContent('Blink, or show a palm');
  });

  test('prompts for the camera only', async () => {
    const services = await renderApp(FIRST_LAUNCH);

    await finishOnboarding();

    expect(services.permissions.promptedNames).toEqual(['camera']);
  });

  test.each([
    ['granted', 'Armed'],
    ['denied', 'Camera access is off'],
  ] as const)('leads to Camera when access is %s', async (promptAnswer, expectedText) => {
    const services = await renderApp(FIRST_LAUNCH);
    services.permissions.promptAnswer = promptAnswer;

    await finishOnboarding();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is not shown at the next launch', async () => {
    const services = await renderApp(FIRST_LAUNCH);
    await finishOnboarding();

    screen.unmount();
    await launchApp(services);

    expect(screen.getByText('Armed')).toBeOnTheScreen();
  });
});

describe('a database that fails to open', () => {
  async function relaunchWithOpenError() {
    const services = await renderApp();
    await pressControl('Take photo');
    screen.unmount();
    services.database.openError = new Error('SQLITE_CANTOPEN');
    services.system.isSplashScreenVisible = true;
    await launchApp(services);
    return services;
  }

  test('replaces the splash screen with an explanation', async () => {
    const services = await relaunchWithOpenError();

    expect(services.system.isSplashScreenVisible).toBe(false);
    expect(screen.getByText('Can’t open your shots')).toBeOnTheScreen();
  });

  test('still has its shots when a retry succeeds', async () => {
    const services = await relaunchWithOpenError();
    services.database.openError = null;

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Open latest shot' })).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  async function launchWithBrokenPreview() {
    const services = await createSeededServices();
    const preview = jest.spyOn(services.camera, 'CameraPreview').mockImplementation(() => {
      throw new Error('CameraPreview failed to render');
    });
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await launchApp(services);
    consoleError.mockRestore();
    preview.mockRestore();
  }

  test('shows an explanation', async () => {
    await launchWithBrokenPreview();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    await launchWithBrokenPreview();

    await pressControl('Try again');

    expect(screen.getByText('Armed')).toBeOnTheScreen();
  });
});
