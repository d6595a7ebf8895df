import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { AppText } from '../../../ui/AppText';
import { Overlay } from '../../../ui/Overlay';
import { colors, margins, maxFontScales } from '../../../ui/theme';
import { useScreenLayout } from '../../../ui/useScreenLayout';

const BAR_HEIGHT = 48;
/** The scroll offsets between which the bar replaces the large title. */
const COLLAPSE_RANGE = [8, 36];

interface CollapsingTitleScrollViewProps {
  title: string;
  children: ReactNode;
}

export function CollapsingTitleScrollView({
  title,
  children,
}: CollapsingTitleScrollViewProps): ReactElement {
  const { insets, tabBarHeight } = useScreenLayout();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), COLLAPSE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <>
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: tabBarHeight },
        ]}
      >
        <AppText role="heading" variant="largeTitle" style={styles.largeTitle}>
          {title}
        </AppText>
        {children}
      </Animated.ScrollView>
      <Animated.View aria-hidden style={[styles.barFrame, barStyle]}>
        <Overlay
          variant="bar"
          style={[styles.bar, { height: insets.top + BAR_HEIGHT, paddingTop: insets.top }]}
        >
          <AppText variant="headline" maxFontSizeMultiplier={maxFontScales.compact}>
            {title}
          </AppText>
        </Overlay>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: margins.list },
  largeTitle: { marginTop: 9, marginBottom: 16 },
  barFrame: { position: 'absolute', top: 0, left: 0, right: 0 },
  bar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
});
