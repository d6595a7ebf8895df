import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../ui/theme';

/** Each digit is drawn in a box of 100 by 180 units. */
const BOX_WIDTH = 100;
const BOX_HEIGHT = 180;
const STROKE_WIDTH = 20;

const PATHS: Record<string, string> = {
  '0': 'M10 50a40 40 0 0 1 80 0v80a40 40 0 0 1-80 0Z',
  '1': 'M24 40 62 10v160',
  '2': 'M11 46C13 24 28 10 50 10s38 16 38 38c0 13-5 23-14 36l-62 86h78',
  '3': 'M14 42c3-20 17-32 36-32 21 0 36 15 36 37S70 86 45 86c28 0 45 17 45 42s-17 42-40 42c-22 0-37-13-40-34',
  '4': 'M52 10 10 128h80M72 82v88',
  '5': 'M82 10H24l-8 78c8-12 20-18 34-18 24 0 40 20 40 50s-16 50-40 50c-20 0-35-12-39-31',
  '6': 'M60 10 13.5 113.6M10 130a40 40 0 0 0 80 0 40 40 0 0 0-80 0Z',
  '7': 'M10 10h80L36 170',
  '8': 'M14 47a36 37 0 0 0 72 0 36 37 0 0 0-72 0ZM10 127a40 43 0 0 0 80 0 40 43 0 0 0-80 0Z',
  '9': 'M40 170 86.5 66.4M10 50a40 40 0 0 0 80 0 40 40 0 0 0-80 0Z',
  ':': 'M50 61v1M50 120v1',
};

interface VectorDigitsProps {
  /** Digits and colons. */
  text: string;
  /** The left edge of each character's box, in drawing units. */
  offsets: number[];
  height: number;
  /** The digits shrink to fit this width. */
  maxWidth?: number;
}

/** Digits with a uniform stroke, which stay legible from further away than the text font. */
export function VectorDigits({
  text,
  offsets,
  height,
  maxWidth = Infinity,
}: VectorDigitsProps): ReactElement {
  const viewBoxWidth = Math.max(...offsets) + BOX_WIDTH;
  const scale = Math.min(height / BOX_HEIGHT, maxWidth / viewBoxWidth);
  return (
    <View aria-hidden>
      <Svg
        width={viewBoxWidth * scale}
        height={BOX_HEIGHT * scale}
        viewBox={`0 0 ${viewBoxWidth} ${BOX_HEIGHT}`}
        fill="none"
        stroke={colors.white}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {offsets.map((offset, index) => (
          <Path key={index} d={PATHS[text.charAt(index)]} transform={`translate(${offset} 0)`} />
        ))}
      </Svg>
    </View>
  );
}
