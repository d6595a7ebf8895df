import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getActiveSubscriptions,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import type {
  PurchaseResult,
  StoreProduct,
  StoreTransaction,
  SubscriptionStore,
} from '../../services/subscriptionStore';
import { hasErrorCode, toFailedPurchaseResult } from './purchaseErrors';
import {
  createPurchaseRequest,
  isPaidSubscription,
  queryPlayPurchases,
  querySubscriptions,
  SKUS,
} from './storeQueries';
import { toStoreProduct, toTransaction } from './storeRecords';

async function connect(): Promise<void> {
  const isConnected = await initConnection();
  if (!isConnected) throw new Error('initConnection returned false');
}

async function fetchProducts(): Promise<StoreProduct[]> {
  const subscriptions = await querySubscriptions(SKUS);
  const products = subscriptions.map(toStoreProduct).filter((product) => product !== null);
  // An empty answer does not show that the store is reachable.
  if (products.length === 0) throw new Error(`The store returned none of ${SKUS.join(', ')}`);
  return products;
}

async function synchronizeAccount(): Promise<void> {
  try {
    await restorePurchases();
  } catch (error) {
    // Dismissing the sign-in sheet is not a store failure. iOS drops this call's error code.
    if (!/cancel/i.test(String(error))) throw error;
  }
}

async function openSubscriptionManagement(productId: string | null): Promise<void> {
  await deepLinkToSubscriptions({
    skuAndroid: productId,
    packageNameAndroid: Constants.expoConfig?.android?.package,
  });
}

export function createSubscriptionStore(): SubscriptionStore {
  /** By transaction id. expo-iap needs the whole record to finish a transaction. */
  const unfinishedPurchases = new Map<string, Purchase>();

  function trackPurchase(purchase: Purchase): StoreTransaction {
    const isFinished = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
    if (!isFinished) unfinishedPurchases.set(purchase.id, purchase);
    return toTransaction(purchase);
  }

  async function fetchEntitlements(): Promise<StoreTransaction[]> {
    // Google Play sends no event for a payment that completes while the app is closed.
    if (Platform.OS === 'android') return (await queryPlayPurchases()).map(trackPurchase);
    // In the billing grace period `isActive` is false, and getAvailablePurchases omits the plan.
    return (await getActiveSubscriptions(SKUS)).map(toTransaction);
  }

  async function purchaseProduct(productId: string): Promise<PurchaseResult> {
    const request = await createPurchaseRequest(productId);
    try {
      // iOS resolves to one purchase, and Android to an array.
      const [purchase] = [await requestPurchase({ type: 'subs', request })].flat();
      if (!purchase || !isPaidSubscription(purchase)) return { status: 'pending' };
      return { status: 'purchased', transaction: trackPurchase(purchase) };
    } catch (error) {
      if (!hasErrorCode(error, [ErrorCode.AlreadyOwned])) return toFailedPurchaseResult(error);
      const [transaction] = await fetchEntitlements();
      return transaction ? { status: 'purchased', transaction } : { status: 'refused' };
    }
  }

  async function finishPurchase({ id }: StoreTransaction): Promise<void> {
    const purchase = unfinishedPurchases.get(id);
    if (!purchase) return;
    await finishTransaction({ purchase, isConsumable: false });
    unfinishedPurchases.delete(id);
  }

  function addTransactionListener(listener: (transaction: StoreTransaction) => void): () => void {
    const subscription = purchaseUpdatedListener((purchase) => {
      if (isPaidSubscription(purchase)) listener(trackPurchase(purchase));
    });
    return () => subscription.remove();
  }

  return {
    vendor: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
    connect,
    fetchProducts,
    fetchEntitlements,
    requestPurchase: purchaseProduct,
    restorePurchases: synchronizeAccount,
    finishTransaction: finishPurchase,
    addTransactionListener,
    openSubscriptionManagement,
  };
}
