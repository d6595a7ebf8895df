import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useAppearance } from '../../../ui/AppearanceContext';
import { Icon } from '../../../ui/Icon';
import { timings } from '../../../ui/motion';
import { PressableScale } from '../../../ui/PressableScale';
import { colors, getTranslucentColor, radii } from '../../../ui/theme';
import { SHUTTER_SIZE } from '../cameraLayout';
import type { CaptureView } from '../capture/captureView';

const LABELS = {
  photo: 'Take photo',
  video: 'Start recording',
  stop: 'Stop recording',
  cancel: 'Cancel',
};

function getShutterAction(view: CaptureView): keyof typeof LABELS {
  switch (view.phase) {
    case 'recording':
      return 'stop';
    case 'countdown':
    case 'waitingForEyes':
    case 'changingPose':
      return 'cancel';
    case 'takingPhoto':
      return view.request.trigger === 'manual' ? 'photo' : 'cancel';
    default:
      return view.outputKind;
  }
}

interface ShutterButtonProps {
  view: CaptureView;
  isOnLight: boolean;
  onPress: () => void;
}

export function ShutterButton({ view, isOnLight, onPress }: ShutterButtonProps): ReactElement {
  const action = getShutterAction(view);
  const timing = useAppearance().isReduceMotionEnabled ? timings.instant : timings.fade;
  const discSize = action === 'stop' ? 28 : 62;
  const discRadius = action === 'stop' ? 8 : 31;
  const discStyle = useAnimatedStyle(() => ({
    width: withTiming(discSize, timing),
    height: withTiming(discSize, timing),
    borderRadius: withTiming(discRadius, timing),
  }));

  const ringColor = isOnLight ? colors.textInverse : colors.white;
  const darkFill = isOnLight ? colors.textInverse : getTranslucentColor('background', 0.74);
  const backgroundColor = action === 'stop' || action === 'cancel' ? darkFill : 'transparent';
  const discColor = action === 'photo' ? ringColor : colors.recording;

  return (
    <PressableScale
      aria-label={LABELS[action]}
      disabled={view.phase === 'idle' || view.phase === 'saving'}
      onPress={onPress}
      style={[styles.ring, { borderColor: ringColor, backgroundColor }]}
    >
      {action === 'cancel' ? (
        <Icon glyph={X} size={32} />
      ) : (
        <Animated.View style={[{ backgroundColor: discColor }, discStyle]} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.full,
  },
});
