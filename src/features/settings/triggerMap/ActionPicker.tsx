import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  TRIGGER_ACTIONS,
  type TriggerAction,
  type TriggerBinding,
} from '../../../domain/triggerBindings';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { SelectionMark } from '../../../ui/SelectionMark';
import { colors, radii } from '../../../ui/theme';
import { TRIGGER_GLYPHS } from '../../../ui/triggerGlyphs';
import { TRIGGER_LABELS } from '../../../ui/triggerLabels';
import { SettingsRow } from '../list/SettingsRow';
import { ACTION_LABELS } from './actionLabels';

interface ActionPickerProps {
  binding: TriggerBinding;
  onSelect: (action: TriggerAction) => void;
}

export function ActionPicker({ binding, onSelect }: ActionPickerProps): ReactElement {
  return (
    <>
      <View style={styles.header}>
        <View style={styles.disc}>
          <Icon glyph={TRIGGER_GLYPHS[binding.gesture]} size={30} color="textInverse" />
        </View>
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {TRIGGER_LABELS[binding.gesture]}
          </AppText>
          <AppText variant="label" weight="regular" color="textSecondary">
            What should it do?
          </AppText>
        </View>
      </View>
      <View role="radiogroup">
        {TRIGGER_ACTIONS.map((action) => {
          const content = ACTION_LABELS[action];
          const isSelected = action === binding.action;
          return (
            <PressableScale
              key={action}
              role="radio"
              aria-label={content.title}
              aria-checked={isSelected}
              accessibilityHint={content.subtitle}
              onPress={() => onSelect(action)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <SettingsRow {...content} glyphColor={isSelected ? 'accent' : 'textPrimary'}>
                <SelectionMark isSelected={isSelected} />
              </SettingsRow>
            </PressableScale>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginBottom: 16,
    paddingHorizontal: 8,
  },
  disc: { padding: 13, borderRadius: radii.full, backgroundColor: colors.accent },
  titles: { flex: 1 },
  option: { paddingVertical: 4, borderRadius: radii.card },
  selectedOption: { backgroundColor: colors.surfaceRaised },
});
