'worklet';

import type { Point3D } from '../../domain/geometry';
import { HAND_LANDMARK_COUNT, MIDDLE_FINGER, WRIST } from '../handPose/landmarkIndices';
import { computeDirection, getElement } from '../math';
import { getHandBlurSigma } from './brightness';
import { getTensor, type FrameAnalysis } from './frameAnalysis';
import { computeBounds, expandToSquare, projectToFrame, readLandmark, type Region } from './region';

const INPUT_SIZE = 224;
const MIN_PRESENCE = 0.5;

/** Derives the next crop from the palm and the first joints, which move less than fingertips. */
const TRACKING_REGION = {
  landmarks: [0, 1, 2, 3, 5, 6, 9, 10, 13, 14, 17, 18],
  scale: 2.1,
  shift: 0.1,
};

export interface HandMeasurement {
  /** Where to crop the next frame. */
  region: Region;
  landmarks: Point3D[];
  rightHandProbability: number;
}

/** Returns null when `region` shows no hand. The fingers must point to the top of `region`. */
export function measureHand(analysis: FrameAnalysis, region: Region): HandMeasurement | null {
  const input = analysis.image.crop(region, INPUT_SIZE, {
    blurSigma: getHandBlurSigma(analysis.brightness),
  }).buffer;
  const outputs = analysis.models.handLandmarks.runSync([input]);
  if (getElement(getTensor(outputs, 1), 0) < MIN_PRESENCE) return null;

  const tensor = getTensor(outputs, 0);
  const landmarks = Array.from({ length: HAND_LANDMARK_COUNT }, (_, index) =>
    projectToFrame(readLandmark(tensor, index), region, INPUT_SIZE),
  );
  const direction = computeDirection(
    getElement(landmarks, WRIST),
    getElement(landmarks, MIDDLE_FINGER.knuckle),
  );
  const bounds = computeBounds(
    TRACKING_REGION.landmarks.map((index) => getElement(landmarks, index)),
    direction + Math.PI / 2,
  );
  return {
    region: expandToSquare(bounds, TRACKING_REGION.scale, TRACKING_REGION.shift),
    landmarks,
    rightHandProbability: getElement(getTensor(outputs, 2), 0),
  };
}
