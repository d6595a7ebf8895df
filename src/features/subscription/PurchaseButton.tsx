import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { PLAN_LABELS } from '../../ui/subscriptionLabels';
import type { UpgradeFlow } from './useUpgradeFlow';

const WAITING_LABELS = {
  appStore: 'Waiting for the App Store',
  googlePlay: 'Waiting for Google Play',
};

interface PurchaseButtonProps {
  flow: UpgradeFlow;
  isRestoring: boolean;
  onDone: () => void;
}

export function PurchaseButton({ flow, isRestoring, onDone }: PurchaseButtonProps): ReactElement {
  const { vendor } = useServices().subscriptionStore;
  const { status, selectedOffer } = flow;

  if (status === 'purchasing' || isRestoring) {
    return <Button label={WAITING_LABELS[vendor]} isLoading />;
  }
  if (status === 'unavailable') {
    return <Button label="Try again" glyph={RotateCw} onPress={flow.reloadOffers} />;
  }
  if (status === 'pending' || status === 'refused') {
    return <Button label="Done" variant="secondary" onPress={onDone} />;
  }
  if (status === 'loading' || !selectedOffer) return <Button label="Loading prices" isLoading />;

  const { plan, displayPrice } = selectedOffer;
  return (
    <Button
      label={`Buy for ${displayPrice} a ${PLAN_LABELS[plan].period}`}
      onPress={() => void flow.purchasePlan(plan)}
    />
  );
}
