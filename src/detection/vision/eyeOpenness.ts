'worklet';

import { EYE_CLOSED_PROBABILITY } from '../../domain/observation';
import { clamp, computeQuantile } from '../math';

/** 6 s at 15 frames a second, which is twice the longest blink. */
const HISTORY_LENGTH = 90;
/** Removes one-frame errors. It delays closing and reopening alike, so durations are kept. */
const MEDIAN_FILTER_LENGTH = 3;
/** Above the blinks and smiles in the history, and below its moments of surprise. */
const BASELINE_QUANTILE = 0.8;
/** The aspect ratios of open eyes, from narrow to wide. */
const BASELINE_RANGE = { minimum: 0.2, maximum: 0.38 };

// Fractions of the baseline.
/** A closed eye measures up to this when it is distant and blurred. A squint measures more. */
const CLOSED_FRACTION = 0.39;
const OPEN_FRACTION = 0.9;

/** Adds `aspectRatio` to one eye's `history`, and returns the probability that the eye is open. */
export function updateEyeOpenness(history: number[], aspectRatio: number): number {
  history.push(aspectRatio);
  if (history.length > HISTORY_LENGTH) history.shift();

  const { minimum, maximum } = BASELINE_RANGE;
  const baseline = clamp(computeQuantile(history, BASELINE_QUANTILE), minimum, maximum);
  const recentAspectRatio = computeQuantile(history.slice(-MEDIAN_FILTER_LENGTH), 0.5);
  const progress =
    (recentAspectRatio / baseline - CLOSED_FRACTION) / (OPEN_FRACTION - CLOSED_FRACTION);
  return clamp(EYE_CLOSED_PROBABILITY + (1 - EYE_CLOSED_PROBABILITY) * progress, 0, 1);
}
