export const MIN_SENSITIVITY = 1;
export const MAX_SENSITIVITY = 5;

/** Returns 0.55 at sensitivity 1 and 0.87 at sensitivity 5. */
export function getConfidenceThreshold(sensitivity: number): number {
  // Integer percentages avoid a floating-point error in the sum.
  return (55 + 8 * (sensitivity - 1)) / 100;
}

export function getHoldDurationMs(sensitivity: number): number {
  return 150 * sensitivity;
}
