import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAppearance } from './AppearanceContext';
import { colors, getTranslucentColor } from './theme';

/** `textSecondary` lacks contrast on `control` over a white image. */
const OPACITIES = { control: 0.74, banner: 0.88, bar: 0.9 };

interface OverlayProps extends ViewProps {
  variant?: keyof typeof OPACITIES;
}

/** A dark, blurred container for content over the camera preview or a shot. */
export function Overlay({
  variant = 'control',
  style,
  children,
  ...viewProps
}: OverlayProps): ReactElement {
  const { isReduceTransparencyEnabled } = useAppearance();
  const backgroundColor = isReduceTransparencyEnabled
    ? colors.surface
    : getTranslucentColor('background', OPACITIES[variant]);

  return (
    <View {...viewProps} style={[styles.container, style]}>
      {!isReduceTransparencyEnabled && <BlurView tint="dark" intensity={30} style={styles.layer} />}
      <View style={[styles.layer, { backgroundColor }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
