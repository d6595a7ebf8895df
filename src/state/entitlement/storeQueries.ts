import pTimeout from 'p-timeout';
import { PLANS, PRODUCT_IDS, type Plan } from '../../domain/entitlement';
import type { StoreTransaction, SubscriptionStore } from '../../services/subscriptionStore';

/** Covers the connection and the query together. The store's own sheets have no timeout. */
const STORE_TIMEOUT_MS = 15_000;

export interface PlanOffer {
  plan: Plan;
  /** Localized by the store, with its currency. */
  displayPrice: string;
}

function applyTimeout<Result>(query: Promise<Result>): Promise<Result> {
  return pTimeout(query, { milliseconds: STORE_TIMEOUT_MS });
}

async function readOffers(store: SubscriptionStore): Promise<PlanOffer[]> {
  const products = await store.fetchProducts();
  const offers = PLANS.flatMap((plan) => {
    const product = products.find(({ productId }) => productId === PRODUCT_IDS[plan]);
    return product ? [{ plan, displayPrice: product.displayPrice }] : [];
  });
  if (offers.length === 0) throw new Error('fetchProducts returned none of PRODUCT_IDS');
  return offers;
}

async function readSubscriptions(store: SubscriptionStore): Promise<StoreTransaction[]> {
  const transactions = await store.fetchEntitlements();
  // Offline, the store answers from a cache that can miss a renewal. A product query fails there.
  if (transactions.length === 0) await readOffers(store);
  return transactions;
}

export function connectStore(store: SubscriptionStore): Promise<void> {
  return applyTimeout(store.connect());
}

/** Resolves to at least one offer, in the order of `PLANS`. */
export function fetchOffers(store: SubscriptionStore): Promise<PlanOffer[]> {
  return applyTimeout(store.connect().then(() => readOffers(store)));
}

/** Resolves to an empty list only when the store is reachable. */
export function fetchSubscriptions(store: SubscriptionStore): Promise<StoreTransaction[]> {
  return applyTimeout(store.connect().then(() => readSubscriptions(store)));
}
