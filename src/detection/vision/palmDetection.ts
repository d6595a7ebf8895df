'worklet';

import { getHandBlurSigma } from './brightness';
import { decodeDetections, DETECTOR_INPUT_SIZE, type DetectorLayout } from './detections';
import type { FrameAnalysis } from './frameAnalysis';
import { createSquare, expandToSquare, type Region } from './region';

const PALM_DETECTOR: DetectorLayout = {
  anchorGrids: [
    { size: 24, anchorsPerCell: 2 },
    { size: 12, anchorsPerCell: 6 },
  ],
  // From the wrist to the middle finger's knuckle.
  axisKeypoints: { start: 0, end: 2 },
  // Low, because fists score low and the landmark model confirms each detection.
  minScore: 0.35,
};
/** Extends a palm's box to the whole hand. */
const PALM_TO_HAND = { scale: 2.6, shift: 0.5 };
/** A hand that points further from vertical hangs from its arm. A thumbs up points sideways. */
const MAX_PALM_TILT_RADIANS = 0.75 * Math.PI;

/** Returns a landmark model crop for each hand in `searchRegion`, most confident first. */
export function detectRaisedHands(analysis: FrameAnalysis, searchRegion: Region): Region[] {
  const input = analysis.image.crop(searchRegion, DETECTOR_INPUT_SIZE, {
    blurSigma: getHandBlurSigma(analysis.brightness),
  }).buffer;
  const outputs = analysis.models.palmDetector.runSync([input]);
  return decodeDetections(outputs, PALM_DETECTOR, searchRegion)
    .map((palm) => createSquare(palm, palm.side, Math.atan2(palm.axis.x, -palm.axis.y)))
    .filter((palmRegion) => Math.abs(palmRegion.angleRadians) <= MAX_PALM_TILT_RADIANS)
    .map((palmRegion) => expandToSquare(palmRegion, PALM_TO_HAND.scale, PALM_TO_HAND.shift));
}
