'worklet';

import { getElement } from '../math';
import { searchFaces } from './faceTracker';
import type { FrameAnalysis } from './frameAnalysis';
import { searchHands } from './handTracker';
import { getHandSearchRegion, getWholeFrameRegion } from './searchRegions';
import type { TrackerState } from './visionContext';

const HAND_SEARCH_INTERVAL_MS = 190;
const FACE_SEARCH_INTERVAL_MS = { acquiring: 60, tracking: 320 };
const WHOLE_FRAME_HAND_SEARCH_INTERVAL_MS = { acquiring: 390, tracking: 990 };

interface Search {
  dueAtMs: number;
  run: () => void;
}

/** Runs the search that is most overdue, if any: at most one detector per frame. */
export function runNextSearch(
  analysis: FrameAnalysis,
  state: TrackerState,
  isHandDetectionEnabled: boolean,
): void {
  const { timestampMs, frameSize } = analysis;
  const hasFace = state.faceTracks.some((track) => track.observation);
  const isAcquiring = !hasFace || state.faceSearchCount < state.faceSearchRegions.length;
  const searches: Search[] = [
    {
      dueAtMs:
        state.faceSearchedAtMs + FACE_SEARCH_INTERVAL_MS[isAcquiring ? 'acquiring' : 'tracking'],
      run: () => {
        const regions = state.faceSearchRegions;
        searchFaces(
          analysis,
          state.faceTracks,
          getElement(regions, state.faceSearchCount % regions.length),
        );
        state.faceSearchCount += 1;
        state.faceSearchedAtMs = timestampMs;
      },
    },
  ];
  if (isHandDetectionEnabled) {
    state.faceTracks.forEach((track) => {
      searches.push({
        dueAtMs:
          track.handSearchedAtMs +
          HAND_SEARCH_INTERVAL_MS * Math.max(1, state.faceTracks.length / 2),
        run: () => {
          searchHands(
            analysis,
            state.handTracks,
            getHandSearchRegion(track.region, track.widthPixels, track.handSearchCount, frameSize),
          );
          track.handSearchCount += 1;
          track.handSearchedAtMs = timestampMs;
        },
      });
    });
    searches.push({
      dueAtMs:
        state.wholeFrameSearchedAtMs +
        WHOLE_FRAME_HAND_SEARCH_INTERVAL_MS[hasFace ? 'tracking' : 'acquiring'],
      run: () => {
        searchHands(analysis, state.handTracks, getWholeFrameRegion(frameSize));
        state.wholeFrameSearchedAtMs = timestampMs;
      },
    });
  }
  const next = searches.reduce((first, second) =>
    second.dueAtMs < first.dueAtMs ? second : first,
  );
  if (next.dueAtMs <= timestampMs) next.run();
}
