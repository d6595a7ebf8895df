import type { Gesture } from './gestures';

export const MIN_SENSITIVITY = 1;
export const MAX_SENSITIVITY = 5;

/** Returns 0.55 at sensitivity 1 and 0.87 at sensitivity 5. */
export function getConfidenceThreshold(sensitivity: number): number {
  // Integer percentages avoid a floating-point error in the sum.
  return (55 + 8 * (sensitivity - 1)) / 100;
}

/** A clap of 20 dB, or a head movement of 10°, scores the threshold of this sensitivity. */
const MOVEMENT_LIMIT_SENSITIVITY = 3;

/** A movement below its limit never fires, even at a relaxed sensitivity. */
export function getGestureThreshold(gesture: Gesture, sensitivity: number): number {
  const isMovement = gesture === 'clap' || gesture === 'nod' || gesture === 'headShake';
  return getConfidenceThreshold(
    isMovement ? Math.max(sensitivity, MOVEMENT_LIMIT_SENSITIVITY) : sensitivity,
  );
}

export function getHoldDurationMs(sensitivity: number): number {
  return 150 * sensitivity;
}
