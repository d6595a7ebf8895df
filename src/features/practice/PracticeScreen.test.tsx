import { screen } from '@testing-library/react-native';
import { createGestureScene } from '../../../test/fakes/observations';
import { createClap } from '../../../test/fakes/pcm';
import type { Seed } from '../../../test/fakes/seedServices';
import {
  emitObservations,
  emitSound,
  performGesture,
  SAMPLE_RATE,
} from '../../../test/support/emitInput';
import { advanceTimers, listStoredShots, pressControl } from '../../../test/support/renderApp';
import { renderSettings } from '../../../test/support/renderSettings';

async function renderPractice(seed: Seed = {}) {
  const services = await renderSettings(seed);
  await pressControl('Practice gestures');
  return services;
}

test('confirms a recognized gesture', async () => {
  const services = await renderPractice();

  await performGesture(services, 'blink');

  expect(screen.getByText('Got it')).toBeOnTheScreen();
});

test('confirms a recognized sound', async () => {
  const services = await renderPractice({ plan: 'monthly', bindings: { clap: { enabled: true } } });
  await emitObservations(services, 1000);

  await emitSound(services, createClap(SAMPLE_RATE));

  expect(screen.getByText('Got it')).toBeOnTheScreen();
});

test('suggests the next enabled gesture afterwards', async () => {
  const services = await renderPractice();

  await performGesture(services, 'blink');
  await advanceTimers(2000);

  expect(screen.getByText('Show your palm')).toBeOnTheScreen();
});

test('saves nothing', async () => {
  const services = await renderPractice();

  await performGesture(services, 'blink');
  await advanceTimers(6000);

  expect(await listStoredShots(services)).toEqual([]);
});

test('a meter passes the threshold while its gesture is held', async () => {
  const services = await renderPractice();

  await emitObservations(services, 700, createGestureScene('openPalm', 0));

  expect(
    screen.getByRole('progressbar', { name: 'Open palm' }).props['aria-valuenow'],
  ).toBeGreaterThan(71);
});

test('the threshold marker follows the sensitivity', async () => {
  await renderPractice({ settings: { sensitivity: 5 } });

  expect(screen.getAllByTestId('threshold-marker')[0]).toHaveStyle({ left: '87%' });
});

test('says why a sound has no meter without microphone access', async () => {
  await renderPractice({
    plan: 'monthly',
    bindings: { clap: { enabled: true } },
    permissions: { microphone: 'denied' },
  });

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
});

test('releases the camera and the display on leaving', async () => {
  const { camera, display } = await renderPractice();

  await pressControl('Back');

  expect(camera.previewProps).toBeNull();
  expect(display.activeCounts.keepAwake).toBe(0);
});
