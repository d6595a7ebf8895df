import type { DetectionEvent, GestureReading } from '../../domain/detection';
import { getGestureThreshold } from '../../domain/sensitivity';
import { computeMean } from '../math';
import { computeMovementScore } from '../movementScore';
import { selectReading } from '../results';
import type { FrameDetector } from './frameClock';
import { measureReversalAmplitude, REVERSAL_WINDOW_MS, type AngleSample } from './reversals';
import { createTrackStates } from './trackStates';

const AMPLITUDE_DEGREES = { limit: 10, ideal: 20 };
/** The measured angles of a still head vary by less. */
const JITTER_DEGREES = 2;
/** The pose of a face in profile jumps by more than the amplitude limit. */
const MAX_MEAN_ANGLE_DEGREES = 35;
/** A gesture's first swing is half of its range. The wind-up to a single turn or dip is less. */
const MIN_SWING_FRACTION = 1 / 3;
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
  const rangeDegrees = computeRange(samples.map((sample) => sample.degrees));
  // A head that moves further on the other axis is making the other gesture, or looking around.
  const crossAxisRangeDegrees = computeRange(samples.map((sample) => sample.crossAxisDegrees));
  if (rangeDegrees <= Math.max(crossAxisRangeDegrees, JITTER_DEGREES)) return 0;
  if (Math.abs(computeMean(samples.map((sample) => sample.degrees))) > MAX_MEAN_ANGLE_DEGREES)
    return 0;

  const amplitudeDegrees = measureReversalAmplitude(samples);
  if (amplitudeDegrees < MIN_SWING_FRACTION * rangeDegrees) return 0;
  return computeMovementScore(amplitudeDegrees, AMPLITUDE_DEGREES);
}

/** Fires once when one face's pitch (nod) or yaw (head shake) reverses twice. */
export function createHeadGestureDetector(gesture: 'nod' | 'headShake'): FrameDetector {
  const states = createTrackStates<HeadState>(() => ({ samples: [], hasFired: false }));

  return (observation, time, sensitivity) => {
    const events: DetectionEvent[] = [];
    const readings: GestureReading[] = [];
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
      } else if (confidence >= getGestureThreshold(gesture, sensitivity)) {
        events.push({ gesture, confidence, at: observation.timestampMs });
        state.hasFired = true;
      }
      readings.push({ gesture, confidence, heldMs: null, trackId });
    }
    return { events, readings: [selectReading(gesture, readings)] };
  };
}
