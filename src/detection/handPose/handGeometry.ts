'worklet';

import type { Point3D } from '../../domain/geometry';
import type { HandObservation } from '../../domain/observation';
import {
  computeDistance3D,
  computeMean,
  computeProjection,
  computeUnitNormal,
  computeVector,
  convertToDegrees,
  getElement,
} from '../math';
import {
  FINGERS,
  INDEX_FINGER,
  LITTLE_FINGER,
  MIDDLE_FINGER,
  THUMB,
  WRIST,
} from './landmarkIndices';

export type HandShape = Pick<HandObservation, 'landmarks' | 'rightHandProbability'>;

/** Lengths are in palm lengths (wrist to knuckles), and tilts are from straight up. */
export interface HandGeometry {
  /** Per finger, wrist to tip over wrist to middle joint: 1.3 when straight and 0.8 in a fist. */
  fingerExtensions: number[];
  fingerTiltDegrees: number;
  /** 1 with the palm toward the camera, 0 edge-on and -1 with the back toward it. */
  palmFacing: number;
  /** Of the line from the little finger's knuckle to the index finger's. */
  knuckleTiltDegrees: number;
  thumbTiltDegrees: number;
  /** Of the thumb's tip over the highest point of the fingers. */
  thumbHeight: number;
  /** Of the thumb's tip beyond the edge of the palm. Negative when it is folded over the palm. */
  thumbSpread: number;
  /** From the thumb's tip to the index finger's. */
  pinchGap: number;
}

function computeTiltDegrees(from: Point3D, to: Point3D): number {
  return Math.abs(convertToDegrees(Math.atan2(to.x - from.x, from.y - to.y)));
}

export function measureHandGeometry({ landmarks, rightHandProbability }: HandShape): HandGeometry {
  const getPoint = (index: number): Point3D => getElement(landmarks, index);
  const getDistance = (from: number, to: number): number =>
    computeDistance3D(getPoint(from), getPoint(to));
  const palmLength = computeMean(FINGERS.map(({ knuckle }) => getDistance(WRIST, knuckle)));
  const normal = computeUnitNormal(
    computeVector(getPoint(WRIST), getPoint(INDEX_FINGER.knuckle)),
    computeVector(getPoint(WRIST), getPoint(LITTLE_FINGER.knuckle)),
  );
  const fingerTop = Math.min(...landmarks.slice(INDEX_FINGER.knuckle).map(({ y }) => y));
  const knuckleLine = computeVector(
    getPoint(LITTLE_FINGER.knuckle),
    getPoint(INDEX_FINGER.knuckle),
  );
  const thumbOffset = computeVector(getPoint(INDEX_FINGER.knuckle), getPoint(THUMB.tip));

  return {
    fingerExtensions: FINGERS.map(
      ({ joint, tip }) => getDistance(WRIST, tip) / getDistance(WRIST, joint),
    ),
    fingerTiltDegrees: computeTiltDegrees(getPoint(WRIST), getPoint(MIDDLE_FINGER.tip)),
    palmFacing: rightHandProbability > 0.5 ? -normal.z : normal.z,
    knuckleTiltDegrees: computeTiltDegrees(
      getPoint(LITTLE_FINGER.knuckle),
      getPoint(INDEX_FINGER.knuckle),
    ),
    thumbTiltDegrees: computeTiltDegrees(getPoint(THUMB.knuckle), getPoint(THUMB.tip)),
    thumbHeight: (fingerTop - getPoint(THUMB.tip).y) / palmLength,
    thumbSpread: computeProjection(thumbOffset, knuckleLine) / palmLength,
    pinchGap: getDistance(THUMB.tip, INDEX_FINGER.tip) / palmLength,
  };
}
