import type {
  ActiveSubscription,
  ProductOrSubscription,
  Purchase,
  PurchaseIOS,
  SubscriptionOffer,
} from 'expo-iap';
import type { StoreProduct, StoreTransaction } from '../../services/subscriptionStore';

/** Google Play's records have none of these fields. */
type AppStoreFields = Pick<
  PurchaseIOS,
  'expirationDateIOS' | 'renewalInfoIOS' | 'revocationDateIOS'
>;

export function toTransaction(
  record: (Purchase | ActiveSubscription) & AppStoreFields,
): StoreTransaction {
  const { productId, expirationDateIOS, renewalInfoIOS, revocationDateIOS } = record;
  const gracePeriodEndMs = renewalInfoIOS?.gracePeriodExpirationDate ?? 0;
  return {
    id: 'id' in record ? record.id : record.transactionId,
    productId,
    expiresDate: expirationDateIOS
      ? new Date(Math.max(expirationDateIOS, gracePeriodEndMs)).toISOString()
      : null,
    revoked: Boolean(revocationDateIOS),
  };
}

/** Google Play lists a base plan among its offers. A trial or discount adds a pricing phase. */
export function findBasePlan(product: ProductOrSubscription): SubscriptionOffer | undefined {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

/** Returns null for a Google Play product that is not on sale. */
export function toStoreProduct(product: ProductOrSubscription): StoreProduct | null {
  // On Google Play, `product.displayPrice` comes from the first offer, which can be a free trial.
  const displayPrice =
    product.platform === 'ios' ? product.displayPrice : findBasePlan(product)?.displayPrice;
  return displayPrice ? { productId: product.id, displayPrice } : null;
}
