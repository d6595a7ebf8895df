import {
  fetchProducts,
  getAvailablePurchases,
  type ProductOrSubscription,
  type Purchase,
  type RequestSubscriptionAndroidProps,
  type RequestSubscriptionPropsByPlatforms,
} from 'expo-iap';
import { Platform } from 'react-native';
import { PRODUCT_IDS } from '../../domain/entitlement';
import { findBasePlan } from './storeRecords';

export const SKUS = Object.values(PRODUCT_IDS);

/** A pending Google Play purchase grants nothing and must not be acknowledged. */
export function isPaidSubscription({ productId, purchaseState }: Purchase): boolean {
  return purchaseState === 'purchased' && SKUS.includes(productId);
}

export async function querySubscriptions(skus: string[]): Promise<ProductOrSubscription[]> {
  return (await fetchProducts({ skus, type: 'subs' })) ?? [];
}

export async function queryPlayPurchases(): Promise<Purchase[]> {
  return (await getAvailablePurchases()).filter(isPaidSubscription);
}

export async function createPurchaseRequest(
  sku: string,
): Promise<RequestSubscriptionPropsByPlatforms> {
  if (Platform.OS === 'ios') return { apple: { sku } };

  const [product] = await querySubscriptions([sku]);
  const offerToken = product && findBasePlan(product)?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Google Play has no base plan for product ${sku}`);
  const google: RequestSubscriptionAndroidProps = {
    skus: [sku],
    subscriptionOffers: [{ sku, offerToken }],
  };

  // Google Play has no subscription groups: it bills both plans unless one replaces the other.
  const otherPlan = (await queryPlayPurchases()).find(({ productId }) => productId !== sku);
  if (otherPlan) {
    google.purchaseToken = otherPlan.purchaseToken;
    google.subscriptionProductReplacementParams = {
      oldProductId: otherPlan.productId,
      replacementMode: 'with-time-proration',
    };
  }
  return { google };
}
