import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from './theme';

export interface GlyphProps {
  size: number;
  color: string;
  fill: string;
  strokeWidth: number;
}

/** A Lucide icon or one of the app's own, drawn on a 24-unit grid. */
export type Glyph = ComponentType<GlyphProps>;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Defaults to a width that suits `size`. */
  strokeWidth?: number;
}

function getStrokeWidth(size: number): number {
  if (size < 22) return 2;
  return size < 48 ? 1.75 : 1.5;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({
  glyph: GlyphComponent,
  size = 24,
  color = 'textPrimary',
  isFilled = false,
  strokeWidth = getStrokeWidth(size),
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <GlyphComponent
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
