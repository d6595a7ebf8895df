import type { DetectionEvent, GestureReading } from '../../domain/detection';
import { hasClosedEyes, type FaceObservation } from '../../domain/observation';
import { getConfidenceThreshold, getHoldDurationMs } from '../../domain/sensitivity';
import { extendHold, type Hold } from '../hold';
import { selectReading } from '../results';
import type { FrameDetector } from './frameClock';
import { createTrackStates } from './trackStates';

/** A longer closure is rest or sleep. */
const MAX_CLOSURE_MS = 3000;
/** Above the closed limit, so that noise during a closure does not count as reopening. */
const EYE_OPEN_PROBABILITY = 0.5;
/** Beyond this angle the nose hides the far eye. */
const MAX_YAW_DEGREES = 35;
/** Seen from further above, the upper lids cover open eyes. */
const MIN_PITCH_DEGREES = -25;

interface BlinkState {
  /** When both eyes were last open. Null until then, so a closure of unknown start never fires. */
  openAtMs: number | null;
  hold: Hold | null;
}

function isFacingCamera(face: FaceObservation): boolean {
  return Math.abs(face.yawDegrees) <= MAX_YAW_DEGREES && face.pitchDegrees >= MIN_PITCH_DEGREES;
}

/** Fires when both eyes of one face reopen after staying closed for the hold time. */
export function createBlinkDetector(): FrameDetector {
  const states = createTrackStates<BlinkState>(() => ({ openAtMs: null, hold: null }));

  return (observation, time, sensitivity) => {
    const events: DetectionEvent[] = [];
    const readings: GestureReading[] = [];
    states.startFrame(time);

    for (const face of observation.faces) {
      const { trackId, eyeOpenProbabilities } = face;
      if (eyeOpenProbabilities === null) continue;

      const state = states.getState(trackId);
      const confidence = isFacingCamera(face) ? 1 - Math.max(...eyeOpenProbabilities) : 0;
      const isClosed = hasClosedEyes(face) && confidence >= getConfidenceThreshold(sensitivity);
      const completedHold =
        state.hold && state.hold.durationMs >= getHoldDurationMs(sensitivity) ? state.hold : null;

      if (!isFacingCamera(face)) {
        state.openAtMs = null;
        state.hold = null;
      } else if (Math.min(...eyeOpenProbabilities) >= EYE_OPEN_PROBABILITY) {
        if (completedHold) {
          const at = observation.timestampMs;
          events.push({ gesture: 'blink', confidence: completedHold.confidence, at });
        }
        state.openAtMs = time.streamMs;
        state.hold = null;
      } else if (state.openAtMs === null || time.streamMs - state.openAtMs > MAX_CLOSURE_MS) {
        state.hold = null;
      } else if (isClosed) {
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
