import { SOUND_CUES, type SoundCue, type Tone } from '../../src/domain/soundCues';

export const CUE_SAMPLE_RATE = 48_000;

/** -1 dBFS: a phone speaker must reach across a room, and a clipped tone would gain harmonics. */
const PEAK_AMPLITUDE = 0.89;
/** An abrupt onset is a broadband click, which resembles a clap. */
const FADE_DURATION_MS = 20;

function toSampleCount(durationMs: number): number {
  return Math.round((durationMs * CUE_SAMPLE_RATE) / 1000);
}

/** Returns a sine tone with a raised-cosine fade at each end. */
function synthesizeTone({ frequencyHz, durationMs }: Tone): number[] {
  const sampleCount = toSampleCount(durationMs);
  const fadeSampleCount = toSampleCount(FADE_DURATION_MS);
  return Array.from({ length: sampleCount }, (_, index) => {
    const fadeProgress =
      Math.min(index, sampleCount - 1 - index, fadeSampleCount) / fadeSampleCount;
    const gain = (1 - Math.cos(Math.PI * fadeProgress)) / 2;
    return PEAK_AMPLITUDE * gain * Math.sin((2 * Math.PI * frequencyHz * index) / CUE_SAMPLE_RATE);
  });
}

/** Returns mono samples from -1 to 1, at `CUE_SAMPLE_RATE`. */
export function synthesizeCue(cue: SoundCue): Float32Array {
  return Float32Array.from(SOUND_CUES[cue].flatMap(synthesizeTone));
}
