import type { FrameTime } from './frameClock';

/** A tracker can lose a face or hand for one frame to motion blur. */
const MAX_MISSED_FRAME_COUNT = 1;

export interface TrackStates<State> {
  /** Discards the state of each track that was not measured recently. Call it first on a frame. */
  startFrame: (time: FrameTime) => void;
  /** Returns the track's mutable state, and marks the track as measured in the current frame. */
  getState: (trackId: number) => State;
}

/** Keeps a separate state for each face or hand. */
export function createTrackStates<State>(createState: () => State): TrackStates<State> {
  const entries = new Map<number, { state: State; frameIndex: number }>();
  let frameIndex = 0;

  return {
    startFrame(time) {
      frameIndex = time.frameIndex;
      for (const [trackId, entry] of entries) {
        const missedFrameCount = frameIndex - entry.frameIndex - 1;
        if (time.isRestart || missedFrameCount > MAX_MISSED_FRAME_COUNT) entries.delete(trackId);
      }
    },
    getState(trackId) {
      const state = entries.get(trackId)?.state ?? createState();
      entries.set(trackId, { state, frameIndex });
      return state;
    },
  };
}
