import { getGestureThreshold } from '../../domain/sensitivity';
import { computeMean, computeQuantile, getElement } from '../math';
import { computeMovementScore } from '../movementScore';
import { hasClapSpectrum } from './clapSpectrum';
import { ANALYSIS_RATE_HZ, BLOCK_DURATION_MS, type BlockDetector } from './createBlockStream';
import { convertToDecibels } from './spectrum';

/** The peak level over the rolling baseline. */
const RISE_DB = { limit: 20, ideal: 35 };
/** The noise of a quiet room. Over a lower baseline, any faint click would rise by 20 dB. */
const MIN_BASELINE_DB = -68;
/** Keeps hum, traffic and wind out of the levels. */
const HIGH_PASS_HZ = 700;

/** The onset is the first block within this range of the peak. */
const PEAK_RANGE_DB = 6;
/** The rise within the attack time. A voice, a bark or a cough builds up more slowly. */
const MIN_ATTACK_DB = 20;
/** The peak over the previous second's maximum. Steps, typing and syllables follow their like. */
const MIN_ISOLATION_DB = 12;
/** The fall within the decay time. Low, because a room's echo and clipping both slow it. */
const MIN_DECAY_DB = 7;
/** Halves the reading of a transient that is not a clap, which keeps it below every threshold. */
const REJECTED_SCORE_FACTOR = 0.5;
/** A clap is over too fast to see on a meter, so its reading stays for this long. */
const READING_DURATION_MS = 500;

const BASELINE_BLOCK_COUNT = 1000 / BLOCK_DURATION_MS;
/** A stream that starts in the middle of a sound has no baseline yet. */
const MIN_BASELINE_BLOCK_COUNT = 120 / BLOCK_DURATION_MS;
const ATTACK_BLOCK_COUNT = 12 / BLOCK_DURATION_MS;
const LEAD_BLOCK_COUNT = 2 * ATTACK_BLOCK_COUNT;
const PEAK_BLOCK_COUNT = 100 / BLOCK_DURATION_MS;
const DECAY_BLOCK_COUNT = 200 / BLOCK_DURATION_MS;
const TAIL_BLOCK_COUNT = 40 / BLOCK_DURATION_MS;

/** Returns a function that measures successive blocks, in dBFS, after a one-pole high-pass filter. */
function createLevelMeter(): (samples: Float32Array) => number {
  const feedback = Math.exp((-2 * Math.PI * HIGH_PASS_HZ) / ANALYSIS_RATE_HZ);
  let previousInput = 0;
  let output = 0;
  return (samples) => {
    let energy = 0;
    for (let index = 0; index < samples.length; index++) {
      const input = samples[index] ?? 0;
      output = input - previousInput + feedback * output;
      previousInput = input;
      energy += output * output;
    }
    return convertToDecibels(energy / samples.length);
  };
}

/** Scores the block that precedes the newest one by the decay time. 0 when it is no onset. */
function scoreOnset(levelsDb: number[], blocks: Float32Array[]): number {
  const onsetIndex = levelsDb.length - DECAY_BLOCK_COUNT;
  if (onsetIndex < MIN_BASELINE_BLOCK_COUNT) return 0;
  const onsetDb = getElement(levelsDb, onsetIndex);
  if (onsetDb - getElement(levelsDb, onsetIndex - LEAD_BLOCK_COUNT) < PEAK_RANGE_DB) return 0;

  const attackIndex = onsetIndex - ATTACK_BLOCK_COUNT;
  const laterLevelsDb = levelsDb.slice(onsetIndex);
  const peakDb = Math.max(...laterLevelsDb.slice(0, PEAK_BLOCK_COUNT));
  const isNearPeak = (levelDb: number): boolean => levelDb >= peakDb - PEAK_RANGE_DB;
  if (!isNearPeak(onsetDb) || levelsDb.slice(attackIndex, onsetIndex).some(isNearPeak)) return 0;

  const earlierLevelsDb = levelsDb.slice(0, attackIndex);
  const baselineDb = Math.max(computeQuantile(earlierLevelsDb, 0.5), MIN_BASELINE_DB);
  const isClap =
    onsetDb - computeMean(earlierLevelsDb.slice(-ATTACK_BLOCK_COUNT)) >= MIN_ATTACK_DB &&
    peakDb - Math.max(...earlierLevelsDb) >= MIN_ISOLATION_DB &&
    peakDb - computeMean(laterLevelsDb.slice(-TAIL_BLOCK_COUNT)) >= MIN_DECAY_DB &&
    hasClapSpectrum(blocks.slice(LEAD_BLOCK_COUNT - ATTACK_BLOCK_COUNT));
  return computeMovementScore(peakDb - baselineDb, RISE_DB) * (isClap ? 1 : REJECTED_SCORE_FACTOR);
}

/** Fires on a sharp, isolated burst of noise, once its decay has been heard. */
export function createClapDetector(): BlockDetector {
  const measureLevelDb = createLevelMeter();
  const levelsDb: number[] = [];
  let blocks: Float32Array[] = [];
  let reading = { confidence: 0, timeMs: 0 };

  return {
    process({ samples, timeMs }, sensitivity) {
      levelsDb.push(measureLevelDb(samples));
      blocks.push(samples);
      if (levelsDb.length > BASELINE_BLOCK_COUNT + DECAY_BLOCK_COUNT) levelsDb.shift();
      if (blocks.length <= LEAD_BLOCK_COUNT + DECAY_BLOCK_COUNT) return null;
      blocks.shift();

      const confidence = scoreOnset(levelsDb, blocks);
      if (confidence >= reading.confidence || timeMs - reading.timeMs > READING_DURATION_MS) {
        reading = { confidence, timeMs };
      }
      if (confidence < getGestureThreshold('clap', sensitivity)) return null;
      return { gesture: 'clap', confidence, at: timeMs };
    },
    getReading: () => ({
      gesture: 'clap',
      confidence: reading.confidence,
      heldMs: null,
      trackId: null,
    }),
    interrupt() {
      blocks = [];
      reading.confidence = 0;
    },
  };
}
