import { format } from 'date-fns/format';
import { Image } from 'expo-image';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import appIcon from '../../../../assets/images/app-icon.png';
import { getLapseTimeMs, type Entitlement } from '../../../domain/entitlement';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../state/StoresContext';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { PLAN_LABELS } from '../../../ui/subscriptionLabels';
import { colors, radii } from '../../../ui/theme';

function describeValidity(entitlement: Entitlement, timeMs: number): string {
  if (entitlement.expiresAt === null) return 'active';
  const expiryTimeMs = Date.parse(entitlement.expiresAt);
  const endTimeMs = timeMs < expiryTimeMs ? expiryTimeMs : getLapseTimeMs(entitlement);
  return `active until ${format(endTimeMs, 'MMM d, yyyy')}`;
}

export function PremiumCard(): ReactElement {
  const { clock } = useServices();
  const entitlement = useStore(useStores().entitlement.state, (state) => state.entitlement);

  return (
    <View accessible style={styles.card}>
      <Image source={appIcon} style={styles.appIcon} />
      <View style={styles.text}>
        <AppText variant="headline">Premium</AppText>
        {entitlement.plan && (
          <AppText variant="footnote" color="textSecondary">
            {PLAN_LABELS[entitlement.plan].name} ·{' '}
            {describeValidity(entitlement, clock.getTimeMs())}
          </AppText>
        )}
      </View>
      <Icon glyph={BadgeCheck} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 16,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  appIcon: { width: 44, height: 44, borderRadius: 10 },
  text: { flex: 1 },
});
