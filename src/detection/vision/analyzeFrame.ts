'worklet';

import type { FrameObservation } from '../../domain/observation';
import { isDim, measureBrightness } from './brightness';
import { getFaceObservations, updateFaceTracks } from './faceTracker';
import type { VisionFrame } from './frame';
import type { FrameAnalysis } from './frameAnalysis';
import { resetFrameAverage, updateFrameAverage } from './frameAverage';
import { createFrameImage, type FrameImage } from './frameImage';
import { getHandObservations, updateHandTracks } from './handTracker';
import { runNextSearch } from './search';
import { getFaceSearchRegions } from './searchRegions';
import type { TrackerState, VisionContext } from './visionContext';

/** After a longer gap between frames, people are no longer where their tracks are. */
const MAX_FRAME_GAP_MS = 1000;

export interface AnalysisOptions {
  isHandDetectionEnabled: boolean;
}

function isNextFrame(state: TrackerState, frame: VisionFrame): boolean {
  const gapMs = frame.timestampMs - state.timestampMs;
  const { width, height } = state.frameSize;
  return (
    gapMs >= 0 && gapMs <= MAX_FRAME_GAP_MS && frame.width === width && frame.height === height
  );
}

function createTrackerState({ width, height, timestampMs }: VisionFrame): TrackerState {
  return {
    frameSize: { width, height },
    timestampMs,
    faceTracks: [],
    handTracks: [],
    faceSearchRegions: getFaceSearchRegions({ width, height }),
    faceSearchCount: 0,
    faceSearchedAtMs: -Infinity,
    wholeFrameSearchedAtMs: -Infinity,
  };
}

/** Finds the faces and hands in `frame`. Call it at most 15 times a second, in frame order. */
export function analyzeFrame(
  context: VisionContext,
  frame: VisionFrame,
  { isHandDetectionEnabled }: AnalysisOptions,
): FrameObservation {
  const { renderer, frameAverage } = context;
  if (context.trackerState === null || !isNextFrame(context.trackerState, frame)) {
    context.trackerState = createTrackerState(frame);
    resetFrameAverage(frameAverage);
  }
  const state = context.trackerState;
  const { timestampMs } = frame;
  state.timestampMs = timestampMs;

  const image = createFrameImage(renderer, frame);
  let averageImage: FrameImage | undefined;
  try {
    const brightness = measureBrightness(image, state.frameSize);
    if (isDim(brightness)) averageImage = updateFrameAverage(renderer, frameAverage, image, frame);
    else resetFrameAverage(frameAverage);

    const analysis: FrameAnalysis = {
      image: averageImage ?? image,
      frameSize: state.frameSize,
      timestampMs,
      brightness,
      models: context.models,
      createTrackId: () => context.nextTrackId++,
    };
    state.faceTracks = updateFaceTracks(analysis, state.faceTracks);
    state.handTracks = isHandDetectionEnabled ? updateHandTracks(analysis, state.handTracks) : [];
    runNextSearch(analysis, state, isHandDetectionEnabled);
    return {
      timestampMs,
      frameSize: state.frameSize,
      brightness,
      faces: getFaceObservations(state.faceTracks, timestampMs),
      hands: getHandObservations(state.handTracks, timestampMs),
    };
  } finally {
    averageImage?.dispose();
    image.dispose();
  }
}
