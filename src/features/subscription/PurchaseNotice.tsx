import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { NoticeCard } from '../../ui/NoticeCard';
import { STORE_NOTICES } from '../../ui/subscriptionLabels';
import { PLAN_CARD_HEIGHT } from './PlanCard';

const NOTICES = {
  unavailable: { ...STORE_NOTICES.unavailable, glyphColor: 'textPrimary' },
  pending: {
    glyph: Hourglass,
    title: 'Pending approval',
    message: 'Premium unlocks as soon as your purchase is approved.',
  },
  refused: {
    glyph: Hourglass,
    title: 'Pending approval',
    message: 'The store didn’t accept the purchase. Check your payment method.',
  },
} as const;

/** Replaces the plans, at their height. */
export function PurchaseNotice({ status }: { status: keyof typeof NOTICES }): ReactElement {
  const { announce } = useServices().accessibility;
  const notice = NOTICES[status];

  useEffect(() => {
    announce(`${notice.title}. ${notice.message}`);
  }, [announce, notice]);

  return <NoticeCard {...notice} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { minHeight: PLAN_CARD_HEIGHT },
});
