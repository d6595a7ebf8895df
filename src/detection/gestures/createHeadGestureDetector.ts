import type { DetectionEvent, GestureReading } from '../../domain/detection';
import { getConfidenceThreshold } from '../../domain/sensitivity';
import { selectReading } from '../results';
import { computeScore, LIMIT_SCORE } from '../score';
import type { FrameDetector } from './frameClock';
import { measureReversalAmplitude, REVERSAL_WINDOW_MS, type AngleSample } from './reversals';
import { createTrackStates } from './trackStates';

const AMPLITUDE_DEGREES = { limit: 10, ideal: 20 };
/** The reversal window, plus the swings into the first reversal and out of the second. */
const HISTORY_MS = REVERSAL_WINDOW_MS + 400;
/** A head that stays within the amplitude limit for this long has ended its gesture. */
const RELEASE_DURATION_MS = 700;

interface PoseSample extends AngleSample {
  /** Yaw for a nod, and pitch for a head shake. */
  crossAxisDegrees: number;
}

interface HeadState {
  samples: PoseSample[];
  hasFired: boolean;
}

function computeRange(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

function scoreMovement(samples: PoseSample[]): number {
  // A head that moves further on the other axis is making the other gesture, or looking around.
  const crossAxisRange = computeRange(samples.map((sample) => sample.crossAxisDegrees));
  if (crossAxisRange >= computeRange(samples.map((sample) => sample.degrees))) return 0;

  const amplitudeDegrees = measureReversalAmplitude(samples);
  return amplitudeDegrees < AMPLITUDE_DEGREES.limit
    ? (LIMIT_SCORE * amplitudeDegrees) / AMPLITUDE_DEGREES.limit
    : computeScore(amplitudeDegrees, AMPLITUDE_DEGREES);
}

/** Fires once when one face's pitch (nod) or yaw (head shake) reverses twice. */
export function createHeadGestureDetector(gesture: 'nod' | 'headShake'): FrameDetector {
  const states = createTrackStates<HeadState>(() => ({ samples: [], hasFired: false }));

  return (observation, time, sensitivity) => {
    const events: DetectionEvent[] = [];
    const readings: GestureReading[] = [];
    const threshold = Math.max(getConfidenceThreshold(sensitivity), LIMIT_SCORE);
    states.startFrame(time);

    for (const { trackId, pitchDegrees, yawDegrees } of observation.faces) {
      const state = states.getState(trackId);
      const historyMs = state.hasFired ? RELEASE_DURATION_MS : HISTORY_MS;
      state.samples = state.samples.filter(({ timeMs }) => time.streamMs - timeMs <= historyMs);
      state.samples.push({
        timeMs: time.streamMs,
        degrees: gesture === 'nod' ? pitchDegrees : yawDegrees,
        crossAxisDegrees: gesture === 'nod' ? yawDegrees : pitchDegrees,
      });

      const confidence = scoreMovement(state.samples);
      if (state.hasFired) {
        const rangeDegrees = computeRange(state.samples.map((sample) => sample.degrees));
        state.hasFired = rangeDegrees >= AMPLITUDE_DEGREES.limit;
      } else if (confidence >= threshold) {
        events.push({ gesture, confidence, at: observation.timestampMs });
        state.hasFired = true;
      }
      readings.push({ gesture, confidence, heldMs: null, trackId });
    }
    return { events, readings: [selectReading(gesture, readings)] };
  };
}
