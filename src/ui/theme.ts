import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0B0B0A',
  surface: '#1A1918',
  surfaceRaised: '#292725',
  border: '#33312E',
  outline: '#77726A',
  textPrimary: '#F7F3EA',
  textSecondary: '#ABA59B',
  textInverse: '#171615',
  textInverseMuted: '#5E5850',
  accent: '#FFC53D',
  accentSurface: '#2B2410',
  recording: '#FF453A',
  destructiveFill: '#D92B20',
  destructiveText: '#FF7A70',
  screenLight: '#FFF6E8',
  white: '#FFFFFF',
  black: '#000000',
} as const;

export type ColorName = keyof typeof colors;

/** Returns the color as #RRGGBBAA, for an `opacity` from 0 to 1. */
export function getTranslucentColor(name: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${colors[name]}${alpha.toString(16).padStart(2, '0')}`;
}

export const margins = { list: 16, camera: 20, onboarding: 24 } as const;

export const radii = { thumbnail: 14, card: 20, sheet: 32, full: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** Each weight is its own family: with a bundled font, Android ignores `fontWeight`. */
export const fontFamilies = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semiBold: 'Geist_600SemiBold',
} as const;

const { regular, medium, semiBold } = fontFamilies;

export const typography = {
  display: { fontSize: 40, lineHeight: 44, fontFamily: semiBold, letterSpacing: -1.2 },
  largeTitle: { fontSize: 34, lineHeight: 38, fontFamily: semiBold, letterSpacing: -1 },
  title: { fontSize: 22, lineHeight: 28, fontFamily: semiBold, letterSpacing: -0.4 },
  headline: { fontSize: 17, lineHeight: 22, fontFamily: semiBold, letterSpacing: -0.2 },
  body: { fontSize: 17, lineHeight: 24, fontFamily: regular, letterSpacing: -0.2 },
  label: { fontSize: 15, lineHeight: 20, fontFamily: medium },
  footnote: { fontSize: 13, lineHeight: 18, fontFamily: regular },
  legal: { fontSize: 12, lineHeight: 16, fontFamily: regular },
  caption: { fontSize: 11, lineHeight: 14, fontFamily: medium },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits of the system's text scaling: in general, in chips and bars, and for large elements. */
export const maxFontScales = { text: 2, compact: 1.3, fixed: 1 } as const;
