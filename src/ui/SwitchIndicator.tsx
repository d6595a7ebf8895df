import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from './Icon';
import { timings } from './motion';
import { colors, radii } from './theme';

const THUMB_RANGE = 20;

interface SwitchIndicatorProps {
  isOn: boolean;
  isLocked?: boolean;
}

/** Draws a switch. The row around it handles the press and carries the accessibility state. */
export function SwitchIndicator({ isOn, isLocked = false }: SwitchIndicatorProps): ReactElement {
  const progress = useSharedValue(isOn ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(isOn ? 1 : 0, timings.fade));
  }, [isOn, progress]);

  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(
      progress.get(),
      [0, 1],
      [colors.surfaceRaised, colors.accent],
    ),
    borderColor: interpolateColor(progress.get(), [0, 1], [colors.outline, colors.accent]),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(
      progress.get(),
      [0, 1],
      [colors.textSecondary, colors.textInverse],
    ),
    transform: [{ translateX: progress.get() * THUMB_RANGE }],
  }));

  return (
    <Animated.View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]}>
        {isLocked && <Icon glyph={Lock} size={14} color="textInverse" />}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, height: 31, padding: 2, borderWidth: 1, borderRadius: radii.full },
  thumb: {
    width: 25,
    height: 25,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
