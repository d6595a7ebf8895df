import type { Gesture } from './gestures';

export interface DetectionConfig {
  enabledGestures: readonly Gesture[];
  sensitivity: number;
}

export interface DetectionEvent {
  gesture: Gesture;
  /** From 0 to 1. */
  confidence: number;
  /** Milliseconds on the input's clock: frame timestamps, or the count of audio samples. */
  at: number;
}

/** The current state of one gesture, from the face, hand or sound that is closest to firing. */
export interface GestureReading {
  gesture: Gesture;
  /** From 0 to 1. */
  confidence: number;
  /**
   * Duration of the hold in progress. Null without one, and once the gesture has fired. For a
   * blink it grows past the hold time until the eyes reopen.
   */
  heldMs: number | null;
  /** The face or hand. Null for a sound, and when none is in frame. */
  trackId: number | null;
}

export interface DetectorResult {
  events: DetectionEvent[];
  /** One reading for each enabled gesture that the detector handles. */
  readings: GestureReading[];
}

/** Mono audio, with samples from -1 to 1. */
export interface PcmBuffer {
  samples: Float32Array;
  sampleRate: number;
}
