/** Both reversals of a nod or head shake occur within this time. */
export const REVERSAL_WINDOW_MS = 1200;
/** Beyond a vigorous head shake. Landmarks exceed it when something passes in front of the face. */
const MAX_DEGREES_PER_SECOND_SQUARED = 6000;

export interface AngleSample {
  timeMs: number;
  degrees: number;
}

function computeDegreesPerSecond(from: AngleSample, to: AngleSample): number {
  return (1000 * (to.degrees - from.degrees)) / (to.timeMs - from.timeMs);
}

function removeSpikes(samples: AngleSample[]): AngleSample[] {
  return samples.filter((sample, index) => {
    const previous = samples[index - 1];
    const next = samples[index + 1];
    if (!previous || !next) return true;
    const speedChange =
      computeDegreesPerSecond(sample, next) - computeDegreesPerSecond(previous, sample);
    const intervalSec = (next.timeMs - previous.timeMs) / 2 / 1000;
    return Math.abs(speedChange) / intervalSec <= MAX_DEGREES_PER_SECOND_SQUARED;
  });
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
export function measureReversalAmplitude(rawSamples: AngleSample[]): number {
  const samples = removeSpikes(rawSamples);
  const invertedSamples = samples.map(({ timeMs, degrees }) => ({ timeMs, degrees: -degrees }));
  return Math.max(measureRiseFallRise(samples), measureRiseFallRise(invertedSamples));
}
