import { screen } from '@testing-library/react-native';
import { performGesture } from '../support/emitInput';
import {
  advanceTimers,
  createSeededServices,
  launchApp,
  listStoredShots,
} from '../support/renderApp';

test.each(['unreachable', 'unresponsive'] as const)(
  'a blink takes a photo with no error while the store is %s',
  async (outcome) => {
    const services = await createSeededServices();
    services.subscriptionStore.outcome = outcome;
    await launchApp(services);

    await performGesture(services, 'blink');
    await advanceTimers(5500);

    expect(await listStoredShots(services)).toMatchObject([{ trigger: 'blink' }]);
    expect(screen.queryByRole('alert')).toBeNull();
  },
);
