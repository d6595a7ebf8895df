'worklet';

import type { Size } from '../../domain/geometry';
import { getElement } from '../math';
import type { FrameImage } from './frameImage';

const SAMPLE_GRID_SIZE = 8;
/** ITU-R BT.601. */
const LUMA_WEIGHTS = { red: 0.299, green: 0.587, blue: 0.114 };
/** Auto exposure keeps frames brighter until the sensor's gain, and its noise, is at its limit. */
const NOISY_BRIGHTNESS = 0.28;
const NOISE_BLUR_SIGMA_PIXELS = 0.9;

/** Returns the mean luma, from 0 to 1, of a grid of samples that covers the frame. */
export function measureBrightness(image: FrameImage, frameSize: Size): number {
  const region = { x: frameSize.width / 2, y: frameSize.height / 2, ...frameSize, angleRadians: 0 };
  const pixels = image.crop(region, SAMPLE_GRID_SIZE);
  let lumaSum = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    lumaSum +=
      LUMA_WEIGHTS.red * getElement(pixels, offset) +
      LUMA_WEIGHTS.green * getElement(pixels, offset + 1) +
      LUMA_WEIGHTS.blue * getElement(pixels, offset + 2);
  }
  return lumaSum / SAMPLE_GRID_SIZE ** 2 / 255;
}

/** The hand models tolerate blur better than noise. */
export function getHandBlurSigma(brightness: number): number {
  return brightness < NOISY_BRIGHTNESS ? NOISE_BLUR_SIGMA_PIXELS : 0;
}
