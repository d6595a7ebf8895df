import { useEffect, useState } from 'react';
import type { Plan } from '../../domain/entitlement';
import type { PlanOffer } from '../../state/entitlement/storeQueries';
import { useStores } from '../../state/StoresContext';

export type UpgradeStatus =
  'loading' | 'ready' | 'purchasing' | 'unavailable' | 'pending' | 'refused';

export interface UpgradeFlow {
  status: UpgradeStatus;
  offers: PlanOffer[];
  /** The longest plan on offer, until the user selects one. */
  selectedOffer: PlanOffer | undefined;
  selectPlan: (plan: Plan) => void;
  purchasePlan: (plan: Plan) => Promise<void>;
  reloadOffers: () => void;
}

export function useUpgradeFlow(): UpgradeFlow {
  const { entitlement } = useStores();
  const [status, setStatus] = useState<UpgradeStatus>('loading');
  const [offers, setOffers] = useState<PlanOffer[]>([]);
  const [selectedPlan, selectPlan] = useState<Plan | null>(null);

  useEffect(() => {
    if (status !== 'loading') return;
    void entitlement.loadOffers().then((result) => {
      if (result === 'unavailable') return setStatus('unavailable');
      setOffers(result);
      setStatus('ready');
    });
  }, [entitlement, status]);

  async function purchasePlan(plan: Plan): Promise<void> {
    setStatus('purchasing');
    const outcome = await entitlement.purchasePlan(plan);
    // After a purchase the screen closes, and Buy stays disabled until it has.
    if (outcome !== 'purchased') setStatus(outcome === 'cancelled' ? 'ready' : outcome);
  }

  return {
    status,
    offers,
    selectedOffer: offers.find(({ plan }) => plan === selectedPlan) ?? offers.at(-1),
    selectPlan,
    purchasePlan,
    reloadOffers: () => setStatus('loading'),
  };
}
