'worklet';

import { EYE_CLOSED_PROBABILITY } from '../../domain/observation';
import { clamp, computeQuantile } from '../math';

const HISTORY_LENGTH = 90;
const OPEN_ASPECT_RATIO = { minimum: 0.2, maximum: 0.36 };
const CLOSED_FRACTION = 0.5;
const OPEN_FRACTION = 0.85;

/** Adds `aspectRatio` to one eye's `history` and returns the probability that the eye is open. */
export function updateEyeOpenness(history: number[], aspectRatio: number): number {
  history.push(aspectRatio);
  if (history.length > HISTORY_LENGTH) history.shift();
  const baseline = clamp(
    computeQuantile(history, 0.75),
    OPEN_ASPECT_RATIO.minimum,
    OPEN_ASPECT_RATIO.maximum,
  );
  const progress = (aspectRatio / baseline - CLOSED_FRACTION) / (OPEN_FRACTION - CLOSED_FRACTION);
  return clamp(EYE_CLOSED_PROBABILITY + (1 - EYE_CLOSED_PROBABILITY) * progress, 0, 1);
}
