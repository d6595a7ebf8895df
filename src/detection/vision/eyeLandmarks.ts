'worklet';

import { computeDirection, computeDistance, computeMean, getElement, type Point } from '../math';
import { computeSamplingInputs } from './featureSampling';
import { getTensor } from './frameAnalysis';
import type { VisionModel } from './models';
import { computeBounds, readLandmark, type Region } from './region';

/** The face mesh landmarks around each eye, in the order of the eye model's outputs. */
const IMAGE_LEFT_EYE_LANDMARKS = [
  33, 7, 163, 144, 145, 153, 154, 155, 133, 246, 161, 160, 159, 158, 157, 173, 130, 25, 110, 24, 23,
  22, 26, 112, 243, 247, 30, 29, 27, 28, 56, 190, 226, 31, 228, 229, 230, 231, 232, 233, 244, 113,
  225, 224, 223, 222, 221, 189, 35, 124, 46, 53, 52, 65, 143, 111, 117, 118, 119, 120, 121, 128,
  245, 156, 70, 63, 105, 66, 107, 55, 193,
];
const IMAGE_RIGHT_EYE_LANDMARKS = [
  263, 249, 390, 373, 374, 380, 381, 382, 362, 466, 388, 387, 386, 385, 384, 398, 359, 255, 339,
  254, 253, 252, 256, 341, 463, 467, 260, 259, 257, 258, 286, 414, 446, 261, 448, 449, 450, 451,
  452, 453, 464, 342, 445, 444, 443, 442, 441, 413, 265, 353, 276, 283, 282, 295, 372, 340, 346,
  347, 348, 349, 350, 357, 465, 383, 300, 293, 334, 296, 336, 285, 417,
];
const EYES = [
  { landmarks: IMAGE_LEFT_EYE_LANDMARKS, leftCorner: 33, rightCorner: 133 },
  { landmarks: IMAGE_RIGHT_EYE_LANDMARKS, leftCorner: 362, rightCorner: 263 },
];

// Indices into the eye model's outputs.
const OUTER_CORNER = 0;
const INNER_CORNER = 8;
const LID_PAIRS = [
  { lower: 3, upper: 11 },
  { lower: 4, upper: 12 },
  { lower: 5, upper: 13 },
];

const EYE_REGION_SCALE = 1.5;

/** One value for the eye on the image's left, and one for the eye on its right. */
export type EyePair = [number, number];

function computeEyeAspectRatio(contour: Float32Array, region: Region): number {
  const readPoint = (index: number): Point => ({
    x: getElement(contour, 2 * index) * region.width,
    y: getElement(contour, 2 * index + 1) * region.height,
  });
  // The region is level with the eye. Sideways offsets between the lids' points are not opening.
  const lidGaps = LID_PAIRS.map(({ lower, upper }) => readPoint(lower).y - readPoint(upper).y);
  return computeMean(lidGaps) / computeDistance(readPoint(OUTER_CORNER), readPoint(INNER_CORNER));
}

/** Returns each eye's lid distance over its width, from the face model's `mesh` and `features`. */
export function measureEyeAspectRatios(
  eyeModel: VisionModel,
  mesh: Float32Array,
  features: ArrayBuffer,
): EyePair {
  const regions = EYES.map(({ landmarks, leftCorner, rightCorner }) => {
    const bounds = computeBounds(
      landmarks.map((index) => readLandmark(mesh, index)),
      computeDirection(readLandmark(mesh, leftCorner), readLandmark(mesh, rightCorner)),
    );
    return {
      ...bounds,
      width: bounds.width * EYE_REGION_SCALE,
      height: bounds.height * EYE_REGION_SCALE,
    };
  });
  const outputs = eyeModel.runSync([features, ...regions.flatMap(computeSamplingInputs)]);
  return [
    computeEyeAspectRatio(getTensor(outputs, 0), getElement(regions, 0)),
    computeEyeAspectRatio(getTensor(outputs, 1), getElement(regions, 1)),
  ];
}
