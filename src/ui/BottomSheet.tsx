import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppearance } from './AppearanceContext';
import { isDismissDrag } from './drag';
import { Fade } from './Fade';
import { timings } from './motion';
import { colors, getTranslucentColor, radii } from './theme';
import { useHardwareBack } from './useHardwareBack';
import { useScreenLayout } from './useScreenLayout';

const SHEET_INSET = 8;
const SLIDE_DISTANCE = 420;
const DRAG_ACTIVATION_DISTANCE = 8;

interface BottomSheetProps {
  /** A falsy value closes the sheet. */
  children: ReactNode;
  onClose: () => void;
}

/**
 * Covers its screen. It is not a native modal, because iOS cannot present a system prompt while
 * one is closing. The screen hides its tab bar, and hides its content from screen readers.
 */
export function BottomSheet({ children, onClose }: BottomSheetProps): ReactElement {
  const isOpen = Boolean(children);
  const { insets } = useScreenLayout();
  const closedOffset = useAppearance().isReduceMotionEnabled ? 0 : SLIDE_DISTANCE;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.round(contentHeight) > Math.round(viewportHeight);
  useHardwareBack(isOpen, onClose);

  const offset = useSharedValue(closedOffset);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : closedOffset, timings.slide));
  }, [isOpen, closedOffset, offset]);

  const dragGesture = Gesture.Pan()
    .enabled(!isScrollable)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd((drag) => {
      if (isDismissDrag(drag)) scheduleOnRN(onClose);
      else offset.set(withTiming(0, timings.slide));
    });

  return (
    <Fade style={[styles.frame, { paddingTop: insets.top }]}>
      {isOpen && (
        <>
          <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.backdrop} />
          <GestureDetector gesture={dragGesture}>
            <Animated.View
              role="dialog"
              onAccessibilityEscape={onClose}
              style={[styles.sheet, slideStyle]}
            >
              <View style={styles.handle} />
              <ScrollView
                scrollEnabled={isScrollable}
                onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
                onContentSizeChange={(_, height) => setContentHeight(height)}
                contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
              >
                {children}
              </ScrollView>
            </Animated.View>
          </GestureDetector>
        </>
      )}
    </Fade>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SHEET_INSET,
  },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: getTranslucentColor('black', 0.62) },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.sheet,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: 8,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  content: { padding: 16 },
});
