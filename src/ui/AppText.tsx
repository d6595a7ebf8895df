import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  colors,
  fontFamilies,
  maxFontScales,
  typography,
  type ColorName,
  type TextVariant,
} from './theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's weight. */
  weight?: keyof typeof fontFamilies;
  isCentered?: boolean;
  /** Gives digits equal widths, for numbers that change. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  // Like the system's own titles, the two largest styles grow less than body text.
  const isLargeVariant = variant === 'display' || variant === 'largeTitle';
  return (
    <Text
      maxFontSizeMultiplier={isLargeVariant ? maxFontScales.compact : maxFontScales.text}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        // iOS shrinks only the font, so with a fixed line height the text may never fit.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
