import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { PressableScale } from './PressableScale';
import { colors, radii, type ColorName } from './theme';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'textInverse' },
  secondary: { fill: 'surfaceRaised', content: 'textPrimary' },
  destructive: { fill: 'destructiveFill', content: 'white' },
  secondaryDestructive: { fill: 'surfaceRaised', content: 'destructiveText' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

const DISABLED_COLORS = { fill: 'surfaceRaised', content: 'textSecondary' } as const;

interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  glyph?: Glyph;
  isDisabled?: boolean;
  /** Disables the button and shows a spinner. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  glyph,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const isInactive = isDisabled || isLoading;
  const { fill, content } = isInactive ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isInactive}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
    >
      {isLoading && <ActivityIndicator color={colors.textPrimary} />}
      {glyph && !isLoading && <Icon glyph={glyph} size={20} color={content} />}
      <AppText variant="headline" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
