import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { performGesture } from '../support/emitInput';
import { advanceTimers, openTab, renderApp } from '../support/renderApp';

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp();
  await performGesture(services, 'blink');
});

test('the status shows Countdown 3, 2, 1', async () => {
  for (const remainingSec of [3, 2, 1]) {
    expect(screen.getByText(`Countdown ${remainingSec}`)).toBeOnTheScreen();
    await advanceTimers(1000);
  }
});

test('there are three haptic ticks', async () => {
  await advanceTimers(5000);

  expect(services.haptics.playedPatterns).toEqual(['tick', 'tick', 'tick']);
});

test('a photo is saved to the library', async () => {
  await advanceTimers(3000);

  expect(services.mediaLibrary.assets.size).toBe(1);
});

test('the Gallery tile shows a blink badge', async () => {
  await advanceTimers(5000);

  await openTab('Gallery');

  expect(screen.getByRole('button', { name: /^Photo, blink/ })).toContainElement(
    screen.getByTestId('blink-badge'),
  );
});
