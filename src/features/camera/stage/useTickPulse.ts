import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useAppearance } from '../../../ui/AppearanceContext';
import { timings } from '../../../ui/motion';

/** Jumps to 1 and eases back to 0 whenever `second` changes to a number. */
export function useTickPulse(second: number | null): SharedValue<number> {
  const { isReduceMotionEnabled } = useAppearance();
  const pulse = useSharedValue(0);
  useEffect(() => {
    if (second === null || isReduceMotionEnabled) return;
    pulse.set(1);
    pulse.set(withTiming(0, timings.tick));
  }, [second, isReduceMotionEnabled, pulse]);
  return pulse;
}
