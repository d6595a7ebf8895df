import type { DetectorResult, GestureReading } from '../domain/detection';
import type { Gesture } from '../domain/gestures';

/** Returns the reading that is closest to firing: the longest hold, then the highest confidence. */
export function selectReading(gesture: Gesture, readings: GestureReading[]): GestureReading {
  const [closestReading] = [...readings].sort(
    (first, second) =>
      (second.heldMs ?? -1) - (first.heldMs ?? -1) || second.confidence - first.confidence,
  );
  return closestReading ?? { gesture, confidence: 0, heldMs: null, trackId: null };
}

/** Merges `results` and omits the gestures that are not in `enabledGestures`. */
export function mergeResults(
  results: DetectorResult[],
  enabledGestures: readonly Gesture[],
): DetectorResult {
  const isEnabled = ({ gesture }: { gesture: Gesture }): boolean =>
    enabledGestures.includes(gesture);
  return {
    events: results.flatMap(({ events }) => events).filter(isEnabled),
    readings: results.flatMap(({ readings }) => readings).filter(isEnabled),
  };
}
