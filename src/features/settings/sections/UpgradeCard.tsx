import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GESTURES, isPremiumGesture } from '../../../domain/gestures';
import { useHasSubscribed } from '../../../state/entitlement/useHasSubscribed';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { colors, MIN_TARGET_SIZE, radii } from '../../../ui/theme';
import { TRIGGER_GLYPHS } from '../../../ui/triggerGlyphs';

const FREE_TEXT = {
  title: 'Do more, hands-free',
  message: 'Video, more triggers, your own countdown.',
  actionLabel: 'See Premium',
};

const LAPSED_TEXT = {
  title: 'Premium has ended',
  message: 'Your settings are kept for when you return.',
  actionLabel: 'See plans',
};

export function UpgradeCard(): ReactElement {
  const navigation = useNavigation();
  const { title, message, actionLabel } = useHasSubscribed() ? LAPSED_TEXT : FREE_TEXT;

  return (
    <View style={styles.card}>
      <AppText role="heading" variant="title" color="textInverse">
        {title}
      </AppText>
      <AppText variant="label" weight="regular" color="textInverse">
        {message}
      </AppText>
      <View style={styles.footer}>
        <View style={styles.glyphs}>
          {GESTURES.filter(isPremiumGesture).map((gesture) => (
            <Icon key={gesture} glyph={TRIGGER_GLYPHS[gesture]} color="textInverse" />
          ))}
        </View>
        <PressableScale
          aria-label={actionLabel}
          onPress={() => navigation.navigate('Upgrade')}
          style={styles.button}
        >
          <AppText variant="label" weight="semiBold">
            {actionLabel}
          </AppText>
        </PressableScale>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    padding: 16,
    paddingTop: 20,
    paddingLeft: 20,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 16,
    marginTop: 12,
  },
  glyphs: { flexDirection: 'row', gap: 12 },
  button: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.full,
    backgroundColor: colors.textInverse,
  },
});
