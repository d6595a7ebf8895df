import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { colors } from '../../../ui/theme';
import { getLockableLabel } from '../../../ui/subscriptionLabels';
import { SettingsRow, type RowContent } from './SettingsRow';

interface ButtonRowProps extends RowContent {
  trailingGlyph?: Glyph;
  isLocked?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function ButtonRow({
  trailingGlyph,
  isLocked = false,
  isLoading = false,
  onPress,
  ...content
}: ButtonRowProps): ReactElement {
  return (
    <PressableScale
      aria-label={getLockableLabel(content.title, isLocked)}
      aria-busy={isLoading}
      accessibilityHint={content.subtitle}
      onPress={onPress}
    >
      <SettingsRow {...content}>
        <View style={styles.accessory}>
          {isLoading && <ActivityIndicator color={colors.textSecondary} />}
          {isLocked && <Icon glyph={Lock} size={16} color="textSecondary" />}
          {trailingGlyph && <Icon glyph={trailingGlyph} size={18} color="textSecondary" />}
        </View>
      </SettingsRow>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  accessory: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
