'worklet';

import type { SkSurface } from '@shopify/react-native-skia';
import type { VisionFrame } from './frame';
import { createSurface, wrapSkiaImage, type FrameImage, type Renderer } from './frameImage';

/**
 * One frame interval, which leaves a third of the noise variance. A longer half-life would smear a
 * nod, and keep open eyes visible for much of a blink.
 */
const HALF_LIFE_MS = 67;

/** An exponential moving average of frames. Sensor noise differs between frames and cancels out. */
export interface FrameAverage {
  /** Null while the average contains no frame. */
  surface: SkSurface | null;
  updatedAtMs: number;
}

export function createFrameAverage(): FrameAverage {
  return { surface: null, updatedAtMs: -Infinity };
}

/** Must be called before the frame size changes or the timestamps restart. */
export function resetFrameAverage(average: FrameAverage): void {
  average.surface?.dispose();
  Object.assign(average, createFrameAverage());
}

/** Adds `image`, which shows `frame`, to `average`. The caller disposes of the returned image. */
export function updateFrameAverage(
  renderer: Renderer,
  average: FrameAverage,
  image: FrameImage,
  frame: VisionFrame,
): FrameImage {
  const previousWeight = 0.5 ** ((frame.timestampMs - average.updatedAtMs) / HALF_LIFE_MS);
  average.surface ??= createSurface(renderer.skia, frame.width, frame.height);
  average.updatedAtMs = frame.timestampMs;
  image.blendInto(average.surface, 1 - previousWeight);
  return wrapSkiaImage(renderer, average.surface.makeImageSnapshot());
}
