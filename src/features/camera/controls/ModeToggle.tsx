import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MediaKind } from '../../../domain/shot';
import { useEffectiveSettings, useIsPremium } from '../../../state/settings/useSettings';
import { useStores } from '../../../state/StoresContext';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { colors, radii } from '../../../ui/theme';
import { getLockableLabel } from '../../../ui/subscriptionLabels';
import { Chip, ChipText } from './Chip';

interface ModeOptionProps {
  mode: MediaKind;
  label: string;
  isLocked?: boolean;
}

function ModeOption({ mode, label, isLocked = false }: ModeOptionProps): ReactElement {
  const navigation = useNavigation();
  const { feedback, settings } = useStores();
  const isSelected = useEffectiveSettings().captureMode === mode;

  function selectMode(): void {
    feedback.playHaptic('selection');
    settings.updateSettings({ captureMode: mode });
  }

  return (
    <PressableScale
      role="radio"
      aria-label={getLockableLabel(label, isLocked)}
      aria-checked={isSelected}
      onPress={isLocked ? () => navigation.navigate('Upgrade') : selectMode}
      style={styles.target}
    >
      <View style={[styles.option, isSelected && styles.selectedOption]}>
        <ChipText
          variant="label"
          weight={isSelected ? 'semiBold' : 'medium'}
          color={isSelected ? 'textInverse' : 'textPrimary'}
        >
          {label}
        </ChipText>
        {isLocked && <Icon glyph={Lock} size={14} />}
      </View>
    </PressableScale>
  );
}

export function ModeToggle(): ReactElement {
  const isPremium = useIsPremium();
  return (
    <Chip role="radiogroup" style={styles.toggle}>
      <ModeOption mode="photo" label="Photo" />
      <ModeOption mode="video" label="Video" isLocked={!isPremium} />
    </Chip>
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: 4 },
  target: { paddingVertical: 4 },
  option: {
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 16,
    borderRadius: radii.full,
  },
  selectedOption: { backgroundColor: colors.textPrimary },
});
