import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { hasClosedEyes, type FrameObservation } from '../../domain/observation';
import { useStoredSettings } from '../../state/settings/useSettings';
import { DetectionBrackets } from '../../ui/DetectionBrackets';
import { EdgeGlow, type GlowState } from '../../ui/EdgeGlow';
import { Fade } from '../../ui/Fade';
import { getTranslucentColor } from '../../ui/theme';
import { getPreviewStyle } from './cameraLayout';
import { Scrims } from './Scrims';
import { useTickPulse } from './stage/useTickPulse';
import type { ViewfinderState } from './ViewfinderState';

function getGlowState({ view, hold, isSubjectInFrame }: ViewfinderState): GlowState | null {
  if (view.phase === 'armed') {
    if (hold) return 'detecting';
    return isSubjectInFrame ? 'armed' : 'noSubject';
  }
  if (view.phase === 'recording') return 'recording';
  if (view.phase === 'idle' || view.phase === 'saving' || view.phase === 'cooldown') return null;
  return 'countdown';
}

function getBlinkingTrackIds(observation: FrameObservation | null): number[] {
  return observation?.faces.filter(hasClosedEyes).map((face) => face.trackId) ?? [];
}

function Grid(): ReactElement {
  return (
    <View testID="grid" style={StyleSheet.absoluteFill}>
      <View style={[styles.gridLines, styles.gridColumns]} />
      <View style={[styles.gridLines, styles.gridRows]} />
    </View>
  );
}

export function PreviewOverlays(state: ViewfinderState): ReactElement {
  const { view, detection, layout, hold } = state;
  const { gridOn } = useStoredSettings();
  const isWaitingForEyes = view.phase === 'waitingForEyes';
  const blinkingTrackIds = useStore(
    detection.observation,
    useShallow((observation) => (isWaitingForEyes ? getBlinkingTrackIds(observation) : [])),
  );
  const pulse = useTickPulse(view.phase === 'countdown' ? view.remainingSec : null);
  const glowStyle = useAnimatedStyle(() => ({ opacity: 1 - 0.45 * pulse.get() }));

  return (
    <View aria-hidden style={[getPreviewStyle(layout), styles.overlays]}>
      <Fade style={StyleSheet.absoluteFill}>{gridOn && <Grid />}</Fade>
      <Fade style={StyleSheet.absoluteFill}>
        {(view.phase === 'armed' || isWaitingForEyes) && (
          <DetectionBrackets
            store={detection.observation}
            previewSize={layout.preview}
            contentRotation={layout.contentRotation}
            highlightedTrackIds={hold ? [hold.trackId] : blinkingTrackIds}
          />
        )}
      </Fade>
      <Scrims view={view} layout={layout} />
      <Animated.View style={[StyleSheet.absoluteFill, glowStyle]}>
        <EdgeGlow state={getGlowState(state)} radius={layout.previewRadius} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlays: { pointerEvents: 'none' },
  gridLines: { ...StyleSheet.absoluteFill, borderColor: getTranslucentColor('white', 0.4) },
  gridColumns: { left: '33.33%', right: '33.33%', borderLeftWidth: 1, borderRightWidth: 1 },
  gridRows: { top: '33.33%', bottom: '33.33%', borderTopWidth: 1, borderBottomWidth: 1 },
});
