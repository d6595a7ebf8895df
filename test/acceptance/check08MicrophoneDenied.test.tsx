import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { pressControl } from '../support/renderApp';
import { renderSettings } from '../support/renderSettings';

let services: FakeServices;

beforeEach(async () => {
  services = await renderSettings({ plan: 'monthly', permissions: { microphone: 'denied' } });
  await pressControl('Whistle', 'switch');
});

test('enabling whistle without microphone permission shows an explanation', () => {
  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
});

test('its button opens the system settings', async () => {
  await pressControl('Open Settings');

  expect(services.permissions.openSettingsCount).toBe(1);
});

test('the toggle stays off', async () => {
  await pressControl('Not now');

  expect(screen.getByRole('switch', { name: 'Whistle' })).not.toBeChecked();
});
