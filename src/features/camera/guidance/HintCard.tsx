import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Icon, type Glyph } from '../../../ui/Icon';
import { Overlay } from '../../../ui/Overlay';
import { maxFontScales, radii, type ColorName } from '../../../ui/theme';

interface HintCardProps {
  glyph: Glyph;
  glyphColor?: ColorName;
  title: string;
  detail?: string;
  /** Puts the glyph beside the text, and `detail` below the title. */
  isHorizontal?: boolean;
  /** A button. */
  children?: ReactNode;
}

export function HintCard({
  glyph,
  glyphColor = 'accent',
  title,
  detail,
  isHorizontal = false,
  children,
}: HintCardProps): ReactElement {
  const textProps = { isCentered: !isHorizontal, maxFontSizeMultiplier: maxFontScales.fixed };
  const verticalGlyphSize = detail === undefined ? 120 : 88;
  const detailText = detail !== undefined && (
    <AppText variant="title" {...textProps}>
      {detail}
    </AppText>
  );

  return (
    <Overlay style={styles.card}>
      <View accessible style={isHorizontal ? styles.row : styles.column}>
        <Icon glyph={glyph} color={glyphColor} size={isHorizontal ? 64 : verticalGlyphSize} />
        <View style={styles.text}>
          {!isHorizontal && detailText}
          <AppText variant={isHorizontal ? 'largeTitle' : 'display'} {...textProps}>
            {title}
          </AppText>
          {isHorizontal && detailText}
        </View>
      </View>
      {children}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '100%',
    gap: 14,
    paddingHorizontal: 18,
    paddingVertical: 18,
    borderRadius: radii.sheet,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingRight: 8 },
  column: { alignItems: 'center', gap: 12, paddingBottom: 4, minWidth: 296 },
  text: { flexShrink: 1, gap: 2 },
});
