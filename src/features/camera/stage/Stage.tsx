import Eye from 'lucide-react-native/icons/eye';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Box } from '../../../domain/geometry';
import { getVideoStopGestures } from '../../../domain/triggerBindings';
import { Fade } from '../../../ui/Fade';
import { Toast, useToast } from '../../../ui/Toast';
import {
  getBoxStyle,
  LEADING_ALIGNMENTS,
  ROW_GAP,
  ROW_HEIGHT,
  type CameraLayout,
} from '../cameraLayout';
import { HintCard } from '../guidance/HintCard';
import { SceneHint } from '../guidance/SceneHint';
import { Banner } from '../notices/Banner';
import { NOTICE_TOASTS } from '../notices/noticeToasts';
import { useBanner } from '../notices/useBanner';
import type { ViewfinderState } from '../ViewfinderState';
import { CountdownDigit } from './CountdownDigit';
import { HoldRing } from './HoldRing';
import { RecordingTimer } from './RecordingTimer';

/** Aligns a large element in `box`, and keeps it upright under rotation lock. */
function getElementStyle(layout: CameraLayout, box: Box, isCentered = false): ViewStyle {
  const { controlEdge, contentRotation } = layout;
  const isAboveShutter = controlEdge === 'bottom' && contentRotation === 0 && !isCentered;
  return {
    ...getBoxStyle(box),
    alignItems: LEADING_ALIGNMENTS[controlEdge],
    justifyContent: isAboveShutter ? 'flex-end' : 'center',
    transform: [{ rotate: `${contentRotation}deg` }],
  };
}

/** The space between the chips and the controls: one large element, a banner and a toast. */
export function Stage(state: ViewfinderState): ReactElement {
  const { actor, view, detection, layout, hold, hint, hasModeRow } = state;
  const banner = useBanner(state);
  const [toast, showToast] = useToast();

  useEffect(() => {
    const subscription = actor.on('noticeRaised', ({ notice }) =>
      showToast({ ...NOTICE_TOASTS[notice] }),
    );
    return () => subscription.unsubscribe();
  }, [actor, showToast]);

  const { stage, preview, isScreenLightOn } = layout;
  const aboveModeRow = { ...stage, height: stage.height - ROW_HEIGHT - ROW_GAP };
  const insidePreview = layout.screen.isLandscape
    ? { ...preview, x: preview.x + 24, width: preview.width - 48 }
    : { ...stage, y: preview.y + ROW_GAP, height: preview.height - 2 * ROW_GAP };
  const elementBox = isScreenLightOn ? insidePreview : stage;
  const elementStyle = getElementStyle(layout, elementBox);
  const hintBox = hasModeRow && !isScreenLightOn ? aboveModeRow : elementBox;

  const isWaiting = view.phase === 'armed' && !hold;
  const visibleToast = isWaiting ? toast : null;
  // A short screen has room for a banner or a hint, but not for both.
  const hasRoomForHint = isWaiting && !toast && !(banner && layout.screen.isCompact);
  const visibleHint = hasRoomForHint ? hint : null;
  const isHintCentered = visibleHint?.type === 'noSubject' && !banner;
  const [stopGesture = null] = getVideoStopGestures(view.bindings);

  return (
    <>
      <Fade style={getElementStyle(layout, hintBox, true)}>
        {visibleHint && isHintCentered && <SceneHint hint={visibleHint} />}
      </Fade>
      <Fade style={getElementStyle(layout, hintBox)}>
        {visibleHint && !isHintCentered && <SceneHint hint={visibleHint} />}
      </Fade>
      <Fade style={elementStyle}>
        {hold && <HoldRing gesture={hold.gesture} readings={detection.readings} />}
      </Fade>
      <Fade style={getElementStyle(layout, elementBox, isScreenLightOn)}>
        {view.phase === 'countdown' && (
          <CountdownDigit remainingSec={view.remainingSec} layout={layout} />
        )}
      </Fade>
      <Fade style={elementStyle}>
        {view.phase === 'waitingForEyes' && <HintCard glyph={Eye} title="Eyes open" />}
      </Fade>
      <Fade style={elementStyle}>
        {view.phase === 'changingPose' && (
          <HintCard glyph={PersonStanding} title="New pose" isHorizontal />
        )}
      </Fade>
      <Fade style={elementStyle}>
        {view.phase === 'recording' && !hold && (
          <RecordingTimer elapsedSec={view.elapsedSec} stopGesture={stopGesture} />
        )}
      </Fade>
      <View style={[getBoxStyle(aboveModeRow), styles.notices]}>
        <Fade style={styles.notice}>{banner && <Banner {...banner} />}</Fade>
        <Toast content={visibleToast} isLarge style={[styles.notice, styles.toast]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { pointerEvents: 'box-none' },
  notice: { width: '100%', maxWidth: 400 },
  toast: { position: 'absolute', bottom: 0 },
});
