// The part of expo-iap that src/native/ uses, with records in the shapes of its types.

export const { ErrorCode } = jest.requireActual('../../node_modules/expo-iap/build/types');

export const fetchProducts = jest.fn();
export const finishTransaction = jest.fn();
export const getActiveSubscriptions = jest.fn();
export const getAvailablePurchases = jest.fn();
export const initConnection = jest.fn();
export const purchaseUpdatedListener = jest.fn();
export const requestPurchase = jest.fn();
export const restorePurchases = jest.fn();

export function createStoreError(code: string) {
  return Object.assign(new Error(code), { code });
}

export function createPurchase(overrides = {}) {
  return { id: '1001', productId: 'plus.monthly', purchaseState: 'purchased', ...overrides };
}
