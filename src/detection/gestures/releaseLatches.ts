import type { FrameTime } from './frameClock';

/** Well below every threshold, so that a score that wavers around one is not a release. */
const RELEASE_CONFIDENCE = 0.3;
/** Longer than a landmark error lasts, and shorter than closing and reopening a hand. */
const RELEASE_DURATION_MS = 300;
/** The hand search finds a lost hand again within this time. */
const LOST_TRACK_TIMEOUT_MS = 1000;
/** After a camera restart, exposure must settle and the face search must finish first. */
const RESTART_TIMEOUT_MS = 3000;

export interface HandScore {
  trackId: number;
  confidence: number;
}

interface Latch {
  trackId: number;
  /** When the latch ends unless a hand shows the gesture. */
  expiresAtMs: number;
  /** Since when the hand has been seen in another pose. */
  releasedAtMs: number | null;
}

export interface ReleaseLatches {
  /** Call it on every frame, before `isLatched`. */
  update: (scores: HandScore[], time: FrameTime) => void;
  add: (trackId: number, time: FrameTime) => void;
  isLatched: (trackId: number) => boolean;
}

/**
 * Records the hands that have fired a gesture and still hold it. A lost hand comes back under a new
 * track id, so its latch passes to the next hand that starts to show the gesture.
 */
export function createReleaseLatches(): ReleaseLatches {
  let latches: Latch[] = [];
  let previousTrackIds: number[] = [];

  function isLatched(trackId: number): boolean {
    return latches.some((latch) => latch.trackId === trackId);
  }

  function update(scores: HandScore[], { streamMs, isRestart }: FrameTime): void {
    const gesturingTrackIds = scores
      .filter(({ confidence }) => confidence >= RELEASE_CONFIDENCE)
      .map(({ trackId }) => trackId);
    const newTrackIds = gesturingTrackIds.filter((trackId) => !previousTrackIds.includes(trackId));
    previousTrackIds = gesturingTrackIds;

    for (const latch of latches) {
      if (isRestart) latch.expiresAtMs = streamMs + RESTART_TIMEOUT_MS;
      if (!gesturingTrackIds.includes(latch.trackId)) {
        latch.trackId = newTrackIds.find((trackId) => !isLatched(trackId)) ?? latch.trackId;
      }

      if (gesturingTrackIds.includes(latch.trackId)) {
        latch.expiresAtMs = streamMs + LOST_TRACK_TIMEOUT_MS;
        latch.releasedAtMs = null;
      } else if (scores.some(({ trackId }) => trackId === latch.trackId)) {
        latch.releasedAtMs ??= streamMs;
        if (streamMs - latch.releasedAtMs >= RELEASE_DURATION_MS) latch.expiresAtMs = streamMs;
      }
    }
    latches = latches.filter(({ expiresAtMs }) => expiresAtMs > streamMs);
  }

  function add(trackId: number, { streamMs }: FrameTime): void {
    latches.push({ trackId, expiresAtMs: streamMs + LOST_TRACK_TIMEOUT_MS, releasedAtMs: null });
  }

  return { update, add, isLatched };
}
