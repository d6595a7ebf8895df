export const PLANS = ['weekly', 'monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

export const PRODUCT_IDS: Record<Plan, string> = {
  weekly: 'plus.weekly',
  monthly: 'plus.monthly',
  yearly: 'plus.yearly',
};

/** Dates are ISO 8601. */
export interface Entitlement {
  active: boolean;
  plan: Plan | null;
  expiresAt: string | null;
  lastVerifiedAt: string;
}
