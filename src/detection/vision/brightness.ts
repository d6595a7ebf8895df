'worklet';

import type { Size } from '../../domain/geometry';
import { clamp, getElement } from '../math';
import type { FrameImage } from './frameImage';
import { expandToSquare, type Region } from './region';

const GRID_SIZES = { frame: 8, face: 4 };
/** ITU-R BT.601. */
const LUMA_WEIGHTS = { red: 0.299, green: 0.587, blue: 0.114 };
/** Auto exposure keeps frames brighter until the sensor's gain, and its noise, is at its limit. */
const NOISY_BRIGHTNESS = 0.28;
const NOISE_BLUR_SIGMA_PIXELS = 0.9;

/** The eye model reads closed eyes as half open on a darker face. */
const MIN_FACE_LUMA = 0.4;
/** More gain amplifies only noise. */
const MAX_FACE_GAIN = 4;
/** The center of a face crop shows no background. */
const FACE_CENTER_SCALE = 0.4;

/** Returns the mean luma, from 0 to 1, of a grid of samples that covers `region`. */
function measureLuma(image: FrameImage, region: Region, gridSize: number): number {
  const pixels = image.crop(region, gridSize);
  let lumaSum = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    lumaSum +=
      LUMA_WEIGHTS.red * getElement(pixels, offset) +
      LUMA_WEIGHTS.green * getElement(pixels, offset + 1) +
      LUMA_WEIGHTS.blue * getElement(pixels, offset + 2);
  }
  return lumaSum / gridSize ** 2 / 255;
}

export function measureBrightness(image: FrameImage, frameSize: Size): number {
  const region = { x: frameSize.width / 2, y: frameSize.height / 2, ...frameSize, angleRadians: 0 };
  return measureLuma(image, region, GRID_SIZES.frame);
}

/** Returns the gain for a face crop. It is per face, because a backlit frame is bright. */
export function measureFaceGain(image: FrameImage, faceRegion: Region): number {
  const luma = measureLuma(image, expandToSquare(faceRegion, FACE_CENTER_SCALE), GRID_SIZES.face);
  return clamp(MIN_FACE_LUMA / luma, 1, MAX_FACE_GAIN);
}

/** The hand models tolerate blur better than noise. */
export function getHandBlurSigma(brightness: number): number {
  return brightness < NOISY_BRIGHTNESS ? NOISE_BLUR_SIGMA_PIXELS : 0;
}
