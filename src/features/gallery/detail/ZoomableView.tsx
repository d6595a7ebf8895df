import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../../../domain/geometry';
import { useAppearance } from '../../../ui/AppearanceContext';
import { projectDrag } from '../../../ui/drag';
import { timings } from '../../../ui/motion';
import { constrainZoom, NO_ZOOM, scaleZoom, type Zoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

interface ZoomableViewProps {
  /** The size of what `children` fit into the viewport. Only its aspect ratio matters. */
  contentSize: Size;
  viewportSize: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms with a pinch or a double tap, and pans while zoomed. */
export function ZoomableView(props: ZoomableViewProps): ReactElement {
  const { contentSize, viewportSize, isZoomed, onZoomChange, children } = props;
  const { isReduceMotionEnabled } = useAppearance();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const getZoom = (): Zoom => {
    'worklet';
    return { scale: scale.get(), x: offsetX.get(), y: offsetY.get() };
  };

  const setZoom = (zoom: Zoom, isAnimated: boolean): void => {
    'worklet';
    scale.set(isAnimated ? withTiming(zoom.scale, timings.slide) : zoom.scale);
    offsetX.set(isAnimated ? withTiming(zoom.x, timings.slide) : zoom.x);
    offsetY.set(isAnimated ? withTiming(zoom.y, timings.slide) : zoom.y);
  };

  const settleZoom = (zoom: Zoom): void => {
    'worklet';
    const target = constrainZoom(zoom, contentSize, viewportSize);
    setZoom(target, !isReduceMotionEnabled);
    scheduleOnRN(onZoomChange, target.scale > 1);
  };

  const pinchGesture = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      setZoom(scaleZoom(getZoom(), scaleChange, { x: focalX, y: focalY }, viewportSize), false);
    })
    .onEnd(() => settleZoom(getZoom()));

  const panGesture = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ velocityX, velocityY }) => {
      const x = projectDrag(offsetX.get(), velocityX);
      const y = projectDrag(offsetY.get(), velocityY);
      settleZoom({ scale: scale.get(), x, y });
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((tap) => {
      settleZoom(isZoomed ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, tap, viewportSize));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View style={styles.fill}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, pointerEvents: 'none' },
});
