import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useRestorePurchases } from '../../../state/entitlement/useRestorePurchases';
import { useStores } from '../../../state/StoresContext';
import { STORE_NOTICES } from '../../../ui/subscriptionLabels';
import type { ToastContent } from '../../../ui/Toast';
import { ButtonRow } from '../list/ButtonRow';
import { SettingsSection } from '../list/SettingsSection';

interface SubscriptionSectionProps {
  onNotice: (notice: ToastContent) => void;
}

export function SubscriptionSection({ onNotice }: SubscriptionSectionProps): ReactElement {
  const { entitlement } = useStores();
  const [isOpeningManagement, setIsOpeningManagement] = useState(false);
  const { isRestoring, restorePurchases } = useRestorePurchases((outcome) =>
    onNotice(STORE_NOTICES[outcome]),
  );

  async function openManagement(): Promise<void> {
    if (isOpeningManagement) return;
    setIsOpeningManagement(true);
    const outcome = await entitlement.openSubscriptionManagement();
    setIsOpeningManagement(false);
    if (outcome === 'unavailable') onNotice(STORE_NOTICES.unavailable);
  }

  return (
    <SettingsSection title="Subscription">
      <ButtonRow
        glyph={RotateCcw}
        title="Restore purchases"
        isLoading={isRestoring}
        onPress={restorePurchases}
      />
      <ButtonRow
        glyph={CreditCard}
        title="Manage subscription"
        trailingGlyph={ArrowUpRight}
        isLoading={isOpeningManagement}
        onPress={() => void openManagement()}
      />
    </SettingsSection>
  );
}
