'worklet';

import { clamp } from './math';

/** The confidence threshold of sensitivity 3. */
export const LIMIT_SCORE = 0.71;

/** A measurement scores `LIMIT_SCORE` at `limit` and 1 at `ideal`, which can be on either side. */
export interface ScoreScale {
  limit: number;
  ideal: number;
}

/** Maps `value` linearly to a score from 0 to 1. NaN, from a degenerate input, scores 0. */
export function computeScore(value: number, scale: ScoreScale): number {
  if (Number.isNaN(value)) return 0;
  const progress = (value - scale.limit) / (scale.ideal - scale.limit);
  return clamp(LIMIT_SCORE + (1 - LIMIT_SCORE) * progress, 0, 1);
}
