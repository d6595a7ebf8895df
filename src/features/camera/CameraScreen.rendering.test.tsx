import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createFace } from '../../../test/fakes/observations';
import { emitObservations, performGesture } from '../../../test/support/emitInput';
import {
  createSeededServices,
  LANDSCAPE_WINDOW,
  launchApp,
  PORTRAIT_WINDOW,
  pressControl,
  renderApp,
  resizeWindow,
} from '../../../test/support/renderApp';

const HIDDEN = { includeHiddenElements: true };

describe('rendering', () => {
  async function renderProfiledApp() {
    const services = await createSeededServices();
    const onRender = jest.fn();
    await launchApp(services, {
      wrapper: ({ children }) => (
        <Profiler id="app" onRender={onRender}>
          {children}
        </Profiler>
      ),
    });
    await emitObservations(services, 2000);
    onRender.mockClear();
    return { services, onRender };
  }

  test('makes no React commit in 100 frames of a person who stands still', async () => {
    const { services, onRender } = await renderProfiledApp();

    await emitObservations(services, 10_000, (elapsedMs) => {
      const jitter = 0.005 * Math.sin(elapsedMs);
      return {
        faces: [createFace({ box: { x: 0.4 + jitter, y: 0.4, width: 0.2, height: 0.2 - jitter } })],
      };
    });

    expect(onRender).not.toHaveBeenCalled();
  });

  test('a natural blink changes nothing on screen', async () => {
    const { services, onRender } = await renderProfiledApp();

    await performGesture(services, 'blink', 200);

    expect(onRender).not.toHaveBeenCalled();
  });

  test('"Step into frame" appears after 1.5 s', async () => {
    const services = await renderApp();

    await emitObservations(services, 1500, {});
    expect(screen.queryByText('Step into frame')).toBeNull();
    await emitObservations(services, 100, {});

    expect(screen.getByText('Step into frame')).toBeOnTheScreen();
  });

  test('the grid toggle draws the grid', async () => {
    await renderApp();

    await pressControl('Grid', 'switch');

    expect(screen.getByTestId('grid', HIDDEN)).toBeOnTheScreen();
  });

  test('the locked Video option opens Upgrade', async () => {
    await renderApp();

    await pressControl('Video, Requires Premium', 'radio');

    expect(screen.getByRole('button', { name: /^Buy for/ })).toBeOnTheScreen();
  });
});

describe.each([false, true])('brackets, with Mirror photos %p', (mirrorPhotosOn) => {
  const upperLeftFace = createFace({ box: { x: 0.25, y: 0.25, width: 0.1, height: 0.1 } });

  test.each([
    [0, 'portrait', 'top right'],
    [90, 'portrait', 'top left'],
    [180, 'portrait', 'bottom left'],
    [270, 'portrait', 'bottom right'],
    [90, 'landscape', 'top right'],
    [270, 'landscape', 'top right'],
  ] as const)(
    'with the phone at %i° and a %s interface, are at the %s',
    async (rotation, orientation, expectedQuadrant) => {
      const metrics = orientation === 'portrait' ? PORTRAIT_WINDOW : LANDSCAPE_WINDOW;
      const services = await renderApp({ settings: { mirrorPhotosOn } });
      act(() => services.deviceRotation.setState(rotation));
      await resizeWindow(metrics);

      await emitObservations(services, 500, { faces: [upperLeftFace] });

      const { left, top } = getAnimatedStyle(screen.getByTestId('brackets', HIDDEN));
      const row = top < metrics.frame.height / 2 ? 'top' : 'bottom';
      const column = left < metrics.frame.width / 2 ? 'left' : 'right';
      expect(`${row} ${column}`).toBe(expectedQuadrant);
    },
  );
});
