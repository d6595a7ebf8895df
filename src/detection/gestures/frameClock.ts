import type { DetectorResult } from '../../domain/detection';
import type { FrameObservation } from '../../domain/observation';

/** A longer interval is a gap in the stream: a gesture could end and restart within it. */
const MAX_FRAME_INTERVAL_MS = 400;
/** After a gap of this duration, the earlier frames say nothing about the scene. */
const RESTART_INTERVAL_MS = 1000;

export interface FrameTime {
  /** Time covered by frames. It does not advance during a gap. */
  streamMs: number;
  /** Increases by 1 per frame. */
  frameIndex: number;
  /** Whether this frame follows a long gap, a backward timestamp or a change of frame size. */
  isRestart: boolean;
}

/** Detects one gesture. It must receive every frame. */
export type FrameDetector = (
  observation: FrameObservation,
  time: FrameTime,
  sensitivity: number,
) => DetectorResult;

/** Returns a function that converts each successive observation to its `FrameTime`. */
export function createFrameClock(): (observation: FrameObservation) => FrameTime {
  let previousObservation: FrameObservation | null = null;
  let streamMs = 0;
  let frameIndex = 0;

  return (observation) => {
    const { timestampMs, frameSize } = previousObservation ?? observation;
    const intervalMs = observation.timestampMs - timestampMs;
    const isRestart =
      intervalMs < 0 ||
      intervalMs >= RESTART_INTERVAL_MS ||
      frameSize.width !== observation.frameSize.width ||
      frameSize.height !== observation.frameSize.height;

    if (!isRestart && intervalMs <= MAX_FRAME_INTERVAL_MS) streamMs += intervalMs;
    frameIndex += 1;
    previousObservation = observation;
    // Rounding keeps floating-point error from shortening a hold of exactly the hold time.
    return { streamMs: Math.round(streamMs), frameIndex, isRestart };
  };
}
