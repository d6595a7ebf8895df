import { screen } from '@testing-library/react-native';
import type { Shot } from '../../src/domain/shot';
import type { Seed } from '../fakes/seedServices';
import { createSeededServices, launchApp, openTab, pressControl } from './renderApp';
import { seedShots } from './storageServices';

export const EMPTY_GALLERY_TEXT = 'No shots yet — prop up your phone and blink.';

/** Launches the app with `shots` stored, and opens the Gallery tab. */
export async function renderGallery(shots: Shot[], seed: Seed = {}) {
  const services = await createSeededServices(seed);
  await seedShots(services, shots);
  await launchApp(services);
  await openTab('Gallery');
  return services;
}

/** Opens the shot that a blink took. */
export async function renderShotDetail(shots: Shot[], seed?: Seed) {
  const services = await renderGallery(shots, seed);
  await pressControl(/, blink,/);
  return services;
}

export function queryTiles() {
  return screen.queryAllByLabelText(/^(Photo|Video), .* \d+:\d\d/);
}
