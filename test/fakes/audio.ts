import type { PcmBuffer } from '../../src/domain/detection';
import type { SoundCue } from '../../src/domain/soundCues';
import type { Microphone, SoundPlayer, Speech } from '../../src/services/audio';

export interface FakeMicrophone extends Microphone {
  /** The app's callback while the stream is started, and otherwise null. */
  onBuffer: ((buffer: PcmBuffer) => void) | null;
  startCount: number;
}

export function createFakeMicrophone(): FakeMicrophone {
  const microphone: FakeMicrophone = {
    onBuffer: null,
    startCount: 0,
    async start(onBuffer) {
      microphone.startCount += 1;
      microphone.onBuffer = onBuffer;
    },
    async stop() {
      microphone.onBuffer = null;
    },
  };
  return microphone;
}

export interface FakeSoundPlayer extends SoundPlayer {
  playedCues: SoundCue[];
}

export function createFakeSoundPlayer(): FakeSoundPlayer {
  const playedCues: SoundCue[] = [];
  return { playedCues, play: (cue) => void playedCues.push(cue) };
}

export interface FakeSpeech extends Speech {
  spokenTexts: string[];
}

/** Each utterance ends at once. */
export function createFakeSpeech(): FakeSpeech {
  const spokenTexts: string[] = [];
  return { spokenTexts, speak: async (text) => void spokenTexts.push(text), stop: () => {} };
}
