import Check from 'lucide-react-native/icons/check';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Gesture } from '../../domain/gestures';
import type { TriggerEngine } from '../../state/triggers/createTriggerEngine';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { timings } from '../../ui/motion';
import { colors, margins, maxFontScales, radii, type ColorName } from '../../ui/theme';
import { TRIGGER_GLYPHS } from '../../ui/triggerGlyphs';
import { TRIGGER_LABELS } from '../../ui/triggerLabels';
import { useScreenLayout } from '../../ui/useScreenLayout';

/** A number that changed on every frame would be unreadable. */
const READOUT_INTERVAL_MS = 300;

function MeterLabel({ gesture, color }: { gesture: Gesture; color: ColorName }): ReactElement {
  const { isLargeText } = useScreenLayout();
  return (
    <View style={[styles.label, isLargeText && styles.fullWidth]}>
      <Icon glyph={TRIGGER_GLYPHS[gesture]} size={22} color={color} />
      <AppText variant="label" color={color} style={styles.text}>
        {TRIGGER_LABELS[gesture]}
      </AppText>
    </View>
  );
}

export function InactiveMeter({
  gesture,
  reason,
}: {
  gesture: Gesture;
  reason: string;
}): ReactElement {
  return (
    <View accessible style={styles.row}>
      <MeterLabel gesture={gesture} color="textSecondary" />
      <AppText variant="footnote" color="textSecondary" style={styles.text}>
        {reason}
      </AppText>
    </View>
  );
}

interface ConfidenceMeterProps {
  gesture: Gesture;
  readings: TriggerEngine['readings'];
  threshold: number;
}

export function ConfidenceMeter({
  gesture,
  readings,
  threshold,
}: ConfidenceMeterProps): ReactElement {
  const confidence = useSharedValue(0);
  const [readout, setReadout] = useState(0);

  useEffect(() => {
    let peakConfidence = 0;
    const unsubscribe = readings.subscribe((latestReadings) => {
      const latestConfidence = latestReadings[gesture]?.confidence ?? 0;
      peakConfidence = Math.max(peakConfidence, latestConfidence);
      confidence.set(withTiming(latestConfidence, timings.tracking));
    });
    const timer = setInterval(() => {
      setReadout(peakConfidence);
      peakConfidence = 0;
    }, READOUT_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [readings, gesture, confidence]);

  const fillStyle = useAnimatedStyle(() => ({ width: `${100 * confidence.get()}%` }));
  const hasReachedThreshold = readout >= threshold;
  const percentage = Math.round(100 * readout);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={TRIGGER_LABELS[gesture]}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.row}
    >
      <MeterLabel gesture={gesture} color={hasReachedThreshold ? 'accent' : 'textPrimary'} />
      <View style={styles.track}>
        <Animated.View style={[styles.fill, hasReachedThreshold && styles.accentFill, fillStyle]} />
        <View
          testID="threshold-marker"
          style={[styles.marker, { left: `${Math.round(100 * threshold)}%` }]}
        />
      </View>
      <View style={styles.readout}>
        {hasReachedThreshold ? (
          <Icon glyph={Check} size={22} strokeWidth={2.5} color="accent" />
        ) : (
          <AppText variant="footnote" isTabular maxFontSizeMultiplier={maxFontScales.compact}>
            {percentage}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: margins.list,
    paddingVertical: 6.5,
  },
  label: { width: 134, flexDirection: 'row', alignItems: 'center', gap: 12 },
  fullWidth: { width: '100%' },
  text: { flex: 1, minWidth: 100 },
  track: {
    flex: 1,
    minWidth: 100,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: { minWidth: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.textSecondary },
  accentFill: { backgroundColor: colors.accent },
  marker: {
    position: 'absolute',
    top: -5,
    width: 6,
    height: 18,
    marginLeft: -3,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
  readout: { width: 34, alignItems: 'flex-end' },
});
