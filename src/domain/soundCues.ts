export interface Tone {
  frequencyHz: number;
  durationMs: number;
}

function createTones(durationMs: number, frequenciesHz: number[]): Tone[] {
  return frequenciesHz.map((frequencyHz) => ({ frequencyHz, durationMs }));
}

/** The tones of each cue, in order. All are below 1 kHz, where the whistle band starts. */
export const SOUND_CUES = {
  holdComplete: createTones(70, [587, 784]),
  tick: createTones(110, [659]),
  capture: createTones(240, [932]),
  changePose: createTones(80, [784, 659, 784]),
  recordingStart: createTones(110, [523, 659, 880]),
  recordingStop: createTones(110, [880, 659, 523]),
  failure: createTones(220, [466, 370]),
};

export type SoundCue = keyof typeof SOUND_CUES;

export function getCueDurationMs(cue: SoundCue): number {
  return SOUND_CUES[cue].reduce((totalMs, tone) => totalMs + tone.durationMs, 0);
}
