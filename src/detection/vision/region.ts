'worklet';

import type { Box, Point3D, Size } from '../../domain/geometry';
import { getElement, type Point } from '../math';

/** A rotated rectangle. `x` and `y` are its center. */
export interface Region extends Point, Size {
  /** Clockwise. */
  angleRadians: number;
}

/** Returns a function that converts an offset along the axes of `region` to a point. */
export function createOffsetMapper(region: Region): (offsetX: number, offsetY: number) => Point {
  const cosine = Math.cos(region.angleRadians);
  const sine = Math.sin(region.angleRadians);
  return (offsetX, offsetY) => ({
    x: region.x + offsetX * cosine - offsetY * sine,
    y: region.y + offsetX * sine + offsetY * cosine,
  });
}

export function createSquare(center: Point, side: number, angleRadians = 0): Region {
  return { x: center.x, y: center.y, width: side, height: side, angleRadians };
}

/** Returns the smallest region at `angleRadians` that contains `points`. */
export function computeBounds(points: readonly Point[], angleRadians: number): Region {
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  const offsetsX = points.map(({ x, y }) => x * cosine + y * sine);
  const offsetsY = points.map(({ x, y }) => y * cosine - x * sine);
  const left = Math.min(...offsetsX);
  const top = Math.min(...offsetsY);
  const width = Math.max(...offsetsX) - left;
  const height = Math.max(...offsetsY) - top;
  const mapOffset = createOffsetMapper({ x: 0, y: 0, width, height, angleRadians });
  return { ...mapOffset(left + width / 2, top + height / 2), width, height, angleRadians };
}

/** Returns a square of `scale` times the long side, moved up by `shift` times the height. */
export function expandToSquare(region: Region, scale: number, shift = 0): Region {
  const center = createOffsetMapper(region)(0, -shift * region.height);
  return createSquare(center, scale * Math.max(region.width, region.height), region.angleRadians);
}

/** Reads landmark `index` from a tensor of (x, y, z) rows. */
export function readLandmark(tensor: Float32Array, index: number): Point3D {
  return {
    x: getElement(tensor, 3 * index),
    y: getElement(tensor, 3 * index + 1),
    z: getElement(tensor, 3 * index + 2),
  };
}

/** Converts `point` from the pixels of a `cropSize` crop of the square `region` to frame pixels. */
export function projectToFrame(point: Point3D, region: Region, cropSize: number): Point3D {
  const scale = region.width / cropSize;
  const { x, y } = createOffsetMapper(region)(
    (point.x - cropSize / 2) * scale,
    (point.y - cropSize / 2) * scale,
  );
  return { x, y, z: point.z * scale };
}

/** Returns the bounding box of `points`, in fractions of the frame. */
export function computeNormalizedBox(points: readonly Point[], frameSize: Size): Box {
  const { x, y, width, height } = computeBounds(points, 0);
  return {
    x: (x - width / 2) / frameSize.width,
    y: (y - height / 2) / frameSize.height,
    width: width / frameSize.width,
    height: height / frameSize.height,
  };
}
