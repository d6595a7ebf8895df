import { act, fireEvent, render, screen } from '@testing-library/react-native';
import initSqlJs from 'sql.js';
import { App } from '../../src/App';
import { listShots } from '../../src/database/shotRepository';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { seedServices, type Seed } from '../fakes/seedServices';

export const PORTRAIT_WINDOW = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 59, right: 0, bottom: 34, left: 0 },
};
export const LANDSCAPE_WINDOW = {
  frame: { x: 0, y: 0, width: 852, height: 393 },
  insets: { top: 0, right: 59, bottom: 21, left: 59 },
};

const TRANSITION_DURATION_MS = 400;
const ANIMATION_FRAME_MS = 25;

/** Advances the fake timers, and applies the promises and renders that result. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Returns the services of a phone in the state `seed`, and starts the fake timers. Leave them on:
 * passing a fake handle to Node's `clearImmediate`, as an unmount would, stalls the event loop.
 */
export async function createSeededServices(seed: Seed = {}) {
  const services = createFakeServices(await initSqlJs());
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 9, 41) });
  // Under Jest, the worklets library runs animations at 1,000 frames a second.
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) =>
      Number(setTimeout(() => callback(performance.now()), ANIMATION_FRAME_MS)),
    );
  await seedServices(services, seed);
  return services;
}

export async function resizeWindow(metrics: typeof PORTRAIT_WINDOW) {
  const providers = screen.root.findAll((node) => String(node.type) === 'RNCSafeAreaProvider');
  for (const provider of providers) fireEvent(provider, 'insetsChange', { nativeEvent: metrics });
  await advanceTimers(0);
}

/** Renders the real `App`. Call it again after `screen.unmount()` to relaunch. */
export async function launchApp(services: FakeServices, options?: Parameters<typeof render>[1]) {
  render(<App services={services} />, options);
  await resizeWindow(PORTRAIT_WINDOW);
  await advanceTimers(TRANSITION_DURATION_MS);
}

export async function renderApp(seed: Seed = {}) {
  const services = await createSeededServices(seed);
  await launchApp(services);
  return services;
}

/** Presses the control with the accessibility label `name`, and waits for its transition. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(0);
  await advanceTimers(TRANSITION_DURATION_MS);
}

export async function openTab(name: 'Camera' | 'Gallery' | 'Settings') {
  await pressControl(name, 'tab');
}

export async function setLifecycle(
  services: FakeServices,
  state: 'active' | 'inactive' | 'background',
) {
  await act(async () => services.lifecycle.setState(state));
  await advanceTimers(0);
}

/** Resolves to the shots in the database, newest first. */
export function listStoredShots(services: FakeServices) {
  return listShots(services.database.connection);
}
