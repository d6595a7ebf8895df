import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import type { Gesture } from '../../../domain/gestures';
import { getHoldDurationMs } from '../../../domain/sensitivity';
import { useStoredSettings } from '../../../state/settings/useSettings';
import type { GestureReadings, TriggerEngine } from '../../../state/triggers/createTriggerEngine';
import { getHeldMs } from '../../../state/triggers/useHold';
import { Icon } from '../../../ui/Icon';
import { createTiming, timings } from '../../../ui/motion';
import { Overlay } from '../../../ui/Overlay';
import { colors, getTranslucentColor, radii } from '../../../ui/theme';
import { TRIGGER_GLYPHS } from '../../../ui/triggerGlyphs';
import { useScreenLayout } from '../../../ui/useScreenLayout';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 16;
const RING_INSET = 10;
const RESET_TIMING = createTiming(150);

interface HoldRingProps {
  gesture: Gesture;
  readings: TriggerEngine['readings'];
}

/** Fills over the hold time. */
export function HoldRing({ gesture, readings }: HoldRingProps): ReactElement {
  const size = useScreenLayout().isCompact ? 200 : 232;
  const holdDurationMs = getHoldDurationMs(useStoredSettings().sensitivity);
  const center = size / 2;
  const radius = center - RING_INSET - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const progress = useSharedValue(0);

  useEffect(() => {
    function updateProgress(latestReadings: GestureReadings): void {
      const fraction = Math.min(getHeldMs(latestReadings, gesture) / holdDurationMs, 1);
      progress.set(withTiming(fraction, fraction > 0 ? timings.tracking : RESET_TIMING));
    }
    updateProgress(readings.getState());
    return readings.subscribe(updateProgress);
  }, [readings, gesture, holdDurationMs, progress]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <Overlay aria-hidden testID="hold-ring" style={[styles.disc, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={getTranslucentColor('white', 0.18)} />
        <G transform={`rotate(-90 ${center} ${center})`}>
          <AnimatedCircle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </G>
      </Svg>
      <Icon glyph={TRIGGER_GLYPHS[gesture]} size={size * 0.52} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
