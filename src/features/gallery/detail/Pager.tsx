import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppearance } from '../../../ui/AppearanceContext';
import { isDismissDrag, projectDrag } from '../../../ui/drag';
import { timings } from '../../../ui/motion';

const PAGE_GAP = 16;
const DRAG_ACTIVATION_DISTANCE = 14;
/** The fraction of a drag that moves the page beyond the first or last one. */
const OVERSCROLL_FACTOR = 0.3;

export interface Page {
  key: string;
  index: number;
  content: ReactNode;
}

interface PageFrameProps {
  page: Page;
  isCurrent: boolean;
  scrollIndex: SharedValue<number>;
  stride: number;
}

function PageFrame({ page, isCurrent, scrollIndex, stride }: PageFrameProps): ReactElement {
  const { index, content } = page;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - scrollIndex.get()) * stride }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, positionStyle]}>
      {content}
    </Animated.View>
  );
}

interface PagerProps {
  /** The current page and its neighbors, in order. A swipe stays within them. */
  pages: Page[];
  currentIndex: number;
  width: number;
  isSwipeEnabled: boolean;
  onSelectIndex: (index: number) => void;
  onDismiss: () => void;
}

/** Swipes sideways between pages, and down to dismiss. */
export function Pager(props: PagerProps): ReactElement {
  const { pages, currentIndex, width, isSwipeEnabled, onSelectIndex, onDismiss } = props;
  const timing = useAppearance().isReduceMotionEnabled ? timings.instant : timings.slide;
  const stride = width + PAGE_GAP;
  const minIndex = pages[0]?.index ?? currentIndex;
  const maxIndex = pages.at(-1)?.index ?? currentIndex;
  const scrollIndex = useSharedValue(currentIndex);
  const dismissOffset = useSharedValue(0);

  useEffect(() => {
    scrollIndex.set(withTiming(currentIndex, timing));
  }, [currentIndex, scrollIndex, timing]);

  const pageGesture = Gesture.Pan()
    .withTestId('page-swipe')
    .enabled(isSwipeEnabled)
    .maxPointers(1)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      const position = scrollIndex.get();
      const factor = position < minIndex || position > maxIndex ? OVERSCROLL_FACTOR : 1;
      scrollIndex.set(position - (factor * changeX) / stride);
    })
    .onEnd(({ translationX, velocityX }) => {
      const pageChange = Math.round(-projectDrag(translationX, velocityX) / stride);
      const targetIndex = clamp(currentIndex + pageChange, minIndex, maxIndex);
      scrollIndex.set(withTiming(targetIndex, timing));
      if (targetIndex !== currentIndex) scheduleOnRN(onSelectIndex, targetIndex);
    });

  const dismissGesture = Gesture.Pan()
    .withTestId('dismiss-swipe')
    .enabled(isSwipeEnabled)
    .maxPointers(1)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dismissOffset.set(Math.max(translationY, 0)))
    .onEnd((drag, isCompleted) => {
      if (isCompleted && isDismissDrag(drag)) scheduleOnRN(onDismiss);
      else dismissOffset.set(withTiming(0, timing));
    });

  const dismissStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: dismissOffset.get() },
      { scale: interpolate(dismissOffset.get(), [0, 400], [1, 0.75], 'clamp') },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pageGesture, dismissGesture)}>
      <Animated.View style={[styles.pager, dismissStyle]}>
        {pages.map((page) => (
          <PageFrame
            key={page.key}
            page={page}
            isCurrent={page.index === currentIndex}
            scrollIndex={scrollIndex}
            stride={stride}
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
