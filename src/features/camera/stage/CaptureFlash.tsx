import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useAppearance } from '../../../ui/AppearanceContext';
import { createTiming } from '../../../ui/motion';
import { colors } from '../../../ui/theme';
import type { CaptureActor } from '../capture/captureMachine';

const FLASH_TIMING = createTiming(120, Easing.linear);

/** Flashes for the first photo of a trigger only, so that a burst does not strobe. */
export function CaptureFlash({ actor }: { actor: CaptureActor }): ReactElement {
  const { isReduceMotionEnabled } = useAppearance();
  const opacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isReduceMotionEnabled) return;
    const subscription = actor.on('shutterOpened', ({ photoIndex }) => {
      if (photoIndex > 0) return;
      opacity.set(1);
      opacity.set(withTiming(0, FLASH_TIMING));
    });
    return () => subscription.unsubscribe();
  }, [actor, isReduceMotionEnabled, opacity]);

  return <Animated.View style={[styles.flash, flashStyle]} />;
}

const styles = StyleSheet.create({
  flash: { ...StyleSheet.absoluteFill, backgroundColor: colors.white, pointerEvents: 'none' },
});
