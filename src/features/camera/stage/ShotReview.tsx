import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Shot } from '../../../domain/shot';
import { useServices } from '../../../services/ServicesContext';
import { useAppearance } from '../../../ui/AppearanceContext';
import { createTiming, timings } from '../../../ui/motion';
import { colors, radii } from '../../../ui/theme';
import { getBoxStyle, getThumbnailBox, type CameraLayout } from '../cameraLayout';
import { COOLDOWN_MS } from '../capture/captureSetup';
import { getStillSource, getThumbnailSource } from '../../../state/shots/shotSources';
import { computeReviewLayout } from './reviewLayout';
import { ReviewSummary } from './ReviewSummary';

const EXIT_TIMING = createTiming(280);
const EXIT_DELAY_MS = COOLDOWN_MS - EXIT_TIMING.duration;

interface ShotReviewProps {
  shots: Shot[];
  layout: CameraLayout;
}

/** Steps through the shots of a burst before the review exits. */
function useShotIndex(shotCount: number): number {
  const [shotIndex, setShotIndex] = useState(0);
  useEffect(() => {
    if (shotIndex >= shotCount - 1) return;
    const timer = setTimeout(() => setShotIndex(shotIndex + 1), EXIT_DELAY_MS / shotCount);
    return () => clearTimeout(timer);
  }, [shotIndex, shotCount]);
  return shotIndex;
}

/** Shows what was saved during the cooldown, then shrinks into the thumbnail button. */
export function ShotReview({ shots, layout }: ShotReviewProps): ReactElement {
  const { fileStorage } = useServices();
  const { isReduceMotionEnabled } = useAppearance();
  const shotIndex = useShotIndex(shots.length);
  const shot = shots[shotIndex];
  if (!shot) throw new Error(`shots has no element at shotIndex ${shotIndex}`);

  const { image, summary } = computeReviewLayout(layout, shot, shots.length > 1);
  const thumbnail = getThumbnailBox(layout);
  const entry = useSharedValue(0);
  const exit = useSharedValue(0);

  useEffect(() => {
    entry.set(withTiming(1, timings.fade));
    const timer = setTimeout(() => exit.set(withTiming(1, EXIT_TIMING)), EXIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [entry, exit]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: entry.get() - exit.get() }));
  const imageStyle = useAnimatedStyle(() => {
    const progress = isReduceMotionEnabled ? 0 : exit.get();
    return {
      opacity: isReduceMotionEnabled ? entry.get() - exit.get() : entry.get(),
      transform: [
        { translateX: progress * (thumbnail.x - image.x + (thumbnail.width - image.width) / 2) },
        { translateY: progress * (thumbnail.y - image.y + (thumbnail.height - image.height) / 2) },
        { scale: 1 + progress * (thumbnail.width / image.width - 1) },
      ],
    };
  });

  const backgroundColor = layout.isScreenLightOn ? colors.screenLight : colors.background;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, backdropStyle]}>
        <View style={getBoxStyle(summary)}>
          <ReviewSummary shots={shots} shotIndex={shotIndex} isOnLight={layout.isScreenLightOn} />
        </View>
      </Animated.View>
      <Animated.View style={[getBoxStyle(image), styles.image, imageStyle]}>
        <Image
          source={getStillSource(shot, fileStorage)}
          placeholder={getThumbnailSource(shot, fileStorage)}
          placeholderContentFit="cover"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { overflow: 'hidden', borderRadius: radii.sheet, backgroundColor: colors.surface },
});
