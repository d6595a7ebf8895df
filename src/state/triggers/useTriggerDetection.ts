import { useEffect, useEffectEvent, useState } from 'react';
import type { DetectionConfig, DetectionEvent, PcmBuffer } from '../../domain/detection';
import { isHandGesture, isSoundGesture } from '../../domain/gestures';
import type { CameraPreviewProps } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import { usePermission } from '../permissions/usePermission';
import { useStores } from '../StoresContext';
import { createTriggerEngine, type TriggerEngine } from './createTriggerEngine';
import { startMicrophoneWatchdog } from './startMicrophoneWatchdog';

export type DetectionIssue = 'visionFailed' | 'microphoneDenied' | 'microphoneFailed';

interface TriggerDetectionOptions {
  /** Whether the camera is running. The microphone streams only meanwhile. */
  isActive: boolean;
  config: DetectionConfig;
  onDetection: (event: DetectionEvent) => void;
}

export interface TriggerDetection extends Pick<TriggerEngine, 'observation' | 'readings'> {
  issues: Record<DetectionIssue, boolean>;
  previewProps: Pick<
    CameraPreviewProps,
    'isHandDetectionEnabled' | 'onObservation' | 'onDetectionError'
  >;
}

/** Feeds camera frames and microphone buffers to the detectors of the enabled gestures. */
export function useTriggerDetection({
  isActive,
  config,
  onDetection,
}: TriggerDetectionOptions): TriggerDetection {
  const services = useServices();
  const { feedback } = useStores();
  const [engine] = useState(() => createTriggerEngine(feedback.isPlaybackAudible));
  const [hasVisionFailed, setHasVisionFailed] = useState(false);
  const [hasMicrophoneFailed, setHasMicrophoneFailed] = useState(false);

  const hasSoundGesture = config.enabledGestures.some(isSoundGesture);
  const hasMicrophonePermission = usePermission('microphone').status === 'granted';
  const isListening = isActive && hasSoundGesture && hasMicrophonePermission;

  const handleBuffer = useEffectEvent((buffer: PcmBuffer) =>
    engine.processAudio(buffer, config).forEach(onDetection),
  );

  useEffect(() => {
    if (!isListening) return;
    const stopWatchdog = startMicrophoneWatchdog(services, {
      onBuffer: (buffer) => handleBuffer(buffer),
      onStall: engine.resetSoundDetector,
      onFailureChange: setHasMicrophoneFailed,
    });
    return () => {
      stopWatchdog();
      engine.resetSoundDetector();
      setHasMicrophoneFailed(false);
    };
  }, [isListening, services, engine]);

  useEffect(() => (isActive ? engine.clearResults : undefined), [isActive, engine]);

  return {
    observation: engine.observation,
    readings: engine.readings,
    issues: {
      visionFailed: hasVisionFailed,
      microphoneDenied: hasSoundGesture && !hasMicrophonePermission,
      microphoneFailed: hasMicrophoneFailed,
    },
    previewProps: {
      isHandDetectionEnabled: config.enabledGestures.some(isHandGesture),
      onObservation(observation) {
        if (!isActive) return;
        if (hasVisionFailed) setHasVisionFailed(false);
        engine.processObservation(observation, config).forEach(onDetection);
      },
      onDetectionError(message) {
        services.system.logError('analyzeFrame', message);
        engine.clearResults();
        setHasVisionFailed(true);
      },
    },
  };
}
