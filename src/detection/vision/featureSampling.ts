'worklet';

import type { Region } from './region';

/** An intermediate output of the face model, which the eye model reads. */
export const FEATURE_MAP = { size: 48, channelCount: 32, cropPixelsPerCell: 4 };
const GRID_SIZE = 16;
const GRID_CENTER = (GRID_SIZE - 1) / 2;
export const SAMPLE_COUNT = GRID_SIZE * GRID_SIZE;
/** Bilinear interpolation reads four cells per sample. */
export const TAP_COUNT = 4;

/**
 * Returns the cell indices and the weights, each `SAMPLE_COUNT` × `TAP_COUNT`, with which the eye
 * model samples `region` of the feature map. `region` is in the face crop's pixels.
 */
export function computeSamplingInputs(region: Region): ArrayBuffer[] {
  const { size, cropPixelsPerCell } = FEATURE_MAP;
  const cellIndices = new Int32Array(TAP_COUNT * SAMPLE_COUNT);
  const weights = new Float32Array(TAP_COUNT * SAMPLE_COUNT);
  // In cells, whose centers are at integer coordinates.
  const centerX = region.x / cropPixelsPerCell - 0.5;
  const centerY = region.y / cropPixelsPerCell - 0.5;
  const stepX = region.width / cropPixelsPerCell / GRID_SIZE;
  const stepY = region.height / cropPixelsPerCell / GRID_SIZE;
  const cosine = Math.cos(region.angleRadians);
  const sine = Math.sin(region.angleRadians);

  for (let row = 0; row < GRID_SIZE; row++) {
    const offsetY = (row - GRID_CENTER) * stepY;
    for (let column = 0; column < GRID_SIZE; column++) {
      const offsetX = (column - GRID_CENTER) * stepX;
      const x = centerX + offsetX * cosine - offsetY * sine;
      const y = centerY + offsetX * sine + offsetY * cosine;
      // A sample outside the map keeps its weights of 0.
      if (!(x >= 0 && x < size - 1 && y >= 0 && y < size - 1)) continue;

      const left = Math.floor(x);
      const top = Math.floor(y);
      const fractionX = x - left;
      const fractionY = y - top;
      const cellIndex = top * size + left;
      const offset = (row * GRID_SIZE + column) * TAP_COUNT;
      cellIndices[offset] = cellIndex;
      cellIndices[offset + 1] = cellIndex + 1;
      cellIndices[offset + 2] = cellIndex + size;
      cellIndices[offset + 3] = cellIndex + size + 1;
      weights[offset] = (1 - fractionX) * (1 - fractionY);
      weights[offset + 1] = fractionX * (1 - fractionY);
      weights[offset + 2] = (1 - fractionX) * fractionY;
      weights[offset + 3] = fractionX * fractionY;
    }
  }
  return [cellIndices.buffer, weights.buffer];
}
