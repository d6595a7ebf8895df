'worklet';

import { clamp } from '../math';
import type { Region } from './region';

/** An intermediate output of the face model, which the eye model reads. */
export const FEATURE_MAP = { size: 48, channelCount: 32, cropPixelsPerCell: 4 };
const GRID_SIZE = 16;
export const SAMPLE_COUNT = GRID_SIZE * GRID_SIZE;
/** Bilinear interpolation reads four cells per sample. */
export const TAP_COUNT = 4;

/**
 * Returns the cell indices and the weights, each `TAP_COUNT` × `SAMPLE_COUNT`, with which the eye
 * model samples `region` of the feature map. `region` is in the face crop's pixels.
 */
export function computeSamplingInputs(region: Region): ArrayBuffer[] {
  const { size, cropPixelsPerCell } = FEATURE_MAP;
  const cellIndices = new Int32Array(TAP_COUNT * SAMPLE_COUNT);
  const weights = new Float32Array(TAP_COUNT * SAMPLE_COUNT);
  const cosine = Math.cos(region.angleRadians);
  const sine = Math.sin(region.angleRadians);

  for (let row = 0; row < GRID_SIZE; row++) {
    const offsetY = ((row + 0.5) / GRID_SIZE - 0.5) * region.height;
    for (let column = 0; column < GRID_SIZE; column++) {
      const offsetX = ((column + 0.5) / GRID_SIZE - 0.5) * region.width;
      const cropX = region.x + offsetX * cosine - offsetY * sine;
      const cropY = region.y + offsetX * sine + offsetY * cosine;
      const x = clamp(cropX / cropPixelsPerCell - 0.5, 0, size - 2);
      const y = clamp(cropY / cropPixelsPerCell - 0.5, 0, size - 2);
      const left = Math.floor(x);
      const top = Math.floor(y);

      let index = row * GRID_SIZE + column;
      for (let stepY = 0; stepY <= 1; stepY++) {
        const weightY = stepY === 0 ? top + 1 - y : y - top;
        for (let stepX = 0; stepX <= 1; stepX++) {
          cellIndices[index] = (top + stepY) * size + left + stepX;
          weights[index] = weightY * (stepX === 0 ? left + 1 - x : x - left);
          index += SAMPLE_COUNT;
        }
      }
    }
  }
  return [cellIndices.buffer, weights.buffer];
}
