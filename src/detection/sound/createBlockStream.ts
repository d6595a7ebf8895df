import type { PcmBuffer } from '../../domain/detection';

/** Covers the whistle band and the second harmonics that tell other tones from a whistle. */
export const ANALYSIS_RATE_HZ = 16_000;
/** Short enough to resolve the attack of a clap. */
export const BLOCK_DURATION_MS = 4;
export const BLOCK_LENGTH = (ANALYSIS_RATE_HZ * BLOCK_DURATION_MS) / 1000;

/** Returns a function that resamples successive buffers and returns the blocks they complete. */
export function createBlockStream(): (buffer: PcmBuffer) => Float32Array[] {
  let block = new Float32Array(BLOCK_LENGTH);
  let blockOffset = 0;
  let phase = 0;
  let sum = 0;
  let sampleCount = 0;

  return ({ samples, sampleRate }) => {
    const blocks: Float32Array[] = [];
    for (let index = 0; index < samples.length; index++) {
      sum += samples[index] ?? 0;
      sampleCount += 1;
      phase += ANALYSIS_RATE_HZ;
      if (phase < sampleRate) continue;

      for (; phase >= sampleRate; phase -= sampleRate) {
        block[blockOffset++] = sum / sampleCount;
        if (blockOffset < BLOCK_LENGTH) continue;
        blocks.push(block);
        block = new Float32Array(BLOCK_LENGTH);
        blockOffset = 0;
      }
      sum = 0;
      sampleCount = 0;
    }
    return blocks;
  };
}
