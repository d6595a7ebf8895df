import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Gesture } from '../../domain/gestures';
import { Icon } from '../../ui/Icon';
import { colors, radii } from '../../ui/theme';
import { TRIGGER_GLYPHS } from '../../ui/triggerGlyphs';

const RING_SIZE = 116;

function GestureDisc({ gesture, size }: { gesture: Gesture; size: number }): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon glyph={TRIGGER_GLYPHS[gesture]} size={size / 2 + 1} strokeWidth={1.6} />
    </View>
  );
}

export function UpgradeArtwork(): ReactElement {
  return (
    <View aria-hidden style={styles.artwork}>
      <GestureDisc gesture="nod" size={46} />
      <GestureDisc gesture="headShake" size={58} />
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} fill="none" style={StyleSheet.absoluteFill}>
          <Circle cx={58} cy={58} r={55} stroke={colors.surfaceRaised} strokeWidth={5} />
          <Path
            d="M58 3a55 55 0 1 1-55 55"
            stroke={colors.textPrimary}
            strokeWidth={5}
            strokeLinecap="round"
          />
          <Circle cx={58} cy={58} r={46} fill={colors.accent} />
        </Svg>
        <Icon glyph={TRIGGER_GLYPHS.thumbsUp} size={48} color="textInverse" strokeWidth={1.6} />
      </View>
      <GestureDisc gesture="clap" size={58} />
      <GestureDisc gesture="whistle" size={46} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginBottom: 16,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 4,
  },
});
