import { performGesture } from '../support/emitInput';
import {
  advanceTimers,
  listStoredShots,
  openTab,
  pressControl,
  renderApp,
} from '../support/renderApp';

test('a countdown set to 7 runs for 7 s before the shot', async () => {
  const services = await renderApp({ plan: 'monthly' });
  await openTab('Settings');
  for (let countdownSec = 3; countdownSec < 7; countdownSec += 1) await pressControl('Increase');
  await openTab('Camera');

  await performGesture(services, 'blink');
  await advanceTimers(6999);
  expect(await listStoredShots(services)).toEqual([]);
  await advanceTimers(1);

  expect(await listStoredShots(services)).toMatchObject([{ countdownSec: 7 }]);
});
