import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import type { FakeServices } from '../fakes/createFakeServices';
import { performGesture } from '../support/emitInput';
import {
  advanceTimers,
  listStoredShots,
  openTab,
  renderApp,
  setLifecycle,
} from '../support/renderApp';

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp({
    plan: 'weekly',
    settings: { countdownSec: 8 },
    bindings: { nod: { enabled: true } },
  });
  await setLifecycle(services, 'background');
  services.subscriptionStore.outcome = 'unreachable';
  services.clock.offsetMs = 11 * millisecondsInDay;
  await setLifecycle(services, 'active');
});

test('the countdown runs at 3 s', async () => {
  await performGesture(services, 'blink');
  await advanceTimers(3000);

  expect(await listStoredShots(services)).toMatchObject([{ countdownSec: 3 }]);
});

test('premium gestures are off', async () => {
  await performGesture(services, 'nod');

  expect(screen.getByText('Armed')).toBeOnTheScreen();
});

test('Settings still shows 8, locked', async () => {
  await openTab('Settings');

  expect(screen.getByLabelText('Countdown length, 8 seconds, Requires Premium')).toHaveTextContent(
    /8 s/,
  );
});
