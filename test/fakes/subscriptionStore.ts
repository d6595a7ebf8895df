import { millisecondsInDay } from 'date-fns/constants';
import { findPlan, PLANS, PRODUCT_IDS, type Plan } from '../../src/domain/entitlement';
import type { Clock } from '../../src/services/device';
import type { StoreTransaction, SubscriptionStore } from '../../src/services/subscriptionStore';

/** The first four answer a purchase. Every call rejects or never settles under the last two. */
export const STORE_OUTCOMES = [
  'purchased',
  'cancelled',
  'pending',
  'refused',
  'unreachable',
  'unresponsive',
] as const;
export type StoreOutcome = (typeof STORE_OUTCOMES)[number];

const PRODUCTS: Record<Plan, { displayPrice: string; durationDays: number }> = {
  weekly: { displayPrice: '$1.99', durationDays: 7 },
  monthly: { displayPrice: '$4.99', durationDays: 30 },
  yearly: { displayPrice: '$29.99', durationDays: 365 },
};

export interface FakeSubscriptionStore extends SubscriptionStore {
  outcome: StoreOutcome;
  /** The store account's subscription. It does not renew. */
  subscription: StoreTransaction | null;
  finishedTransactionIds: Set<string>;
  /** The argument of each `openSubscriptionManagement` call. */
  managedProductIds: (string | null)[];
  /** Starts a subscription now, and reports it to the transaction listeners. */
  grantSubscription: (plan: Plan) => StoreTransaction;
  /** Refunds the subscription, and reports it to the transaction listeners. */
  revokeSubscription: () => void;
}

export function createFakeSubscriptionStore(clock: Clock): FakeSubscriptionStore {
  const listeners = new Set<(transaction: StoreTransaction) => void>();
  let transactionCount = 0;

  async function simulateRequest(): Promise<void> {
    if (store.outcome === 'unreachable') throw new Error('outcome is "unreachable"');
    if (store.outcome === 'unresponsive') await new Promise(() => {});
  }

  function emitTransaction(transaction: StoreTransaction): StoreTransaction {
    store.subscription = transaction;
    listeners.forEach((listener) => listener(transaction));
    return transaction;
  }

  function isCurrent({ revoked, expiresDate }: StoreTransaction): boolean {
    return !revoked && (expiresDate === null || Date.parse(expiresDate) > clock.getTimeMs());
  }

  const store: FakeSubscriptionStore = {
    vendor: 'appStore',
    outcome: 'purchased',
    subscription: null,
    finishedTransactionIds: new Set(),
    managedProductIds: [],
    grantSubscription(plan) {
      transactionCount += 1;
      const expiryTimeMs = clock.getTimeMs() + PRODUCTS[plan].durationDays * millisecondsInDay;
      return emitTransaction({
        id: `transaction-${transactionCount}`,
        productId: PRODUCT_IDS[plan],
        expiresDate: store.vendor === 'appStore' ? new Date(expiryTimeMs).toISOString() : null,
        revoked: false,
      });
    },
    revokeSubscription() {
      if (store.subscription) emitTransaction({ ...store.subscription, revoked: true });
    },
    connect: simulateRequest,
    restorePurchases: simulateRequest,
    async fetchProducts() {
      await simulateRequest();
      return PLANS.map((plan) => ({
        productId: PRODUCT_IDS[plan],
        displayPrice: PRODUCTS[plan].displayPrice,
      }));
    },
    async fetchEntitlements() {
      await simulateRequest();
      return store.subscription && isCurrent(store.subscription) ? [store.subscription] : [];
    },
    async requestPurchase(productId) {
      await simulateRequest();
      const { outcome } = store;
      if (outcome === 'cancelled' || outcome === 'pending' || outcome === 'refused') {
        return { status: outcome };
      }
      const plan = findPlan(productId);
      if (!plan) throw new Error(`productId must be one of PRODUCT_IDS, received ${productId}`);
      return { status: 'purchased', transaction: store.grantSubscription(plan) };
    },
    async finishTransaction(transaction) {
      await simulateRequest();
      store.finishedTransactionIds.add(transaction.id);
    },
    addTransactionListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async openSubscriptionManagement(productId) {
      await simulateRequest();
      store.managedProductIds.push(productId);
    },
  };
  return store;
}
