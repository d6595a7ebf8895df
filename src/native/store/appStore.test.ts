import * as iap from '../../../test/mocks/expoIap';
import { createSubscriptionStore } from './subscriptionStore';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-constants', () => ({}));
jest.mock('expo-iap', () => jest.requireActual('../../../test/mocks/expoIap'));

const EXPIRY_DATE = '2027-02-01T10:00:00.000Z';
const purchase = iap.createPurchase({ expirationDateIOS: Date.parse(EXPIRY_DATE) });
const transaction = {
  id: '1001',
  productId: 'plus.monthly',
  expiresDate: EXPIRY_DATE,
  revoked: false,
};

let store;

beforeEach(() => {
  jest.resetAllMocks();
  store = createSubscriptionStore();
});

function emitPurchase(updatedPurchase) {
  const listener = jest.fn();
  store.addTransactionListener(listener);
  const [onPurchase] = iap.purchaseUpdatedListener.mock.lastCall;
  onPurchase(updatedPurchase);
  return listener;
}

test('rejects when the connection is not established', async () => {
  iap.initConnection.mockResolvedValue(false);

  await expect(store.connect()).rejects.toThrow('initConnection');
});

test('returns localized prices', async () => {
  iap.fetchProducts.mockResolvedValue([
    { id: 'plus.yearly', platform: 'ios', displayPrice: '29,99 €' },
  ]);

  expect(await store.fetchProducts()).toEqual([
    { productId: 'plus.yearly', displayPrice: '29,99 €' },
  ]);
});

test('rejects an empty product list', async () => {
  iap.fetchProducts.mockResolvedValue([]);

  await expect(store.fetchProducts()).rejects.toThrow('returned none');
});

test('converts a purchase to a transaction with an ISO expiry date', async () => {
  iap.requestPurchase.mockResolvedValue(purchase);

  expect(await store.requestPurchase('plus.monthly')).toEqual({ status: 'purchased', transaction });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['iap-not-available', 'refused'],
  ['purchase-error', 'refused'],
])('maps the purchase error %s to %s', async (code, status) => {
  iap.requestPurchase.mockRejectedValue(iap.createStoreError(code));

  expect(await store.requestPurchase('plus.monthly')).toEqual({ status });
});

test('rejects a purchase without a network', async () => {
  iap.requestPurchase.mockRejectedValue(iap.createStoreError('network-error'));

  await expect(store.requestPurchase('plus.monthly')).rejects.toThrow('network-error');
});

test('extends an inactive subscription to the end of its billing grace period', async () => {
  iap.getActiveSubscriptions.mockResolvedValue([
    {
      transactionId: '1001',
      productId: 'plus.monthly',
      isActive: false,
      expirationDateIOS: Date.parse('2027-01-16T10:00:00.000Z'),
      renewalInfoIOS: { gracePeriodExpirationDate: Date.parse(EXPIRY_DATE) },
    },
  ]);

  expect(await store.fetchEntitlements()).toEqual([transaction]);
});

test('reports a refunded transaction as revoked', () => {
  const listener = emitPurchase({ ...purchase, revocationDateIOS: Date.parse('2027-01-20') });

  expect(listener).toHaveBeenCalledWith({ ...transaction, revoked: true });
});

test("finishes a renewal once, with the store's own record", async () => {
  emitPurchase(purchase);

  await store.finishTransaction(transaction);
  await store.finishTransaction(transaction);

  expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
});

test('resolves a restore whose sign-in sheet is dismissed', async () => {
  iap.restorePurchases.mockRejectedValue(new Error('Request Canceled'));

  await expect(store.restorePurchases()).resolves.toBeUndefined();
});
