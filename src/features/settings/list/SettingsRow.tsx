import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Icon, type Glyph } from '../../../ui/Icon';
import type { ColorName } from '../../../ui/theme';
import { useScreenLayout } from '../../../ui/useScreenLayout';

export interface RowContent {
  glyph: Glyph;
  title: string;
  subtitle?: string;
}

interface SettingsRowProps extends RowContent {
  glyphColor?: ColorName;
  /** With large text, a wide accessory moves below the title. */
  hasWideAccessory?: boolean;
  /** The trailing accessory. */
  children?: ReactNode;
}

/** The layout of every row. It handles no press itself. */
export function SettingsRow({
  glyph,
  title,
  subtitle,
  glyphColor,
  hasWideAccessory = false,
  children,
}: SettingsRowProps): ReactElement {
  const isStacked = useScreenLayout().isLargeText && hasWideAccessory;
  return (
    <View style={[styles.row, hasWideAccessory && styles.tallRow]}>
      <Icon glyph={glyph} color={glyphColor} />
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="footnote" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {isStacked && <View style={styles.stackedAccessory}>{children}</View>}
      </View>
      {!isStacked && children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 9,
  },
  tallRow: { minHeight: 64 },
  text: { flex: 1 },
  stackedAccessory: { alignItems: 'flex-start', marginVertical: 8 },
});
