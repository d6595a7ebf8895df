import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../domain/entitlement';
import type { PlanOffer } from '../../state/entitlement/storeQueries';
import { AppText } from '../../ui/AppText';
import { PressableScale } from '../../ui/PressableScale';
import { SelectionMark } from '../../ui/SelectionMark';
import { PLAN_LABELS } from '../../ui/subscriptionLabels';
import { colors, radii } from '../../ui/theme';

export const PLAN_CARD_HEIGHT = 112;

interface PlanCardProps {
  offer: PlanOffer;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanCard({ offer, isSelected, isDisabled, onSelect }: PlanCardProps): ReactElement {
  const { name, period } = PLAN_LABELS[offer.plan];
  const color = isDisabled && !isSelected ? 'textSecondary' : 'textPrimary';
  return (
    <PressableScale
      role="radio"
      aria-label={`${name}, ${offer.displayPrice} per ${period}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.header}>
        <AppText
          variant="label"
          weight="semiBold"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.name}
        >
          {name}
        </AppText>
        <SelectionMark isSelected={isSelected} size={20} />
      </View>
      <View>
        <AppText variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {offer.displayPrice}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          per {period}
        </AppText>
      </View>
    </PressableScale>
  );
}

export function LoadingPlanCard({ plan }: { plan: Plan }): ReactElement {
  return (
    <View aria-hidden style={styles.card}>
      <AppText variant="label" weight="semiBold" color="textSecondary">
        {PLAN_LABELS[plan].name}
      </AppText>
      <View>
        <View style={styles.pricePlaceholder} />
        <View style={styles.periodPlaceholder} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: PLAN_CARD_HEIGHT,
    justifyContent: 'space-between',
    padding: 12,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -3 },
  name: { flex: 1 },
  pricePlaceholder: { width: 68, height: 20, borderRadius: 6, backgroundColor: colors.border },
  periodPlaceholder: {
    width: 48,
    height: 10,
    marginTop: 8,
    marginBottom: 4,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
});
