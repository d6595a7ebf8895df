import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { isQuarterTurn } from '../../../domain/previewMapping';
import type { CameraLayout } from '../cameraLayout';
import { useTickPulse } from './useTickPulse';
import { VectorDigits } from './VectorDigits';

const MIN_MARGIN = 24;
/** The "1" is narrow: it starts 14 units into its box, and the "0" follows 96 units later. */
const TWO_DIGIT_OFFSETS = [-14, 82];

interface CountdownDigitProps {
  remainingSec: number;
  layout: CameraLayout;
}

export function CountdownDigit({ remainingSec, layout }: CountdownDigitProps): ReactElement {
  const { screen, preview, contentRotation } = layout;
  const isSideways = screen.isLandscape || isQuarterTurn(contentRotation);
  const height = isSideways ? 0.64 * Math.min(screen.width, screen.height) : 0.43 * screen.height;
  const pulse = useTickPulse(remainingSec);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.08 * pulse.get() }] }));

  return (
    <Animated.View style={[screen.isLandscape ? styles.landscape : styles.portrait, pulseStyle]}>
      <VectorDigits
        text={String(remainingSec)}
        offsets={remainingSec >= 10 ? TWO_DIGIT_OFFSETS : [0]}
        height={Math.min(height, preview.height - 2 * MIN_MARGIN)}
        maxWidth={preview.width - 2 * MIN_MARGIN}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  portrait: { marginVertical: 8 },
  landscape: { marginHorizontal: 20 },
});
