import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../domain/format';
import { FREE_COUNTDOWN_SEC, MAX_COUNTDOWN_SEC, MIN_COUNTDOWN_SEC } from '../../../domain/settings';
import { useIsPremium, useStoredSettings } from '../../../state/settings/useSettings';
import { useStores } from '../../../state/StoresContext';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { Stepper } from '../../../ui/Stepper';
import { colors, maxFontScales, MIN_TARGET_SIZE, radii } from '../../../ui/theme';
import { getLockableLabel } from '../../../ui/subscriptionLabels';
import { SettingsRow } from '../list/SettingsRow';

const RANGE_TEXT = `${MIN_COUNTDOWN_SEC} to ${MAX_COUNTDOWN_SEC}`;

/** Shows the stored length even while it is locked, because a lapse keeps it. */
export function CountdownLengthRow(): ReactElement {
  const navigation = useNavigation();
  const { feedback, settings } = useStores();
  const { countdownSec } = useStoredSettings();
  const isPremium = useIsPremium();
  const displayText = `${countdownSec} s`;
  const valueText = formatCount(countdownSec, 'second');

  function changeCountdown(nextCountdownSec: number): void {
    settings.updateSettings({ countdownSec: nextCountdownSec });
    feedback.playHaptic('selection');
  }

  if (isPremium) {
    return (
      <SettingsRow glyph={Timer} title="Length" subtitle={`${RANGE_TEXT} seconds`} hasWideAccessory>
        <Stepper
          label="Countdown length"
          displayText={displayText}
          valueText={valueText}
          value={countdownSec}
          min={MIN_COUNTDOWN_SEC}
          max={MAX_COUNTDOWN_SEC}
          onChange={changeCountdown}
        />
      </SettingsRow>
    );
  }

  const subtitle =
    countdownSec === FREE_COUNTDOWN_SEC
      ? `${RANGE_TEXT} s with Premium`
      : `Runs at ${FREE_COUNTDOWN_SEC} s for now`;
  return (
    <PressableScale
      aria-label={getLockableLabel(`Countdown length, ${valueText}`, true)}
      accessibilityHint={subtitle}
      onPress={() => navigation.navigate('Upgrade')}
    >
      <SettingsRow glyph={Timer} title="Length" subtitle={subtitle} hasWideAccessory>
        <View style={styles.lockedValue}>
          <Icon glyph={Lock} size={16} color="textSecondary" />
          <AppText
            variant="headline"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {displayText}
          </AppText>
        </View>
      </SettingsRow>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  lockedValue: {
    height: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
});
