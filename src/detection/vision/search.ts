'worklet';

import { getElement } from '../math';
import { searchFaces, type FaceTrack } from './faceTracker';
import type { FrameAnalysis } from './frameAnalysis';
import { searchHands } from './handTracker';
import { getHandSearchRegion, getWholeFrameRegion } from './searchRegions';
import type { TrackerState } from './visionContext';

// The detectors cost the most, so these intervals trade cost for latency. Each is a little under a
// multiple of the frame interval, 67 ms.
/** While somebody is tracked and the first sweep is complete. Otherwise, every free frame. */
const FACE_SEARCH_INTERVAL_MS = 300;
const HAND_SEARCH_INTERVAL_MS = 180;
/** In a group, each person's turn comes less often, which leaves frames for the face search. */
const HAND_SEARCH_INTERVAL_PER_PERSON_MS = 85;
/** Finds a hand that hides its owner's face. */
const WHOLE_FRAME_INTERVAL_MS = { withoutFace: 430, withFace: 1300 };

/** One run of a detector. */
interface Search {
  dueAtMs: number;
  run: () => void;
}

function hasVisibleFace(state: TrackerState): boolean {
  return state.faceTracks.some((track) => track.observation !== null);
}

function planFaceSearch(analysis: FrameAnalysis, state: TrackerState): Search {
  const regions = state.faceSearchRegions;
  const isSettled = hasVisibleFace(state) && state.faceSearchCount >= regions.length;
  return {
    dueAtMs: state.faceSearchedAtMs + (isSettled ? FACE_SEARCH_INTERVAL_MS : 0),
    run: () => {
      const region = getElement(regions, state.faceSearchCount++ % regions.length);
      searchFaces(analysis, state.faceTracks, region);
      state.faceSearchedAtMs = analysis.timestampMs;
    },
  };
}

function planHandSearch(analysis: FrameAnalysis, state: TrackerState, face: FaceTrack): Search {
  const groupIntervalMs = HAND_SEARCH_INTERVAL_PER_PERSON_MS * state.faceTracks.length;
  return {
    dueAtMs: face.handSearchedAtMs + Math.max(HAND_SEARCH_INTERVAL_MS, groupIntervalMs),
    run: () => {
      const region = getHandSearchRegion(
        face.region,
        face.widthPixels,
        face.handSearchCount++,
        analysis.frameSize,
      );
      searchHands(analysis, state.handTracks, region);
      face.handSearchedAtMs = analysis.timestampMs;
    },
  };
}

function planWholeFrameSearch(analysis: FrameAnalysis, state: TrackerState): Search {
  const intervalMs = WHOLE_FRAME_INTERVAL_MS[hasVisibleFace(state) ? 'withFace' : 'withoutFace'];
  return {
    dueAtMs: state.wholeFrameSearchedAtMs + intervalMs,
    run: () => {
      searchHands(analysis, state.handTracks, getWholeFrameRegion(analysis.frameSize));
      state.wholeFrameSearchedAtMs = analysis.timestampMs;
    },
  };
}

/** Runs the search that is most overdue, if any: at most one detector per frame. */
export function runNextSearch(
  analysis: FrameAnalysis,
  state: TrackerState,
  isHandDetectionEnabled: boolean,
): void {
  const searches = [planFaceSearch(analysis, state)];
  if (isHandDetectionEnabled) {
    searches.push(
      ...state.faceTracks.map((face) => planHandSearch(analysis, state, face)),
      planWholeFrameSearch(analysis, state),
    );
  }
  const search = searches.reduce((earliest, next) =>
    next.dueAtMs < earliest.dueAtMs ? next : earliest,
  );
  if (search.dueAtMs <= analysis.timestampMs) search.run();
}
