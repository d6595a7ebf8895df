import { useState } from 'react';
import { useStores } from '../StoresContext';
import type { RestoreOutcome } from './createEntitlementStore';

export interface RestoreControl {
  isRestoring: boolean;
  /** Does nothing while a restore is in progress. */
  restorePurchases: () => void;
}

export function useRestorePurchases(onOutcome: (outcome: RestoreOutcome) => void): RestoreControl {
  const { entitlement } = useStores();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    if (isRestoring) return;
    setIsRestoring(true);
    onOutcome(await entitlement.restorePurchases());
    setIsRestoring(false);
  }

  return { isRestoring, restorePurchases: () => void restorePurchases() };
}
