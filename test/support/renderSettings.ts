import type { Seed } from '../fakes/seedServices';
import { openTab, renderApp } from './renderApp';

/** Launches the app and opens the Settings tab. */
export async function renderSettings(seed: Seed = {}) {
  const services = await renderApp(seed);
  await openTab('Settings');
  return services;
}
