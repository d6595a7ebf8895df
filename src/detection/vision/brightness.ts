'worklet';

import { getElement } from '../math';
import type { FrameAnalysis } from './frameAnalysis';

const SAMPLE_GRID_SIZE = 8;
/** ITU-R BT.601. */
const LUMA_WEIGHTS = { red: 0.299, green: 0.587, blue: 0.114 };

/** Returns the mean luma, from 0 to 1, of a grid of samples that covers the frame. */
export function measureBrightness({ image, frameSize }: FrameAnalysis): number {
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
