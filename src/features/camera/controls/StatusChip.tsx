import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { formatTimer } from '../../../domain/format';
import { Icon } from '../../../ui/Icon';
import { colors, radii, type ColorName } from '../../../ui/theme';
import { useTickPulse } from '../stage/useTickPulse';
import type { ViewfinderState } from '../ViewfinderState';
import { Chip, ChipText } from './Chip';

interface Status {
  label: string;
  marker: 'ring' | 'dot' | 'timer';
  color: ColorName;
  fill?: ColorName;
}

const TRIGGERED = { marker: 'timer', color: 'textInverse', fill: 'accent' } as const;

function getStatus({ view, hold, isSubjectInFrame }: ViewfinderState): Status {
  const { photoCount } = view.request;
  switch (view.phase) {
    case 'idle':
      return { label: 'Starting', marker: 'ring', color: 'textPrimary' };
    case 'armed':
      if (hold) return { label: 'Detecting', marker: 'dot', color: 'accent' };
      return { label: 'Armed', marker: isSubjectInFrame ? 'dot' : 'ring', color: 'textPrimary' };
    case 'countdown':
      return { ...TRIGGERED, label: `Countdown ${view.remainingSec}` };
    case 'waitingForEyes':
    case 'takingPhoto':
    case 'changingPose':
      if (photoCount === 1) return { ...TRIGGERED, label: 'Hold still' };
      return { ...TRIGGERED, label: `Shot ${view.takenPhotoCount + 1} of ${photoCount}` };
    case 'recording': {
      const label = `Recording ${formatTimer(view.elapsedSec)}`;
      return { label, marker: 'dot', color: 'white', fill: 'destructiveFill' };
    }
    case 'saving':
    case 'cooldown':
      return { label: 'Saving', marker: 'ring', color: 'textPrimary' };
  }
}

export function StatusChip(state: ViewfinderState): ReactElement {
  const { label, marker, color, fill } = getStatus(state);
  const pulse = useTickPulse(state.view.phase === 'recording' ? state.view.elapsedSec : null);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - pulse.get() }));
  const dotColors = {
    borderColor: colors[color],
    backgroundColor: marker === 'dot' ? colors[color] : 'transparent',
  };

  return (
    <Chip fill={fill} style={styles.chip}>
      {marker === 'timer' ? (
        <Icon glyph={Timer} size={20} color={color} />
      ) : (
        <Animated.View style={[styles.dot, dotColors, pulseStyle]} />
      )}
      <ChipText color={color}>{label}</ChipText>
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { gap: 8, paddingHorizontal: 16 },
  dot: { width: 10, height: 10, borderWidth: 2, borderRadius: radii.full },
});
