import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TRIGGERS, type Trigger } from '../../../domain/gestures';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { colors, margins, maxFontScales, MIN_TARGET_SIZE, radii } from '../../../ui/theme';
import { TRIGGER_GLYPHS } from '../../../ui/triggerGlyphs';
import { TRIGGER_LABELS } from '../../../ui/triggerLabels';

interface FilterChipsProps {
  /** Null is All. */
  selectedTrigger: Trigger | null;
  onSelect: (trigger: Trigger | null) => void;
}

export function FilterChips({ selectedTrigger, onSelect }: FilterChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"

      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {[null, ...TRIGGERS].map((trigger) => {
        const label = trigger ? TRIGGER_LABELS[trigger] : 'All';
        const isSelected = trigger === selectedTrigger;
        const color = isSelected ? 'textInverse' : 'textPrimary';
        return (
          <PressableScale
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(trigger)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              {trigger && <Icon glyph={TRIGGER_GLYPHS[trigger]} size={17} color={color} />}
              <AppText variant="label" color={color} maxFontSizeMultiplier={maxFontScales.compact}>
                {label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginBottom: 4 },
  chips: { gap: 8, paddingHorizontal: margins.list },
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.textPrimary },
});
