import { act, screen } from '@testing-library/react-native';
import type { StoreOutcome } from '../../../test/fakes/subscriptionStore';
import { advanceTimers, pressControl } from '../../../test/support/renderApp';
import { renderSettings } from '../../../test/support/renderSettings';

async function renderUpgrade(outcome: StoreOutcome = 'purchased') {
  const services = await renderSettings();
  services.subscriptionStore.outcome = outcome;
  await pressControl('See Premium');
  return services;
}

const isUpgradeOpen = () => screen.queryByText('Hands-free video') !== null;

test('shows the three plans with the store’s prices', async () => {
  await renderUpgrade();

  expect(screen.getAllByRole('radio').map((plan) => plan.props.accessibilityLabel)).toEqual([
    'Weekly, $1.99 per week',
    'Monthly, $4.99 per month',
    'Yearly, $29.99 per year',
  ]);
});

test('shows a spinner for 15 s, then says that the store is unavailable', async () => {
  await renderUpgrade('unresponsive');

  await advanceTimers(14_000);
  expect(screen.getByLabelText('Loading prices')).toBeBusy();
  await advanceTimers(1000);
  expect(screen.getByText('Store unavailable, try again')).toBeOnTheScreen();
});

test('loads the plans on Try again', async () => {
  const { subscriptionStore } = await renderUpgrade('unreachable');
  subscriptionStore.outcome = 'purchased';

  await pressControl('Try again');

  expect(screen.getByLabelText('Buy for $29.99 a year')).toBeEnabled();
});

test('disables the button during a purchase', async () => {
  const { subscriptionStore } = await renderUpgrade();
  subscriptionStore.outcome = 'unresponsive';

  await pressControl(/^Buy for/);

  expect(screen.getByLabelText('Waiting for the App Store')).toBeDisabled();
});

test('closes after a purchase', async () => {
  await renderUpgrade();

  await pressControl(/^Buy for/);

  expect(isUpgradeOpen()).toBe(false);
});

test('changes nothing when the user cancels', async () => {
  await renderUpgrade('cancelled');
  await pressControl(/^Weekly/, 'radio');

  await pressControl(/^Buy for/);

  expect(screen.getByLabelText('Buy for $1.99 a week')).toBeEnabled();
});

test.each([
  ['pending', /^Pending approval.*as soon as your purchase is approved/],
  ['refused', /^Pending approval.*didn’t accept the purchase/],
] as const)('shows "Pending approval" for a %s purchase', async (outcome, expectedText) => {
  await renderUpgrade(outcome);

  await pressControl(/^Buy for/);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('closes when a pending purchase is approved', async () => {
  const { subscriptionStore } = await renderUpgrade('pending');
  await pressControl(/^Buy for/);

  await act(async () => subscriptionStore.grantSubscription('yearly'));

  expect(isUpgradeOpen()).toBe(false);
});

test('closes after a restore', async () => {
  const { subscriptionStore } = await renderUpgrade();
  subscriptionStore.subscription = {
    id: '1',
    productId: 'plus.monthly',
    expiresDate: '2027-02-01T10:00:00Z',
    revoked: false,
  };

  await pressControl('Restore purchases');

  expect(isUpgradeOpen()).toBe(false);
});

test('says when there is nothing to restore', async () => {
  await renderUpgrade();

  await pressControl('Restore purchases');

  expect(screen.getByText('No purchases to restore')).toBeOnTheScreen();
});

test('Terms opens the store’s standard license', async () => {
  const { system } = await renderUpgrade();

  await pressControl('Terms', 'link');

  expect(system.openedUrls).toEqual([expect.stringContaining('apple.com/legal')]);
});

test('Privacy opens the in-app page', async () => {
  await renderUpgrade();

  await pressControl('Privacy', 'link');

  expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
});
