import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLANS } from '../../domain/entitlement';
import { useScreenLayout } from '../../ui/useScreenLayout';
import { LoadingPlanCard, PlanCard } from './PlanCard';
import type { UpgradeFlow } from './useUpgradeFlow';

export function PlanPicker({ flow }: { flow: UpgradeFlow }): ReactElement {
  const { isLargeText } = useScreenLayout();
  const cellStyle = !isLargeText && styles.column;

  return (
    <View role="radiogroup" style={[styles.plans, !isLargeText && styles.row]}>
      {flow.status === 'loading'
        ? PLANS.map((plan) => (
            <View key={plan} style={cellStyle}>
              <LoadingPlanCard plan={plan} />
            </View>
          ))
        : flow.offers.map((offer) => (
            <View key={offer.plan} style={cellStyle}>
              <PlanCard
                offer={offer}
                isSelected={offer === flow.selectedOffer}
                isDisabled={flow.status === 'purchasing'}
                onSelect={() => flow.selectPlan(offer.plan)}
              />
            </View>
          ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: 8 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
