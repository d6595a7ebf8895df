import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

const DEFAULT_EASING = Easing.bezier(0.2, 0, 0, 1);

/** Components apply Reduce Motion themselves, because fades and progress must keep running. */
export function createTiming(
  durationMs: number,
  easing: WithTimingConfig['easing'] = DEFAULT_EASING,
): WithTimingConfig & { duration: number } {
  return { duration: durationMs, easing, reduceMotion: ReduceMotion.Never };
}

/** Configurations for `withTiming`. */
export const timings = {
  press: createTiming(100),
  tracking: createTiming(100, Easing.linear),
  /** Replaces a movement under Reduce Motion. */
  instant: createTiming(0),
  fade: createTiming(200),
  tick: createTiming(240),
  slide: createTiming(320),
};
