import type { DetectionEvent, GestureReading, PcmBuffer } from '../../domain/detection';

/** Covers the whistle band and the harmonics that tell other tones from a whistle. */
export const ANALYSIS_RATE_HZ = 16_000;
/** Short enough to resolve the attack of a clap. */
export const BLOCK_DURATION_MS = 4;
export const BLOCK_LENGTH = (ANALYSIS_RATE_HZ * BLOCK_DURATION_MS) / 1000;

export interface AudioBlock {
  samples: Float32Array;
  /** The end of the block, from the start of the stream. */
  timeMs: number;
}

/** Detects one sound. */
export interface BlockDetector {
  process: (block: AudioBlock, sensitivity: number) => DetectionEvent | null;
  getReading: () => GestureReading;
  /** Discards the candidate in progress, because the next block does not follow the last one. */
  interrupt: () => void;
}

/**
 * Returns a function that resamples successive buffers and returns the blocks that they complete.
 * Each output sample is the mean of the input samples that it covers, which limits aliasing.
 */
export function createBlockStream(): (buffer: PcmBuffer) => AudioBlock[] {
  const pendingSamples = new Float32Array(BLOCK_LENGTH);
  let pendingLength = 0;
  let timeMs = 0;
  // Advances by the output rate per input sample, and wraps at the input rate.
  let phase = 0;
  let inputSum = 0;
  let inputCount = 0;
  let previousMean = 0;

  return ({ samples, sampleRate }) => {
    if (!(sampleRate > 0))
      throw new RangeError(`sampleRate must be positive, received ${sampleRate}`);

    const blocks: AudioBlock[] = [];
    for (let index = 0; index < samples.length; index++) {
      inputSum += samples[index] ?? 0;
      inputCount += 1;
      phase += ANALYSIS_RATE_HZ;
      if (phase < sampleRate) continue;

      const mean = inputSum / inputCount;
      while (phase >= sampleRate) {
        phase -= sampleRate;
        // The output sample falls between two input samples, unless the rates divide evenly.
        const previousWeight = phase / ANALYSIS_RATE_HZ / inputCount;
        pendingSamples[pendingLength++] = mean + (previousMean - mean) * previousWeight;
        if (pendingLength < BLOCK_LENGTH) continue;
        timeMs += BLOCK_DURATION_MS;
        blocks.push({ samples: pendingSamples.slice(), timeMs });
        pendingLength = 0;
      }
      previousMean = mean;
      inputSum = 0;
      inputCount = 0;
    }
    return blocks;
  };
}
