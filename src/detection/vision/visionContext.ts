'worklet';

import type { Size } from '../../domain/geometry';
import type { FaceTrack } from './faceTracker';
import { createFrameAverage, type FrameAverage } from './frameAverage';
import type { Renderer, SkiaApi } from './frameImage';
import type { HandTrack } from './handTracker';
import type { VisionModels } from './models';
import type { Region } from './region';

/** What one frame passes to the next. */
export interface TrackerState {
  frameSize: Size;
  timestampMs: number;
  faceTracks: FaceTrack[];
  handTracks: HandTrack[];
  faceSearchRegions: Region[];
  faceSearchCount: number;
  faceSearchedAtMs: number;
  wholeFrameSearchedAtMs: number;
}

export interface VisionContext {
  renderer: Renderer;
  models: VisionModels;
  /** Of the latest consecutive dim frames. */
  frameAverage: FrameAverage;
  /** Null before the first frame. */
  trackerState: TrackerState | null;
  /** Outlives `trackerState`, so that an id is never reused. */
  nextTrackId: number;
}

/** The context is mutable. Create and use it on one worklet runtime, and never capture it. */
export function createVisionContext(skia: SkiaApi, models: VisionModels): VisionContext {
  return {
    renderer: { skia, surfaces: new Map() },
    models,
    frameAverage: createFrameAverage(),
    trackerState: null,
    nextTrackId: 1,
  };
}
