export interface StoreProduct {
  productId: string;
  /** Localized by the store, with its currency. */
  displayPrice: string;
}

export interface StoreTransaction {
  id: string;
  productId: string;
  /** ISO 8601, including the billing grace period. Null on Google Play, which reports none. */
  expiresDate: string | null;
  revoked: boolean;
}

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'cancelled' | 'pending' | 'refused' };

/**
 * StoreKit or Play Billing. Every call rejects when the store is unreachable, and none has a
 * timeout of its own.
 */
export interface SubscriptionStore {
  vendor: 'appStore' | 'googlePlay';
  /** Must resolve before each other asynchronous call. Does nothing while connected. */
  connect: () => Promise<void>;
  fetchProducts: () => Promise<StoreProduct[]>;
  /** Resolves to the current subscriptions. Offline, the store may answer from its cache. */
  fetchEntitlements: () => Promise<StoreTransaction[]>;
  /** Shows the payment sheet. A purchased transaction may also reach the transaction listeners. */
  requestPurchase: (productId: string) => Promise<PurchaseResult>;
  /** Synchronizes with the store account, which can show a sign-in sheet. */
  restorePurchases: () => Promise<void>;
  /** Call for every transaction, from any source, once it is stored. Idempotent. */
  finishTransaction: (transaction: StoreTransaction) => Promise<void>;
  /** Reports renewals, approvals and late purchases. Returns a function that unsubscribes. */
  addTransactionListener: (listener: (transaction: StoreTransaction) => void) => () => void;
  openSubscriptionManagement: (productId: string | null) => Promise<void>;
}
