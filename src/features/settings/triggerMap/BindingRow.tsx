import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TriggerBinding } from '../../../domain/triggerBindings';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { colors, maxFontScales, MIN_TARGET_SIZE, radii } from '../../../ui/theme';
import { TRIGGER_GLYPHS } from '../../../ui/triggerGlyphs';
import { TRIGGER_LABELS } from '../../../ui/triggerLabels';
import { SettingsRow } from '../list/SettingsRow';
import { ACTION_LABELS } from './actionLabels';

interface BindingRowProps {
  binding: TriggerBinding;
  onPress: () => void;
}

export function BindingRow({ binding, onPress }: BindingRowProps): ReactElement {
  const { gesture, enabled } = binding;
  const action = ACTION_LABELS[binding.action];
  const subtitle = enabled ? undefined : 'Turned off';
  const color = enabled ? 'textPrimary' : 'textSecondary';

  return (
    <PressableScale
      aria-label={`${TRIGGER_LABELS[gesture]}, ${action.title}`}
      accessibilityHint={subtitle}
      onPress={onPress}
    >
      <SettingsRow
        glyph={TRIGGER_GLYPHS[gesture]}
        glyphColor={color}
        title={TRIGGER_LABELS[gesture]}
        subtitle={subtitle}
        hasWideAccessory
      >
        <View style={styles.action}>
          <Icon glyph={action.glyph} size={18} color={enabled ? 'accent' : 'textSecondary'} />
          <AppText
            variant="label"
            color={color}
            maxFontSizeMultiplier={maxFontScales.compact}
            style={styles.actionTitle}
          >
            {action.title}
          </AppText>
          <Icon glyph={ChevronsUpDown} size={14} color="textSecondary" />
        </View>
      </SettingsRow>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: 164,
    height: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingLeft: 13,
    paddingRight: 10,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  actionTitle: { flexGrow: 1 },
});
