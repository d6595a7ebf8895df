import type { DetectionEvent, GestureReading } from '../../domain/detection';
import { hasClosedEyes, type FaceObservation } from '../../domain/observation';
import { getConfidenceThreshold, getHoldDurationMs } from '../../domain/sensitivity';
import { extendHold, type Hold } from '../hold';
import { computeQuantile } from '../math';
import { selectReading } from '../results';
import type { FrameDetector } from './frameClock';
import { createTrackStates } from './trackStates';

/** A longer closure is rest or sleep. */
const MAX_CLOSURE_MS = 3000;
/** Above the noise of closed eyes, and below eyes that reopen into a laugh. */
const EYE_OPEN_PROBABILITY = 0.4;
/** Beyond this angle the nose hides the far eye. */
const MAX_YAW_DEGREES = 35;
/** Seen from further above, the upper lids cover open eyes. */
const MIN_PITCH_DEGREES = -25;
/** A downward look lowers the lids as a blink does, but the head follows it. */
const MAX_PITCH_DROP_DEGREES = 8;
/** About 2 s of frames. */
const PITCH_HISTORY_LENGTH = 30;

interface BlinkState {
  /** When both eyes were last open. A closure whose start was not seen never fires. */
  openAtMs: number;
  /** The head's pitch in the latest frames with open eyes. */
  openPitchesDegrees: number[];
  hold: Hold | null;
}

function computeBothClosedProbability([firstOpen, secondOpen]: [number, number]): number {
  return (1 - firstOpen) * (1 - secondOpen);
}

function isFacingCamera(face: FaceObservation): boolean {
  return Math.abs(face.yawDegrees) <= MAX_YAW_DEGREES && face.pitchDegrees >= MIN_PITCH_DEGREES;
}

function canBeBlink(state: BlinkState, face: FaceObservation, timeMs: number): boolean {
  return (
    timeMs - state.openAtMs <= MAX_CLOSURE_MS &&
    isFacingCamera(face) &&
    computeQuantile(state.openPitchesDegrees, 0.5) - face.pitchDegrees <= MAX_PITCH_DROP_DEGREES
  );
}

/** Fires when both eyes of one face reopen after staying closed for the hold time. */
export function createBlinkDetector(): FrameDetector {
  const states = createTrackStates<BlinkState>(() => ({
    openAtMs: -Infinity,
    openPitchesDegrees: [],
    hold: null,
  }));

  return (observation, time, sensitivity) => {
    const events: DetectionEvent[] = [];
    const readings: GestureReading[] = [];
    states.startFrame(time);

    for (const face of observation.faces) {
      const { trackId, eyeOpenProbabilities } = face;
      if (eyeOpenProbabilities === null) continue;

      const state = states.getState(trackId);
      const confidence = isFacingCamera(face)
        ? computeBothClosedProbability(eyeOpenProbabilities)
        : 0;
      const completedHold =
        state.hold && state.hold.durationMs >= getHoldDurationMs(sensitivity) ? state.hold : null;

      if (Math.min(...eyeOpenProbabilities) >= EYE_OPEN_PROBABILITY) {
        if (completedHold) {
          const at = observation.timestampMs;
          events.push({ gesture: 'blink', confidence: completedHold.confidence, at });
        }
        state.openAtMs = time.streamMs;
        state.openPitchesDegrees.push(face.pitchDegrees);
        if (state.openPitchesDegrees.length > PITCH_HISTORY_LENGTH)
          state.openPitchesDegrees.shift();
        state.hold = null;
      } else if (!canBeBlink(state, face, time.streamMs)) {
        state.openAtMs = -Infinity;
        state.hold = null;
      } else if (hasClosedEyes(face) && confidence >= getConfidenceThreshold(sensitivity)) {
        state.hold = extendHold(state.hold, time.streamMs, confidence);
      } else {
        // Reopening eyes pass through half-open, which must not cancel a completed hold.
        state.hold = completedHold;
      }

      const heldMs = state.hold?.durationMs ?? null;
      readings.push({ gesture: 'blink', confidence, heldMs, trackId });
    }
    return { events, readings: [selectReading('blink', readings)] };
  };
}
