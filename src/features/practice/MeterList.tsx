import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GESTURES, isPremiumGesture, isSoundGesture } from '../../domain/gestures';
import { getGestureThreshold } from '../../domain/sensitivity';
import type { TriggerBinding } from '../../domain/triggerBindings';
import { useEffectiveSettings, useIsPremium } from '../../state/settings/useSettings';
import type { TriggerDetection } from '../../state/triggers/useTriggerDetection';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { colors, margins } from '../../ui/theme';
import { TRIGGER_GLYPHS } from '../../ui/triggerGlyphs';
import { ConfidenceMeter, InactiveMeter } from './ConfidenceMeter';

function getInactiveReason(binding: TriggerBinding, { issues }: TriggerDetection): string | null {
  if (!binding.enabled) return 'Turned off';
  if (!isSoundGesture(binding.gesture))
    return issues.visionFailed ? 'Detection couldn’t start' : null;
  if (issues.microphoneDenied) return 'Microphone access is off';
  return issues.microphoneFailed ? 'Microphone isn’t responding' : null;
}

function PremiumRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <PressableScale
      aria-label="Five more triggers, Requires Premium"
      onPress={() => navigation.navigate('Upgrade')}
      style={styles.premiumRow}
    >
      <View style={styles.glyphs}>
        {GESTURES.filter(isPremiumGesture).map((gesture) => (
          <Icon key={gesture} glyph={TRIGGER_GLYPHS[gesture]} size={20} color="textSecondary" />
        ))}
      </View>
      <View style={styles.premiumLabel}>
        <Icon glyph={Lock} size={16} color="textSecondary" />
        <AppText variant="label" color="textSecondary">
          With Premium
        </AppText>
        <Icon glyph={ChevronRight} size={18} color="textSecondary" />
      </View>
    </PressableScale>
  );
}

export function MeterList({ detection }: { detection: TriggerDetection }): ReactElement {
  const { bindings, sensitivity } = useEffectiveSettings();
  const isPremium = useIsPremium();

  const meters = bindings
    .filter((binding) => isPremium || !binding.premium)
    .map((binding) => {
      const { gesture } = binding;
      const reason = getInactiveReason(binding, detection);
      if (reason) return <InactiveMeter key={gesture} gesture={gesture} reason={reason} />;
      return (
        <ConfidenceMeter
          key={gesture}
          gesture={gesture}
          readings={detection.readings}
          threshold={getGestureThreshold(gesture, sensitivity)}
        />
      );
    });

  return (
    <>
      <View style={styles.meters}>{meters}</View>
      {!isPremium && <PremiumRow />}
    </>
  );
}

const styles = StyleSheet.create({
  meters: { minHeight: 100, justifyContent: 'space-around', paddingVertical: 8 },
  premiumRow: {
    minHeight: 50,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginLeft: margins.list,
    paddingRight: margins.list,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  glyphs: { flexDirection: 'row', gap: 10 },
  premiumLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
