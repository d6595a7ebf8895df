import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { Glyph } from '../../ui/Icon';
import { BLINK_OR_PALM_SVG, PROP_PHONE_SVG, STEP_INTO_FRAME_SVG } from './illustrations';

export interface Panel {
  illustrationSvg: string;
  /** Shown in the gap of the illustration's dimension line. */
  distanceLabel?: string;
  title: string;
  body: string;
  tip: { glyph: Glyph; title: string; detail: string };
}

export const PANELS: Panel[] = [
  {
    illustrationSvg: PROP_PHONE_SVG,
    title: 'Prop up your phone',
    body: 'Lean it on a shelf, a vase or a stack of books, with the screen facing you.',
    tip: {
      glyph: RotateCwSquare,
      title: 'Upright or sideways',
      detail: 'Upright for outfits, sideways for groups.',
    },
  },
  {
    illustrationSvg: STEP_INTO_FRAME_SVG,
    distanceLabel: '1–4 m',
    title: 'Step into frame',
    body: 'Take your time. There’s no timer to race, and anyone in the picture can take it.',
    tip: {
      glyph: ScanFace,
      title: 'Watch the edge of the screen',
      detail: 'It glows white when the camera sees you.',
    },
  },
  {
    illustrationSvg: BLINK_OR_PALM_SVG,
    title: 'Blink, or show a palm',
    body: 'A slow blink or an open palm starts the countdown. Next, allow camera access.',
    tip: {
      glyph: ShieldCheck,
      title: 'No account. No uploads. No tracking.',
      detail: 'Shots stay on your phone unless you share them.',
    },
  },
];
