/** Both reversals of a nod or head shake occur within this time. */
export const REVERSAL_WINDOW_MS = 1200;
/** A head cannot swing faster. Landmarks can, when something passes in front of the face. */
const MIN_SWING_MS = 100;

export interface AngleSample {
  timeMs: number;
  degrees: number;
}

/** Returns the smallest of the three swings of the best rise, fall and rise that ends `samples`. */
function measureRiseFallRise(samples: AngleSample[]): number {
  const finalDegrees = samples.at(-1)?.degrees ?? 0;
  let startDegrees = Infinity;
  let amplitudeDegrees = 0;

  samples.forEach((peak, peakIndex) => {
    startDegrees = Math.min(startDegrees, peak.degrees);
    const riseDegrees = peak.degrees - startDegrees;
    if (riseDegrees <= amplitudeDegrees) return;

    for (const trough of samples.slice(peakIndex + 1)) {
      if (trough.timeMs - peak.timeMs > REVERSAL_WINDOW_MS) break;
      if (trough.timeMs - peak.timeMs < MIN_SWING_MS) continue;
      const swingDegrees = Math.min(peak.degrees, finalDegrees) - trough.degrees;
      amplitudeDegrees = Math.max(amplitudeDegrees, Math.min(riseDegrees, swingDegrees));
    }
  });
  return amplitudeDegrees;
}

/**
 * Returns the largest amplitude, in degrees, at which `samples` ends with two reversals. A reversal
 * has a swing of that amplitude on each side, so two reversals take three swings.
 */
export function measureReversalAmplitude(samples: AngleSample[]): number {
  const invertedSamples = samples.map(({ timeMs, degrees }) => ({ timeMs, degrees: -degrees }));
  return Math.max(measureRiseFallRise(samples), measureRiseFallRise(invertedSamples));
}
