'worklet';

import type { Box, Point3D } from '../../domain/geometry';
import {
  computeDirection,
  computeDistance3D,
  computeUnitNormal,
  computeVector,
  convertToDegrees,
  getElement,
} from '../math';
import { chooseFaceFilters } from './brightness';
import { measureEyeAspectRatios, type EyePair } from './eyeLandmarks';
import { getTensor, type FrameAnalysis } from './frameAnalysis';
import {
  computeBounds,
  computeNormalizedBox,
  expandToSquare,
  projectToFrame,
  readLandmark,
  type Region,
} from './region';

/** The face model was trained on crops of this many times the face's size. */
export const FACE_REGION_SCALE = 1.5;
const INPUT_SIZE = 192;

const FOREHEAD = 10;
const CHIN = 152;
const IMAGE_LEFT_CHEEK = 234;
const IMAGE_RIGHT_CHEEK = 454;
const IMAGE_LEFT_EYE_CORNER = 33;
const IMAGE_RIGHT_EYE_CORNER = 263;
/** Every third landmark of the face oval, and the nose tip, which bounds a face in profile. */
const OUTLINE_LANDMARKS = [10, 332, 389, 454, 288, 379, 152, 150, 58, 234, 162, 103, 1];

export interface FaceMeasurement {
  /** Where to crop the next frame. */
  region: Region;
  box: Box;
  presenceLogit: number;
  /** Cheek to cheek in three dimensions, so it does not change as the head turns. */
  widthPixels: number;
  pitchDegrees: number;
  yawDegrees: number;
  eyeAspectRatios: EyePair;
}

/** Returns null when `region` shows no face. */
export function measureFace(analysis: FrameAnalysis, region: Region): FaceMeasurement | null {
  const { image, models, frameSize, brightness } = analysis;
  const pixels = image.crop(region, INPUT_SIZE, chooseFaceFilters(image, region, brightness));
  const outputs = models.faceLandmarks.runSync([pixels.buffer]);
  const presenceLogit = getElement(getTensor(outputs, 1), 0);
  if (presenceLogit < 0) return null;

  const mesh = getTensor(outputs, 0);
  const getPoint = (index: number): Point3D =>
    projectToFrame(readLandmark(mesh, index), region, INPUT_SIZE);
  const outline = OUTLINE_LANDMARKS.map(getPoint);
  const rollRadians = computeDirection(
    getPoint(IMAGE_LEFT_EYE_CORNER),
    getPoint(IMAGE_RIGHT_EYE_CORNER),
  );
  const leftCheek = getPoint(IMAGE_LEFT_CHEEK);
  const rightCheek = getPoint(IMAGE_RIGHT_CHEEK);
  const normal = computeUnitNormal(
    computeVector(leftCheek, rightCheek),
    computeVector(getPoint(FOREHEAD), getPoint(CHIN)),
  );

  return {
    region: expandToSquare(computeBounds(outline, rollRadians), FACE_REGION_SCALE),
    box: computeNormalizedBox(outline, frameSize),
    presenceLogit,
    widthPixels: computeDistance3D(leftCheek, rightCheek),
    pitchDegrees: convertToDegrees(Math.atan2(normal.y, Math.hypot(normal.x, normal.z))),
    yawDegrees: convertToDegrees(Math.atan2(-normal.x, normal.z)),
    eyeAspectRatios: measureEyeAspectRatios(models.eyeLandmarks, mesh, getElement(outputs, 2)),
  };
}
