/** A period in which a gesture's confidence stays at or above the threshold. */
export interface Hold {
  startMs: number;
  durationMs: number;
  /** The lowest confidence in the period. */
  confidence: number;
}

/** Returns `hold` extended to `timeMs`, or a new hold when `hold` is null. */
export function extendHold(hold: Hold | null, timeMs: number, confidence: number): Hold {
  if (hold === null) return { startMs: timeMs, durationMs: 0, confidence };
  return {
    startMs: hold.startMs,
    durationMs: timeMs - hold.startMs,
    confidence: Math.min(hold.confidence, confidence),
  };
}
