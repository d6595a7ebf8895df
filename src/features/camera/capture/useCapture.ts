import { shallowEqual, useActorRef, useSelector } from '@xstate/react';
import { useEffect } from 'react';
import { hasClosedEyes } from '../../../domain/observation';
import { getEnabledGestures } from '../../../domain/triggerBindings';
import { useServices } from '../../../services/ServicesContext';
import { useEffectiveSettings, useIsPremium } from '../../../state/settings/useSettings';
import { useStores } from '../../../state/StoresContext';
import { useCameraSession, type CameraSession } from '../../../state/triggers/useCameraSession';
import {
  useTriggerDetection,
  type TriggerDetection,
} from '../../../state/triggers/useTriggerDetection';
import { captureMachine, type CaptureActor } from './captureMachine';
import { selectCaptureView, type CaptureView } from './captureView';
import { playSignalFeedback } from './playSignalFeedback';

export interface Capture {
  actor: CaptureActor;
  view: CaptureView;
  session: CameraSession;
  detection: TriggerDetection;
}

/** Runs the capture machine, and sends it the state of the camera, detectors and settings. */
export function useCapture(): Capture {
  const { camera, fileStorage, lifecycle, system } = useServices();
  const { feedback, shots } = useStores();
  const settings = useEffectiveSettings();
  const isPremium = useIsPremium();

  const actor = useActorRef(captureMachine, {
    input: { dependencies: { camera, fileStorage, shots, system }, settings, isPremium },
  });
  const view = useSelector(actor, selectCaptureView, shallowEqual);
  const session = useCameraSession(view.isWritingFile);
  const detection = useTriggerDetection({
    isActive: session.isRunning,
    config: {
      enabledGestures: getEnabledGestures(view.bindings),
      sensitivity: settings.sensitivity,
    },
    onDetection: ({ gesture }) => actor.send({ type: 'gestureDetected', gesture }),
  });

  useEffect(() => {
    const subscription = actor.on('*', (signal) => playSignalFeedback(signal, feedback));
    return () => subscription.unsubscribe();
  }, [actor, feedback]);

  useEffect(() => {
    actor.send({ type: 'settingsChanged', settings, isPremium });
  }, [actor, settings, isPremium]);

  useEffect(() => {
    actor.send({ type: 'cameraChanged', isCameraRunning: session.isRunning });
    return session.isRunning ? feedback.stopSpeech : undefined;
  }, [actor, feedback, session.isRunning]);

  useEffect(
    () =>
      lifecycle.subscribe((state) => {
        if (state !== 'active') actor.send({ type: 'appDeactivated' });
      }),
    [actor, lifecycle],
  );

  useEffect(
    () =>
      detection.observation.subscribe((observation) => {
        const isAnyoneBlinking = observation?.faces.some(hasClosedEyes) ?? false;
        if (isAnyoneBlinking !== actor.getSnapshot().context.hasClosedEyes) {
          actor.send({ type: 'eyesChanged', hasClosedEyes: isAnyoneBlinking });
        }
      }),
    [actor, detection.observation],
  );

  return { actor, view, session, detection };
}
