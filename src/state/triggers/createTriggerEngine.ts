import { createStore } from 'zustand/vanilla';
import { createGestureDetector } from '../../detection/gestures/createGestureDetector';
import { createSoundDetector } from '../../detection/sound/createSoundDetector';
import type {
  DetectionConfig,
  DetectionEvent,
  DetectorResult,
  GestureReading,
  PcmBuffer,
} from '../../domain/detection';
import type { Gesture } from '../../domain/gestures';
import type { FrameObservation } from '../../domain/observation';
import type { ReadonlyStore } from '../../services/ReadonlyStore';

export type GestureReadings = Partial<Record<Gesture, GestureReading>>;

/** Runs the detectors. Its stores change on every frame, so components select coarse values. */
export interface TriggerEngine {
  /** The latest frame. Null while no frames arrive. */
  observation: ReadonlyStore<FrameObservation | null>;
  readings: ReadonlyStore<GestureReadings>;
  processObservation: (observation: FrameObservation, config: DetectionConfig) => DetectionEvent[];
  processAudio: (buffer: PcmBuffer, config: DetectionConfig) => DetectionEvent[];
  /** Discards the sound baseline, which does not apply to a restarted stream. */
  resetSoundDetector: () => void;
  /** Empties both stores. */
  clearResults: () => void;
}

export function createTriggerEngine(isPlaybackAudible: () => boolean): TriggerEngine {
  const observation = createStore<FrameObservation | null>(() => null);
  const readings = createStore<GestureReadings>(() => ({}));
  const gestureDetector = createGestureDetector();
  let soundDetector = createSoundDetector();
  const latestReadings: Record<'camera' | 'microphone', GestureReading[]> = {
    camera: [],
    microphone: [],
  };

  function publishReadings(
    source: keyof typeof latestReadings,
    sourceReadings: DetectorResult['readings'],
  ): void {
    latestReadings[source] = sourceReadings;
    const entries = [...latestReadings.camera, ...latestReadings.microphone].map(
      (reading) => [reading.gesture, reading] as const,
    );
    readings.setState(Object.fromEntries(entries), true);
  }

  return {
    observation,
    readings,
    processObservation(nextObservation, config) {
      const result = gestureDetector.process(nextObservation, config);
      observation.setState(nextObservation, true);
      publishReadings('camera', result.readings);
      return result.events;
    },
    processAudio(buffer, config) {
      if (isPlaybackAudible()) {
        soundDetector.skip(buffer);
        publishReadings('microphone', []);
        return [];
      }
      const result = soundDetector.process(buffer, config);
      publishReadings('microphone', result.readings);
      return result.events;
    },
    resetSoundDetector() {
      soundDetector = createSoundDetector();
      publishReadings('microphone', []);
    },
    clearResults() {
      observation.setState(null, true);
      publishReadings('camera', []);
      publishReadings('microphone', []);
    },
  };
}
