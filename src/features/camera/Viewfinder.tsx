import { useMemo, type ReactElement } from 'react';
import { useStoredSettings } from '../../state/settings/useSettings';
import { useBlinkHoldCue, useHold } from '../../state/triggers/useHold';
import { SUBJECT_IN_FRAME, useSceneCondition } from '../../state/triggers/useSceneCondition';
import { AppearanceContext, useAppearance } from '../../ui/AppearanceContext';
import type { CameraLayout } from './cameraLayout';
import { getActionableGestures } from './capture/captureView';
import type { Capture } from './capture/useCapture';
import { CameraControls } from './controls/CameraControls';
import { ChipRow } from './controls/ChipRow';
import { useHint } from './guidance/useHint';
import { useSpokenGuidance } from './guidance/useSpokenGuidance';
import { PreviewOverlays } from './PreviewOverlays';
import { CaptureFlash } from './stage/CaptureFlash';
import { ShotReview } from './stage/ShotReview';
import { Stage } from './stage/Stage';
import type { ViewfinderState } from './ViewfinderState';

interface ViewfinderProps {
  capture: Capture;
  layout: CameraLayout;
}

/** Everything that is drawn over the camera feed, from back to front. */
export function Viewfinder({ capture, layout }: ViewfinderProps): ReactElement {
  const { view, detection } = capture;
  const { sensitivity } = useStoredSettings();
  const gestures = getActionableGestures(view);
  const hold = useHold(detection.readings, gestures);
  const hint = useHint(capture);
  const isSubjectInFrame = useSceneCondition(detection.observation, SUBJECT_IN_FRAME);
  const hasModeRow = !view.isBusy && !hold && hint?.type !== 'tooFar';
  const state: ViewfinderState = { ...capture, layout, hold, hint, isSubjectInFrame, hasModeRow };

  useBlinkHoldCue(detection.readings, gestures, sensitivity);
  useSpokenGuidance(state);

  // Translucent controls would look gray on the screen light.
  const systemAppearance = useAppearance();
  const { isScreenLightOn } = layout;
  const appearance = useMemo(
    () =>
      isScreenLightOn
        ? { ...systemAppearance, isReduceTransparencyEnabled: true }
        : systemAppearance,
    [systemAppearance, isScreenLightOn],
  );

  return (
    <AppearanceContext value={appearance}>
      <PreviewOverlays {...state} />
      <Stage {...state} />
      <ChipRow {...state} />
      <CameraControls {...state} />
      {view.phase === 'cooldown' && <ShotReview shots={view.savedShots} layout={layout} />}
      <CaptureFlash actor={capture.actor} />
    </AppearanceContext>
  );
}
