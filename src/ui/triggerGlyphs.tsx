import EyeClosed from 'lucide-react-native/icons/eye-closed';
import Hand from 'lucide-react-native/icons/hand';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { Trigger } from '../domain/gestures';
import type { Glyph, GlyphProps } from './Icon';

function createGlyph(shapes: ReactNode): Glyph {
  return function TriggerGlyph({ size, color, fill, strokeWidth }: GlyphProps): ReactElement {
    return (
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill={fill}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {shapes}
      </Svg>
    );
  };
}

const Nod = createGlyph(
  <>
    <Rect x={2} y={5} width={13} height={14} rx={6.5} />
    <Path d="M6.5 10v.75M10.5 10v.75M6.25 14.25a3 3 0 0 0 4.5 0" />
    <Path d="M19.5 2v20M17 4.5 19.5 2 22 4.5M17 19.5l2.5 2.5 2.5-2.5" />
  </>,
);

const HeadShake = createGlyph(
  <>
    <Rect x={5.5} y={2} width={13} height={14} rx={6.5} />
    <Path d="M10 7v.75M14 7v.75M9.75 11.25a3 3 0 0 0 4.5 0" />
    <Path d="M2 19.5h20M4.5 17 2 19.5 4.5 22M19.5 17l2.5 2.5-2.5 2.5" />
  </>,
);

const Whistle = createGlyph(
  <>
    <Path d="M8.5 9H21a1 1 0 0 1 1 1v2.7a1 1 0 0 1-.8 1l-5.4 1.1a1 1 0 0 0-.8.9A6.5 6.5 0 1 1 8.5 9Z" />
    <Circle cx={8.5} cy={15.5} r={2} />
    <Path d="M14 2v3M8.5 3.5l1.5 2M19.5 3.5l-1.5 2" />
  </>,
);

const Clap = createGlyph(
  <>
    <Path d="m6.3 12.3.5-3.1a1.6 1.6 0 0 0-3.1-.7l-1.45 5.2a6.2 6.2 0 0 0 10.35 6.1l5.5-5.5a1.63 1.63 0 0 0-2.3-2.3" />
    <Path d="m6.3 12.3 5.1-5.1a1.63 1.63 0 0 1 2.3 2.3" />
    <Path d="m10.6 12.6 4.3-4.3a1.63 1.63 0 0 1 2.3 2.3l-4.3 4.3" />
    <Path d="M15.4 21.6a6.2 6.2 0 0 0 2.2-1.4l3.9-3.9a1.63 1.63 0 0 0 .2-2.1" />
    <Path d="M13.5 2v1.7M19.4 3.2l-1.2 1.7M22 7.8l-1.4.5" />
  </>,
);

const Shutter = createGlyph(
  <>
    <Circle cx={12} cy={12} r={10} />
    <Circle cx={12} cy={12} r={5.5} />
  </>,
);

export const TRIGGER_GLYPHS: Record<Trigger, Glyph> = {
  blink: EyeClosed,
  openPalm: Hand,
  nod: Nod,
  headShake: HeadShake,
  thumbsUp: ThumbsUp,
  whistle: Whistle,
  clap: Clap,
  manual: Shutter,
};
