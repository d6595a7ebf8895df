import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/renderApp';
import { renderSettings } from '../support/renderSettings';

beforeEach(async () => {
  await renderSettings();
  await pressControl('Nod, Requires Premium', 'switch');
});

test('the nod toggle opens Upgrade for a free user', () => {
  expect(screen.getByRole('button', { name: /^Buy for/ })).toBeOnTheScreen();
});

test('nod stays disabled', async () => {
  await pressControl('Close');

  expect(screen.getByRole('switch', { name: 'Nod, Requires Premium' })).not.toBeChecked();
});
