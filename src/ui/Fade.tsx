import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { timings } from './motion';

interface FadeProps {
  /** A falsy value fades the previous children out, then unmounts them. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fades its children in and out. While fading out, they ignore touches and screen readers. */
export function Fade(props: FadeProps): ReactElement | null {
  const isVisible = Boolean(props.children);
  // Keeping the style too stops the children from moving while they fade out.
  const [visibleProps, setVisibleProps] = useState(isVisible ? props : null);
  if (isVisible && props !== visibleProps) setVisibleProps(props);

  const opacity = useSharedValue(isVisible ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, timings.fade));
    if (isVisible) return;
    const timer = setTimeout(() => setVisibleProps(null), timings.fade.duration);
    return () => clearTimeout(timer);
  }, [isVisible, opacity]);

  if (!visibleProps) return null;
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[visibleProps.style, isVisible ? styles.visible : styles.leaving, fadeStyle]}
    >
      {visibleProps.children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  visible: { pointerEvents: 'box-none' },
  leaving: { pointerEvents: 'none' },
});
