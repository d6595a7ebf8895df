import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Size } from '../../domain/geometry';
import type { Gesture } from '../../domain/gestures';
import { useServices } from '../../services/ServicesContext';
import type { CameraSession } from '../../state/triggers/useCameraSession';
import { useHold } from '../../state/triggers/useHold';
import { useRotation } from '../../state/triggers/useRotation';
import { SUBJECT_IN_FRAME, useSceneCondition } from '../../state/triggers/useSceneCondition';
import type { TriggerDetection } from '../../state/triggers/useTriggerDetection';
import { AppText } from '../../ui/AppText';
import { DetectionBrackets } from '../../ui/DetectionBrackets';
import { EdgeGlow } from '../../ui/EdgeGlow';
import { Fade } from '../../ui/Fade';
import { Icon } from '../../ui/Icon';
import { Overlay } from '../../ui/Overlay';
import { colors, maxFontScales, radii, type ColorName } from '../../ui/theme';
import { TRIGGER_GLYPHS } from '../../ui/triggerGlyphs';
import { TRIGGER_PROMPTS } from '../../ui/triggerLabels';

function PillContent(props: { gesture: Gesture; text: string; color: ColorName }): ReactElement {
  return (
    <>
      <Icon glyph={TRIGGER_GLYPHS[props.gesture]} size={38} color={props.color} />
      <AppText variant="largeTitle" color={props.color} maxFontSizeMultiplier={maxFontScales.fixed}>
        {props.text}
      </AppText>
    </>
  );
}

interface PracticePreviewProps {
  session: CameraSession;
  detection: TriggerDetection;
  enabledGestures: Gesture[];
  recognizedGesture: Gesture | null;
  promptGesture: Gesture | null;
}

export function PracticePreview({
  session,
  detection,
  enabledGestures,
  recognizedGesture,
  promptGesture,
}: PracticePreviewProps): ReactElement {
  const { CameraPreview } = useServices().camera;
  const { contentRotation } = useRotation(false);
  const [previewSize, setPreviewSize] = useState<Size>({ width: 0, height: 0 });
  const hold = useHold(detection.readings, enabledGestures);
  const activeGesture = recognizedGesture ?? hold?.gesture;
  const activeTrackId = useStore(
    detection.readings,
    (readings) => (activeGesture && readings[activeGesture]?.trackId) ?? null,
  );
  const restingGlow = useSceneCondition(detection.observation, SUBJECT_IN_FRAME)
    ? 'armed'
    : 'noSubject';

  return (
    <View style={styles.preview} onLayout={({ nativeEvent }) => setPreviewSize(nativeEvent.layout)}>
      {session.isPreviewMounted && (
        <CameraPreview
          key={session.previewKey}
          outputKind={null}
          isAudioEnabled={false}
          isOutputMirrored={false}
          isBusy={false}
          onStatusChange={session.setStatus}
          {...detection.previewProps}
        />
      )}
      <DetectionBrackets
        store={detection.observation}
        previewSize={previewSize}
        contentRotation={contentRotation}
        highlightedTrackIds={[activeTrackId]}
      />
      <EdgeGlow state={activeGesture ? 'detecting' : restingGlow} radius={radii.sheet} />
      <Fade style={styles.pillRow}>
        {promptGesture && !recognizedGesture && (
          <Overlay style={styles.pill}>
            <PillContent
              gesture={promptGesture}
              text={TRIGGER_PROMPTS[promptGesture]}
              color="textPrimary"
            />
          </Overlay>
        )}
      </Fade>
      <Fade style={styles.pillRow}>
        {recognizedGesture && (
          <View style={[styles.pill, styles.recognizedPill]}>
            <PillContent gesture={recognizedGesture} text="Got it" color="textInverse" />
          </View>
        )}
      </Fade>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  pillRow: { position: 'absolute', left: 0, right: 0, bottom: 20, alignItems: 'center' },
  pill: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 20,
    borderRadius: radii.full,
  },
  recognizedPill: { backgroundColor: colors.accent },
});
