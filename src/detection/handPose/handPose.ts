'worklet';

import type { HandObservation } from '../../domain/observation';
import { computeDistance3D, convertToDegrees, getElement } from '../math';
import { computeScore } from '../score';

type HandShape = Pick<HandObservation, 'landmarks' | 'rightHandProbability'>;

const WRIST = 0;
const THUMB_KNUCKLE = 2;
const THUMB_TIP = 4;
const MIDDLE_FINGER_TIP = 12;
const FINGER_KNUCKLES = [5, 9, 13, 17];
const TIP_OFFSET = 3;

const EXTENDED_REACH = { limit: 1.5, ideal: 1.7 };
const CURLED_REACH = { limit: 1.3, ideal: 1.1 };
const TILT_DEGREES = { limit: 45, ideal: 25 };

function measureReaches({ landmarks }: HandShape): number[] {
  const wrist = getElement(landmarks, WRIST);
  return FINGER_KNUCKLES.map(
    (knuckle) =>
      computeDistance3D(wrist, getElement(landmarks, knuckle + TIP_OFFSET)) /
      computeDistance3D(wrist, getElement(landmarks, knuckle)),
  );
}

function measureTilt({ landmarks }: HandShape, fromIndex: number, toIndex: number): number {
  const from = getElement(landmarks, fromIndex);
  const to = getElement(landmarks, toIndex);
  return Math.abs(convertToDegrees(Math.atan2(to.x - from.x, from.y - to.y)));
}

export function scoreOpenPalm(hand: HandShape): number {
  return Math.min(
    computeScore(Math.min(...measureReaches(hand)), EXTENDED_REACH),
    computeScore(measureTilt(hand, WRIST, MIDDLE_FINGER_TIP), TILT_DEGREES),
  );
}

export function scoreThumbsUp(hand: HandShape): number {
  return Math.min(
    computeScore(Math.max(...measureReaches(hand)), CURLED_REACH),
    computeScore(measureTilt(hand, THUMB_KNUCKLE, THUMB_TIP), TILT_DEGREES),
  );
}
