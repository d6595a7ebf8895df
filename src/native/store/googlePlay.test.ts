import * as iap from '../../../test/mocks/expoIap';
import { createSubscriptionStore } from './subscriptionStore';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-constants', () => ({}));
jest.mock('expo-iap', () => jest.requireActual('../../../test/mocks/expoIap'));

function createOffer(offerTokenAndroid, prices) {
  const pricingPhaseList = prices.map((formattedPrice) => ({ formattedPrice }));
  return { offerTokenAndroid, displayPrice: prices[0], pricingPhasesAndroid: { pricingPhaseList } };
}

const monthlyProduct = {
  id: 'plus.monthly',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [createOffer('trial', ['Free', '£4.99']), createOffer('base', ['£4.99'])],
};
const unavailableProduct = { ...monthlyProduct, id: 'plus.weekly', subscriptionOffers: [] };

let store;

beforeEach(() => {
  jest.resetAllMocks();
  iap.fetchProducts.mockResolvedValue([monthlyProduct, unavailableProduct]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.requestPurchase.mockResolvedValue([iap.createPurchase()]);
  store = createSubscriptionStore();
});

async function getPurchaseRequest() {
  await store.requestPurchase('plus.monthly');
  return iap.requestPurchase.mock.lastCall[0].request.google;
}

test('lists the base plan price of each product that is on sale', async () => {
  expect(await store.fetchProducts()).toEqual([
    { productId: 'plus.monthly', displayPrice: '£4.99' },
  ]);
});

test('buys the base plan', async () => {
  expect(await getPurchaseRequest()).toEqual({
    skus: ['plus.monthly'],
    subscriptionOffers: [{ sku: 'plus.monthly', offerToken: 'base' }],
  });
});

test('replaces another plan that the user has', async () => {
  iap.getAvailablePurchases.mockResolvedValue([
    iap.createPurchase({ productId: 'plus.weekly', purchaseToken: 'weekly-token' }),
  ]);

  expect(await getPurchaseRequest()).toMatchObject({
    purchaseToken: 'weekly-token',
    subscriptionProductReplacementParams: { oldProductId: 'plus.weekly' },
  });
});

test('reports a purchase without an expiry date', async () => {
  expect(await store.requestPurchase('plus.monthly')).toMatchObject({
    status: 'purchased',
    transaction: { id: '1001', expiresDate: null },
  });
});

test('reports an unpaid purchase as pending', async () => {
  iap.requestPurchase.mockResolvedValue([iap.createPurchase({ purchaseState: 'pending' })]);

  expect(await store.requestPurchase('plus.monthly')).toEqual({ status: 'pending' });
});

test('grants no entitlement for an unpaid purchase', async () => {
  iap.getAvailablePurchases.mockResolvedValue([iap.createPurchase({ purchaseState: 'pending' })]);

  expect(await store.fetchEntitlements()).toEqual([]);
});

test('reports a plan that the user already owns as purchased', async () => {
  iap.getAvailablePurchases.mockResolvedValue([iap.createPurchase()]);
  iap.requestPurchase.mockRejectedValue(iap.createStoreError('already-owned'));

  expect(await store.requestPurchase('plus.monthly')).toMatchObject({ status: 'purchased' });
});

test.each([
  [false, 1],
  [true, 0],
])(
  'with isAcknowledgedAndroid %s, finishing a queried purchase makes %i calls',
  async (isAcknowledgedAndroid, expectedCallCount) => {
    iap.getAvailablePurchases.mockResolvedValue([iap.createPurchase({ isAcknowledgedAndroid })]);
    const [transaction] = await store.fetchEntitlements();

    await store.finishTransaction(transaction);

    expect(iap.finishTransaction).toHaveBeenCalledTimes(expectedCallCount);
  },
);
