import {
  applyTransaction,
  applyVerification,
  PRODUCT_IDS,
  type Entitlement,
  type Plan,
} from '../../domain/entitlement';
import type { ReadonlyStore } from '../../services/ReadonlyStore';
import type { Services } from '../../services/Services';
import type { SqlDatabase } from '../../services/storage';
import type { PurchaseResult, StoreTransaction } from '../../services/subscriptionStore';
import { addForegroundListener } from '../addForegroundListener';
import { createEntitlementCache, type EntitlementState } from './createEntitlementCache';
import { connectStore, fetchOffers, fetchSubscriptions, type PlanOffer } from './storeQueries';

export type PurchaseOutcome = PurchaseResult['status'] | 'unavailable';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'unavailable';

/** No call rejects: a store error or timeout resolves to `unavailable` and changes nothing. */
export interface EntitlementStore {
  state: ReadonlyStore<EntitlementState>;
  loadOffers: () => Promise<PlanOffer[] | 'unavailable'>;
  purchasePlan: (plan: Plan) => Promise<PurchaseOutcome>;
  restorePurchases: () => Promise<RestoreOutcome>;
  openSubscriptionManagement: () => Promise<'opened' | 'unavailable'>;
  dispose: () => void;
}

interface EntitlementDependencies {
  services: Pick<Services, 'clock' | 'lifecycle' | 'subscriptionStore' | 'system'>;
  database: SqlDatabase;
}

/** Resolves with the cached entitlement, and verifies it afterwards. */
export async function createEntitlementStore({
  services: { clock, lifecycle, subscriptionStore, system },
  database,
}: EntitlementDependencies): Promise<EntitlementStore> {
  const cache = await createEntitlementCache(database, clock);
  const getEntitlement = (): Entitlement => cache.state.getState().entitlement;
  let transactionCount = 0;

  function logFailure(error: unknown): 'unavailable' {
    system.logError('subscriptionStore', error);
    return 'unavailable';
  }

  /** After a failed write the transactions stay unfinished, so the store delivers them again. */
  function commitEntitlement(entitlement: Entitlement, transactions: StoreTransaction[]): void {
    const finishTransactions = (): Promise<unknown> =>
      Promise.all(
        transactions.map((transaction) => subscriptionStore.finishTransaction(transaction)),
      );
    cache.setEntitlement(entitlement).then(finishTransactions).catch(logFailure);
  }

  async function verifyEntitlement(): Promise<void> {
    const initialTransactionCount = transactionCount;
    const transactions = await fetchSubscriptions(subscriptionStore);
    // A transaction that arrived meanwhile is newer than this answer.
    if (transactionCount !== initialTransactionCount) return;
    const entitlement = applyVerification(getEntitlement(), transactions, clock.getTimeMs());
    commitEntitlement(entitlement, transactions);
  }

  function refreshEntitlement(): void {
    cache.checkLapse();
    verifyEntitlement().catch(logFailure);
  }

  function handleTransaction(transaction: StoreTransaction): void {
    transactionCount += 1;
    const entitlement = applyTransaction(getEntitlement(), transaction, clock.getTimeMs());
    commitEntitlement(entitlement, [transaction]);
    refreshEntitlement();
  }

  async function purchasePlan(plan: Plan): Promise<PurchaseOutcome> {
    await connectStore(subscriptionStore);
    const result = await subscriptionStore.requestPurchase(PRODUCT_IDS[plan]);
    if (result.status !== 'purchased') return result.status;
    handleTransaction(result.transaction);
    // The store can answer with an old, unfinished transaction. A retry works once it is finished.
    return cache.state.getState().isPremium ? 'purchased' : 'unavailable';
  }

  async function restorePurchases(): Promise<RestoreOutcome> {
    await connectStore(subscriptionStore);
    await subscriptionStore.restorePurchases();
    await verifyEntitlement();
    return cache.state.getState().isPremium ? 'restored' : 'nothingToRestore';
  }

  async function openSubscriptionManagement(): Promise<'opened'> {
    const { plan } = getEntitlement();
    await connectStore(subscriptionStore);
    await subscriptionStore.openSubscriptionManagement(plan && PRODUCT_IDS[plan]);
    return 'opened';
  }

  const removeTransactionListener = subscriptionStore.addTransactionListener(handleTransaction);
  const removeForegroundListener = addForegroundListener(lifecycle, refreshEntitlement);
  refreshEntitlement();

  return {
    state: cache.state,
    loadOffers: () => fetchOffers(subscriptionStore).catch(logFailure),
    purchasePlan: (plan) => purchasePlan(plan).catch(logFailure),
    restorePurchases: () => restorePurchases().catch(logFailure),
    openSubscriptionManagement: () => openSubscriptionManagement().catch(logFailure),
    dispose() {
      removeTransactionListener();
      removeForegroundListener();
      cache.dispose();
    },
  };
}
