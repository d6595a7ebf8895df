import Eye from 'lucide-react-native/icons/eye';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVideoStopGestures } from '../../../domain/triggerBindings';
import { Fade } from '../../../ui/Fade';
import { Toast, useToast } from '../../../ui/Toast';
import { getBoxStyle, LEADING_ALIGNMENTS } from '../cameraLayout';
import { HintCard } from '../guidance/HintCard';
import { SceneHint } from '../guidance/SceneHint';
import { Banner } from '../notices/Banner';
import { NOTICE_TOASTS } from '../notices/noticeToasts';
import { useBanner } from '../notices/useBanner';
import type { ViewfinderState } from '../ViewfinderState';
import { CountdownDigit } from './CountdownDigit';
import { HoldRing } from './HoldRing';
import { RecordingTimer } from './RecordingTimer';
import { getBoxAboveModeRow, getElementStyle } from './stageLayout';

/** The space between the chips and the controls: one large element, a banner and a toast. */
export function Stage(state: ViewfinderState): ReactElement {
  const { actor, view, detection, layout, hold, hint, hasModeRow } = state;
  const banner = useBanner(state);
  const [toast, showToast] = useToast();

  useEffect(() => {
    // The copy restarts the toast's timer when the same notice repeats.
    const subscription = actor.on('noticeRaised', ({ notice }) =>
      showToast({ ...NOTICE_TOASTS[notice] }),
    );
    return () => subscription.unsubscribe();
  }, [actor, showToast]);

  // A short screen has no room for both a banner and a large element. The banner gives way when the
  // user is too far away to read it.
  const { isCompact, isLandscape } = layout.screen;
  const isUserAway = hold !== null || hint?.type === 'noSubject' || hint?.type === 'tooFar';
  const visibleBanner = isCompact && isUserAway ? null : banner;
  const isWaiting = view.phase === 'armed' && !hold;
  const visibleHint = isWaiting && !toast && !(isCompact && visibleBanner) ? hint : null;
  const isHintCentered = visibleHint?.type === 'noSubject' && !visibleBanner;
  const hasTimer = view.phase === 'recording' && !hold && !(isLandscape && visibleBanner);

  const [stopGesture = null] = getVideoStopGestures(view.bindings);
  const elementStyle = getElementStyle(layout);
  const alignItems = LEADING_ALIGNMENTS[layout.controlEdge];

  return (
    <>
      <Fade style={getElementStyle(layout, { hasModeRow, isCentered: true })}>
        {visibleHint && isHintCentered && <SceneHint hint={visibleHint} />}
      </Fade>
      <Fade style={getElementStyle(layout, { hasModeRow })}>
        {visibleHint && !isHintCentered && <SceneHint hint={visibleHint} />}
      </Fade>
      <Fade style={elementStyle}>
        {hold && <HoldRing gesture={hold.gesture} readings={detection.readings} />}
      </Fade>
      <Fade
        style={getElementStyle(layout, { isCentered: layout.isScreenLightOn, sizesItself: true })}
      >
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
        {hasTimer && <RecordingTimer elapsedSec={view.elapsedSec} stopGesture={stopGesture} />}
      </Fade>
      <View style={[getBoxStyle(getBoxAboveModeRow(layout)), styles.notices, { alignItems }]}>
        <Fade style={styles.notice}>{visibleBanner && <Banner {...visibleBanner} />}</Fade>
        <Toast content={isWaiting ? toast : null} isLarge style={[styles.notice, styles.toast]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { pointerEvents: 'box-none' },
  notice: { width: '100%', maxWidth: 400 },
  toast: { position: 'absolute', bottom: 0 },
});
