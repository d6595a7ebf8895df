'worklet';

import { computeScore } from '../score';
import { measureHandGeometry, type HandShape } from './handGeometry';

// `HandGeometry` gives the units.
const OPEN_PALM = {
  /** Relaxed fingers curve a little. */
  fingerExtension: { limit: 1.17, ideal: 1.27 },
  /** A hand that hangs, or rests on a hip or a shoulder, points down or sideways. */
  fingerTiltDegrees: { limit: 50, ideal: 25 },
  /** Within 60°. A hand on a chest, a cheek or a shoulder shows its back or its edge. */
  palmFacing: { limit: 0.5, ideal: 0.85 },
  /** Counting to four folds the thumb over the palm. */
  thumbSpread: { limit: 0, ideal: 0.15 },
  /** In an OK sign, the thumb touches the index finger. */
  pinchGap: { limit: 0.55, ideal: 0.7 },
};

const THUMBS_UP = {
  /** High, because a fist seen from behind hides its fingertips, which the model then guesses. */
  fingerExtension: { limit: 1.18, ideal: 1 },
  thumbTiltDegrees: { limit: 50, ideal: 30 },
  /** A thumb that rests on a fist or holds an object stays level with the fingers. */
  thumbHeight: { limit: 0.33, ideal: 0.5 },
  /** The fist is on its side, with the index finger on top. */
  knuckleTiltDegrees: { limit: 55, ideal: 35 },
};

/** Returns the confidence, from 0 to 1, that `hand` is raised and open toward the camera. */
export function scoreOpenPalm(hand: HandShape): number {
  const geometry = measureHandGeometry(hand);
  return Math.min(
    computeScore(Math.min(...geometry.fingerExtensions), OPEN_PALM.fingerExtension),
    computeScore(geometry.fingerTiltDegrees, OPEN_PALM.fingerTiltDegrees),
    computeScore(geometry.palmFacing, OPEN_PALM.palmFacing),
    computeScore(geometry.thumbSpread, OPEN_PALM.thumbSpread),
    computeScore(geometry.pinchGap, OPEN_PALM.pinchGap),
  );
}

/** Returns the confidence, from 0 to 1, that `hand` is a fist with its thumb raised. */
export function scoreThumbsUp(hand: HandShape): number {
  const geometry = measureHandGeometry(hand);
  return Math.min(
    computeScore(Math.max(...geometry.fingerExtensions), THUMBS_UP.fingerExtension),
    computeScore(geometry.thumbTiltDegrees, THUMBS_UP.thumbTiltDegrees),
    computeScore(geometry.thumbHeight, THUMBS_UP.thumbHeight),
    computeScore(geometry.knuckleTiltDegrees, THUMBS_UP.knuckleTiltDegrees),
  );
}
