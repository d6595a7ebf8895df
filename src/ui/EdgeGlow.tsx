import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fade } from './Fade';
import { getTranslucentColor, type ColorName } from './theme';

interface GlowStyle {
  color: ColorName;
  opacity: number;
  borderWidth: number;
  fadeWidth: number;
}

const GLOW_STYLES = {
  noSubject: { color: 'white', opacity: 0.4, borderWidth: 2, fadeWidth: 0 },
  armed: { color: 'white', opacity: 1, borderWidth: 5, fadeWidth: 24 },
  detecting: { color: 'accent', opacity: 1, borderWidth: 8, fadeWidth: 36 },
  countdown: { color: 'accent', opacity: 1, borderWidth: 12, fadeWidth: 48 },
  recording: { color: 'recording', opacity: 1, borderWidth: 8, fadeWidth: 36 },
} satisfies Record<string, GlowStyle>;

export type GlowState = keyof typeof GLOW_STYLES;

/** The border extends past the edge, so it leaves no gap if the display's corners are tighter. */
const BORDER_OUTSET = 24;

function Glow({ glow, radius }: { glow: GlowStyle; radius: number }): ReactElement {
  const { color, opacity, borderWidth, fadeWidth } = glow;
  const gradient = [getTranslucentColor(color, 0.6), getTranslucentColor(color, 0)] as const;
  const edges = [
    { start: [0, 0], end: [0, 1], style: { top: 0, left: 0, right: 0, height: fadeWidth } },
    { start: [0, 1], end: [0, 0], style: { bottom: 0, left: 0, right: 0, height: fadeWidth } },
    { start: [0, 0], end: [1, 0], style: { left: 0, top: 0, bottom: 0, width: fadeWidth } },
    { start: [1, 0], end: [0, 0], style: { right: 0, top: 0, bottom: 0, width: fadeWidth } },
  ] as const;

  return (
    <>
      {edges.map(({ start, end, style }, index) => (
        <LinearGradient
          key={index}
          colors={gradient}
          start={[...start]}
          end={[...end]}
          style={[styles.gradient, style]}
        />
      ))}
      <View
        style={[
          styles.border,
          {
            borderColor: getTranslucentColor(color, opacity),
            borderWidth: borderWidth + BORDER_OUTSET,
            borderRadius: radius + BORDER_OUTSET,
          },
        ]}
      />
    </>
  );
}

interface EdgeGlowProps {
  state: GlowState | null;
  radius: number;
}

/** Shows the camera's state along its parent's edge, where it is visible from across the room. */
export function EdgeGlow({ state, radius }: EdgeGlowProps): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      {Object.entries(GLOW_STYLES).map(([name, glow]) => (
        <Fade key={name} style={StyleSheet.absoluteFill}>
          {name === state && <Glow glow={glow} radius={radius} />}
        </Fade>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  gradient: { position: 'absolute' },
  border: { position: 'absolute', inset: -BORDER_OUTSET },
});
