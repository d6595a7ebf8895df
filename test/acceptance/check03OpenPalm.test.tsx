import { performGesture } from '../support/emitInput';
import { advanceTimers, listStoredShots, renderApp } from '../support/renderApp';

test('a palm held for 1 s takes a photo after a 3 s countdown', async () => {
  const services = await renderApp();

  await performGesture(services, 'openPalm', 1000);
  await advanceTimers(2000);
  expect(await listStoredShots(services)).toEqual([]);
  await advanceTimers(1000);

  expect(await listStoredShots(services)).toMatchObject([
    { kind: 'photo', trigger: 'openPalm', countdownSec: 3 },
  ]);
});
