import Layers2 from 'lucide-react-native/icons/layers-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../../domain/format';
import { BURST_COUNTS, type BurstCount } from '../../../domain/settings';
import { useStoredSettings } from '../../../state/settings/useSettings';
import { useStores } from '../../../state/StoresContext';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { colors, MIN_TARGET_SIZE, radii } from '../../../ui/theme';
import { Chip, ChipText } from './Chip';

interface BurstButtonProps {
  isExpanded: boolean;
  onPress: () => void;
}

export function BurstButton({ isExpanded, onPress }: BurstButtonProps): ReactElement {
  const { burstCount } = useStoredSettings();
  const isBurst = burstCount > 1;
  const color = isBurst ? 'textInverse' : 'textPrimary';
  return (
    <PressableScale
      aria-label={`Shots per trigger: ${burstCount}`}
      aria-expanded={isExpanded}
      onPress={onPress}
    >
      <Chip fill={isBurst ? 'accent' : undefined} style={styles.button}>
        <Icon glyph={Layers2} size={18} color={color} />
        <ChipText color={color}>{burstCount}</ChipText>
      </Chip>
    </PressableScale>
  );
}

export function BurstPicker({ onSelect }: { onSelect: () => void }): ReactElement {
  const { feedback, settings } = useStores();
  const selectedCount = useStoredSettings().burstCount;

  function selectCount(burstCount: BurstCount): void {
    feedback.playHaptic('selection');
    settings.updateSettings({ burstCount });
    onSelect();
  }

  return (
    <Chip role="radiogroup" style={styles.picker}>
      <ChipText variant="label" style={styles.title}>
        Shots per trigger
      </ChipText>
      {BURST_COUNTS.map((count) => (
        <PressableScale
          key={count}
          role="radio"
          aria-label={formatCount(count, 'shot')}
          aria-checked={count === selectedCount}
          onPress={() => selectCount(count)}
          style={[styles.option, count === selectedCount && styles.selectedOption]}
        >
          <ChipText color={count === selectedCount ? 'textInverse' : 'textPrimary'}>
            {count}
          </ChipText>
        </PressableScale>
      ))}
    </Chip>
  );
}

const styles = StyleSheet.create({
  button: { gap: 3, paddingHorizontal: 12 },
  picker: { height: 52, gap: 4, paddingLeft: 20, paddingRight: 4 },
  title: { marginRight: 14 },
  option: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selectedOption: { backgroundColor: colors.textPrimary },
});
