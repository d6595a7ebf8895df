import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Shot } from '../../../domain/shot';
import { useServices } from '../../../services/ServicesContext';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { createTiming } from '../../../ui/motion';
import {
  colors,
  getTranslucentColor,
  maxFontScales,
  radii,
  type ColorName,
} from '../../../ui/theme';
import { COOLDOWN_MS } from '../capture/captureSetup';
import { getThumbnailSource } from '../../../state/shots/shotSources';

const BAR_WIDTH = 240;

function CooldownBar({ color }: { color: ColorName }): ReactElement {
  const width = useSharedValue(BAR_WIDTH);
  const fillStyle = useAnimatedStyle(() => ({ width: width.get() }));
  useEffect(() => width.set(withTiming(0, createTiming(COOLDOWN_MS, Easing.linear))), [width]);

  return (
    <View style={[styles.bar, { backgroundColor: getTranslucentColor(color, 0.14) }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

interface ReviewSummaryProps {
  shots: Shot[];
  shotIndex: number;
  isOnLight: boolean;
}

export function ReviewSummary({ shots, shotIndex, isOnLight }: ReviewSummaryProps): ReactElement {
  const { fileStorage } = useServices();
  const color = isOnLight ? 'textInverse' : 'textPrimary';
  const isBurst = shots.length > 1;

  return (
    <View style={styles.summary}>
      {isBurst && (
        <View style={styles.filmstrip}>
          {shots.map((shot, index) => (
            <Image
              key={shot.id}
              source={getThumbnailSource(shot, fileStorage)}
              cachePolicy="memory"
              style={[
                styles.thumbnail,
                index === shotIndex
                  ? { borderWidth: 2, borderColor: colors[color] }
                  : styles.dimmed,
              ]}
            />
          ))}
        </View>
      )}
      <View style={styles.title}>
        <View style={[styles.checkmark, { backgroundColor: colors[color] }]}>
          <Icon
            glyph={Check}
            size={34}
            strokeWidth={3}
            color={isOnLight ? 'textPrimary' : 'textInverse'}
          />
        </View>
        <AppText variant="display" color={color} maxFontSizeMultiplier={maxFontScales.fixed}>
          {isBurst ? `${shots.length} saved` : 'Saved'}
        </AppText>
      </View>
      <CooldownBar color={color} />
      <AppText
        variant="label"
        weight="regular"
        color={isOnLight ? 'textInverseMuted' : 'textSecondary'}
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        Ready again in a moment
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
  filmstrip: { flexDirection: 'row', gap: 8, maxWidth: '92%', marginBottom: 12 },
  thumbnail: { flexShrink: 1, width: 60, height: 80, borderRadius: radii.thumbnail },
  dimmed: { opacity: 0.55 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: 12 },
  checkmark: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  bar: { width: BAR_WIDTH, height: 8, borderRadius: radii.full },
});
