import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useAppearance } from './AppearanceContext';
import { timings } from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it shrinks and dims while pressed. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps): ReactElement {
  const { isReduceMotionEnabled } = useAppearance();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.15 * pressProgress.get(),
    transform: [{ scale: isReduceMotionEnabled ? 1 : 1 - 0.03 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressProgress.set(withTiming(1, timings.press))}
      onPressOut={() => pressProgress.set(withTiming(0, timings.press))}
      style={[style, pressStyle]}
    />
  );
}
