import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { getAdjustableProps } from './getAdjustableProps';
import { timings } from './motion';
import { colors, MIN_TARGET_SIZE, radii } from './theme';

const STOP_SIZE = 4;
/** Lower than a pager's, so that a drag on the slider does not turn the page. */
const DRAG_ACTIVATION_DISTANCE = 3;

const VARIANTS = {
  stepped: { trackHeight: 8, thumbSize: 28, trackColor: colors.border },
  continuous: { trackHeight: 6, thumbSize: 18, trackColor: colors.outline },
};

interface SliderProps {
  /** `stepped` marks each step and snaps to it. */
  variant: keyof typeof VARIANTS;
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  /** In both variants, the change that one screen reader adjustment makes. */
  step: number;
  onChange: (value: number) => void;
}

export function Slider(props: SliderProps): ReactElement {
  const { variant, label, valueText, value, min, max, step, onChange } = props;
  const { trackHeight, thumbSize, trackColor } = VARIANTS[variant];
  const [width, setWidth] = useState(0);
  const thumbRange = Math.max(width - thumbSize, 1);
  const fraction = max > min ? clamp((value - min) / (max - min), 0, 1) : 0;
  const stopCount = variant === 'stepped' ? (max - min) / step + 1 : 0;

  const animatedFraction = useSharedValue(fraction);
  useEffect(() => {
    animatedFraction.set(withTiming(fraction, timings.tracking));
  }, [animatedFraction, fraction]);
  const fillStyle = useAnimatedStyle(() => ({
    width: animatedFraction.get() * thumbRange + thumbSize / 2,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: animatedFraction.get() * thumbRange }],
  }));

  function changeValue(requestedValue: number): void {
    const nextValue = clamp(requestedValue, min, max);
    if (nextValue !== value) onChange(nextValue);
  }

  function handleTouch({ x }: { x: number }): void {
    const offset = ((x - thumbSize / 2) / thumbRange) * (max - min);
    changeValue(min + (variant === 'stepped' ? Math.round(offset / step) * step : offset));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId(`${label} drag`)
      .runOnJS(true)
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps(label, valueText, (direction) =>
          changeValue(value + direction * step),
        )}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={[styles.track, { height: trackHeight, backgroundColor: trackColor }]}>
          <Animated.View style={[styles.fill, fillStyle]} />
          <View style={[styles.stops, { paddingHorizontal: (thumbSize - STOP_SIZE) / 2 }]}>
            {Array.from({ length: stopCount }, (_, index) => (
              <View
                key={index}
                style={[styles.stop, min + index * step <= value && styles.filledStop]}
              />
            ))}
          </View>
        </View>
        <Animated.View
          style={[
            styles.thumb,
            stopCount > 0 && styles.thumbGap,
            { width: thumbSize, height: thumbSize },
            thumbStyle,
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { borderRadius: radii.full, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.accent },
  stops: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stop: {
    width: STOP_SIZE,
    height: STOP_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.textSecondary,
  },
  thumbGap: { boxShadow: `0 0 0 3px ${colors.surface}` },
  filledStop: { backgroundColor: colors.textInverse },
  thumb: { position: 'absolute', borderRadius: radii.full, backgroundColor: colors.textPrimary },
});
