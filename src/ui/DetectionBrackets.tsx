import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Box, Rotation, Size } from '../domain/geometry';
import type { FrameObservation } from '../domain/observation';
import { mapBoxToPreview } from '../domain/previewMapping';
import { timings } from './motion';
import { colors, getTranslucentColor } from './theme';

const ARM_LENGTH = 20;
const STROKE_PADDING = 3;
const CORNER_SIZE = ARM_LENGTH + 2 * STROKE_PADDING;
const CORNER_PATH = 'M3 23V13A10 10 0 0 1 13 3h10';
/** A detection box is tight; the brackets leave room around it. */
const BOX_SCALE = 1.3;
/** Keeps a gap between the corners around a distant face. */
const MIN_SIDE_LENGTH = 58;

interface DetectionBracketsProps {
  store: Omit<StoreApi<FrameObservation | null>, 'setState'>;
  previewSize: Size;
  contentRotation: Rotation;
  /** The faces and hands whose brackets are amber. */
  highlightedTrackIds: readonly (number | null)[];
}

function getTracks(observation: FrameObservation | null): { trackId: number; box: Box }[] {
  return observation ? [...observation.faces, ...observation.hands] : [];
}

function expandBox(box: Box): Box {
  const width = Math.max(box.width * BOX_SCALE, MIN_SIDE_LENGTH);
  const height = Math.max(box.height * BOX_SCALE, MIN_SIDE_LENGTH);
  return {
    x: box.x - (width - box.width) / 2,
    y: box.y - (height - box.height) / 2,
    width,
    height,
  };
}

function Corners({ isHighlighted }: { isHighlighted: boolean }): ReactElement[] {
  const stroke = isHighlighted ? colors.accent : getTranslucentColor('white', 0.8);
  const strokeWidth = isHighlighted ? 3 : 2;
  const outline = getTranslucentColor('black', 0.25);
  return [styles.topLeft, styles.topRight, styles.bottomRight, styles.bottomLeft].map(
    (cornerStyle, index) => (
      <View key={index} style={[styles.absolute, cornerStyle]}>
        <Svg width={CORNER_SIZE} height={CORNER_SIZE} fill="none" strokeLinecap="round">
          <Path d={CORNER_PATH} stroke={outline} strokeWidth={strokeWidth + 2} />
          <Path d={CORNER_PATH} stroke={stroke} strokeWidth={strokeWidth} />
        </Svg>
      </View>
    ),
  );
}

/** Follows one track through a shared value, so its movement causes no render. */
function TrackBrackets(props: DetectionBracketsProps & { trackId: number }): ReactElement {
  const { store, contentRotation, highlightedTrackIds, trackId } = props;
  const { width, height } = props.previewSize;
  const position = useSharedValue({ x: 0, y: 0, width: 0, height: 0 });
  const opacity = useSharedValue(0);

  useEffect(() => {
    function findBox(observation: FrameObservation | null): Box | null {
      const track = getTracks(observation).find((candidate) => candidate.trackId === trackId);
      if (!observation || !track) return null;
      const previewSize = { width, height };
      return expandBox(
        mapBoxToPreview(track.box, observation.frameSize, previewSize, contentRotation),
      );
    }

    const initialBox = findBox(store.getState());
    if (initialBox) position.set(initialBox);
    opacity.set(withTiming(1, timings.fade));
    return store.subscribe((observation) => {
      const box = findBox(observation);
      if (box) position.set(withTiming({ ...box }, timings.tracking));
    });
  }, [store, trackId, width, height, contentRotation, position, opacity]);

  const animatedStyle = useAnimatedStyle(() => {
    const box = position.get();
    return {
      left: box.x,
      top: box.y,
      width: box.width,
      height: box.height,
      opacity: opacity.get(),
    };
  });

  return (
    <Animated.View testID="brackets" style={[styles.absolute, animatedStyle]}>
      <Corners isHighlighted={highlightedTrackIds.includes(trackId)} />
    </Animated.View>
  );
}

export function DetectionBrackets(props: DetectionBracketsProps): ReactElement {
  const trackIds = useStore(
    props.store,
    useShallow((observation) =>
      getTracks(observation)
        .map((track) => track.trackId)
        .sort((first, second) => first - second),
    ),
  );
  return (
    <View aria-hidden style={styles.container}>
      {trackIds.map((trackId) => (
        <TrackBrackets key={trackId} trackId={trackId} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  absolute: { position: 'absolute' },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
});
