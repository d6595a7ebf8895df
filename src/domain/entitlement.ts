import { type } from 'arktype';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

export const PLANS = ['weekly', 'monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

export const PRODUCT_IDS: Record<Plan, string> = {
  weekly: 'plus.weekly',
  monthly: 'plus.monthly',
  yearly: 'plus.yearly',
};

const GRACE_PERIOD_MS = 3 * millisecondsInDay;
/** Google Play reports no expiry, so a subscription expires this long after its verification. */
const ASSUMED_VALIDITY_MS = 7 * millisecondsInDay;
/** The store's entitlement query can lag behind a purchase. */
const PURCHASE_PROPAGATION_MS = 5 * millisecondsInMinute;
/** Time synchronization can move the clock back slightly. */
const CLOCK_SKEW_TOLERANCE_MS = 5 * millisecondsInMinute;

/** Dates are ISO 8601. */
export interface Entitlement {
  active: boolean;
  /** Kept after a lapse. Null for a user who never subscribed. */
  plan: Plan | null;
  /** Null on Google Play. */
  expiresAt: string | null;
  lastVerifiedAt: string;
  /** When this phone last received a purchase or a renewal. */
  purchasedAt: string | null;
}

/** What the store reports about one subscription. */
export interface SubscriptionRecord {
  productId: string;
  expiresDate: string | null;
  revoked: boolean;
}

export const FREE_ENTITLEMENT: Entitlement = {
  active: false,
  plan: null,
  expiresAt: null,
  lastVerifiedAt: new Date(0).toISOString(),
  purchasedAt: null,
};

const dateSchema = type.string.narrow((text) => !Number.isNaN(Date.parse(text)));
const entitlementSchema = type({
  active: 'boolean',
  plan: type.enumerated(...PLANS, null),
  expiresAt: dateSchema.or('null'),
  lastVerifiedAt: dateSchema,
  purchasedAt: dateSchema.or('null'),
});

/** The fields are meaningful only together, so an invalid row is free until it is verified. */
export function parseEntitlement(stored: unknown): Entitlement {
  return entitlementSchema.allows(stored) ? stored : FREE_ENTITLEMENT;
}

function getExpiryTimeMs({ expiresAt, lastVerifiedAt }: Entitlement): number {
  if (expiresAt === null) return Date.parse(lastVerifiedAt) + ASSUMED_VALIDITY_MS;
  return Date.parse(expiresAt);
}

/** Returns the end of the grace period. */
export function getLapseTimeMs(entitlement: Entitlement): number {
  return getExpiryTimeMs(entitlement) + GRACE_PERIOD_MS;
}

/** With the clock set before `lastVerifiedAt`, Premium needs a new verification. */
export function isPremiumAt(entitlement: Entitlement, timeMs: number): boolean {
  const earliestTimeMs = Date.parse(entitlement.lastVerifiedAt) - CLOCK_SKEW_TOLERANCE_MS;
  return entitlement.active && timeMs >= earliestTimeMs && timeMs < getLapseTimeMs(entitlement);
}

export function findPlan(productId: string): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

/** Returns null when `record` is revoked, has lapsed or is for an unknown product. */
function grantEntitlement(
  current: Entitlement,
  record: SubscriptionRecord,
  timeMs: number,
): Entitlement | null {
  const plan = findPlan(record.productId);
  if (!plan || record.revoked) return null;
  const lastVerifiedAt = new Date(timeMs).toISOString();
  const granted = { ...current, active: true, plan, expiresAt: record.expiresDate, lastVerifiedAt };
  return isPremiumAt(granted, timeMs) ? granted : null;
}

/** Applies a purchase, renewal or revocation. A redelivered older one never shortens Premium. */
export function applyTransaction(
  current: Entitlement,
  record: SubscriptionRecord,
  timeMs: number,
): Entitlement {
  if (record.revoked && findPlan(record.productId) === current.plan) {
    return { ...current, active: false };
  }
  const granted = grantEntitlement(current, record, timeMs);
  if (!granted) return current;
  const isSuperseded =
    isPremiumAt(current, timeMs) && getExpiryTimeMs(current) > getExpiryTimeMs(granted);
  return isSuperseded ? current : { ...granted, purchasedAt: granted.lastVerifiedAt };
}

/** Applies the store's list of current subscriptions. Pass an empty list only if it is reliable. */
export function applyVerification(
  current: Entitlement,
  records: SubscriptionRecord[],
  timeMs: number,
): Entitlement {
  const [longestGrant] = records
    .map((record) => grantEntitlement(current, record, timeMs))
    .filter((granted) => granted !== null)
    .sort((first, second) => getExpiryTimeMs(second) - getExpiryTimeMs(first));
  if (longestGrant) return longestGrant;

  const isPurchaseRecent =
    current.purchasedAt !== null &&
    timeMs - Date.parse(current.purchasedAt) < PURCHASE_PROPAGATION_MS;
  if (isPurchaseRecent && !records.some((record) => record.revoked)) return current;
  return { ...current, active: false, lastVerifiedAt: new Date(timeMs).toISOString() };
}
