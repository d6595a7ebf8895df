import type { PcmBuffer } from '../domain/detection';
import type { SoundCue } from '../domain/soundCues';

/** Calls take effect in the order in which they are made, awaited or not. */
export interface Microphone {
  /** Rejects when the input is unavailable. A started stream can stall without an error. */
  start: (onBuffer: (buffer: PcmBuffer) => void) => Promise<void>;
  /** Never rejects. */
  stop: () => Promise<void>;
}

export interface SoundPlayer {
  /** Mixes with other apps' audio and ignores the silent switch. Never throws. */
  play: (cue: SoundCue) => void;
}

export interface Speech {
  /** Replaces the current utterance. Resolves when `text` ends, is stopped or fails. */
  speak: (text: string) => Promise<void>;
  stop: () => void;
}
