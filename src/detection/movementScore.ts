import { computeScore, LIMIT_SCORE, type ScoreScale } from './score';

/** Scores the strength of a clap, nod or head shake. No strength scores 0. */
export function computeMovementScore(strength: number, scale: ScoreScale): number {
  if (strength < scale.limit) return (LIMIT_SCORE * Math.max(strength, 0)) / scale.limit;
  return computeScore(strength, scale);
}
