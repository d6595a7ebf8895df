'worklet';

import type { Size } from '../../domain/geometry';
import { clamp, getElement } from '../math';
import { LUMA_WEIGHTS, type CropFilters, type FrameImage } from './frameImage';
import { expandToSquare, type Region } from './region';

const GRID_SIZES = { frame: 8, face: 4 };
/** Auto exposure keeps frames brighter until the sensor's gain, and its noise, is at its limit. */
const NOISY_BRIGHTNESS = 0.28;
const NOISE_BLUR_SIGMA_PIXELS = 0.9;

/** The eye model reads closed eyes as half open on a darker face. */
const MIN_FACE_LUMA = 0.4;
/** A well-exposed face. Under noise, the line of a closed lid needs the full contrast. */
const MIN_NOISY_FACE_LUMA = 0.55;
/** Skin's typical color at a luma of 1. A dim face's own chroma is mostly noise. */
const SKIN_TINT = { red: 1.25, green: 0.92, blue: 0.77 };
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

export function isDim(brightness: number): boolean {
  return brightness < NOISY_BRIGHTNESS;
}

function computeGain(luma: number, minLuma: number): number {
  return clamp(minLuma / luma, 1, MAX_FACE_GAIN);
}

/** Returns the filters for a face crop. The gain is per face, because a backlit frame is bright. */
export function chooseFaceFilters(
  image: FrameImage,
  faceRegion: Region,
  brightness: number,
): CropFilters {
  const luma = measureLuma(image, expandToSquare(faceRegion, FACE_CENTER_SCALE), GRID_SIZES.face);
  return isDim(brightness)
    ? { gain: computeGain(luma, MIN_NOISY_FACE_LUMA), tint: SKIN_TINT }
    : { gain: computeGain(luma, MIN_FACE_LUMA) };
}

/** A reduced crop skips pixels instead of averaging them, so it keeps the noise unless blurred. */
export function getFaceSearchFilters(brightness: number): CropFilters {
  if (!isDim(brightness)) return {};
  return { blurSigma: NOISE_BLUR_SIGMA_PIXELS, gain: computeGain(brightness, MIN_FACE_LUMA) };
}

/** The hand models tolerate blur better than noise. */
export function getHandBlurSigma(brightness: number): number {
  return isDim(brightness) ? NOISE_BLUR_SIGMA_PIXELS : 0;
}
