'worklet';

import type { Size } from '../../domain/geometry';
import { getElement } from '../math';
import type { FrameImage } from './frameImage';
import type { VisionModels } from './models';

/** What every stage needs to analyze one frame. */
export interface FrameAnalysis {
  image: FrameImage;
  frameSize: Size;
  timestampMs: number;
  /** The frame's mean luma, from 0 to 1. */
  brightness: number;
  models: VisionModels;
  createTrackId: () => number;
}

/** Returns a view of output `index`, valid until the model runs again. */
export function getTensor(outputs: ArrayBuffer[], index: number): Float32Array {
  return new Float32Array(getElement(outputs, index));
}
