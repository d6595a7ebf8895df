import computeMagnitudeSpectrum from 'fourier-transform';
import type {
  DetectionConfig,
  DetectionEvent,
  DetectorResult,
  PcmBuffer,
} from '../../domain/detection';
import { getConfidenceThreshold, getHoldDurationMs } from '../../domain/sensitivity';
import { extendHold, type Hold } from '../hold';
import { computeMean, getElement } from '../math';
import { mergeResults } from '../results';
import { computeScore, LIMIT_SCORE } from '../score';
import { ANALYSIS_RATE_HZ, BLOCK_DURATION_MS, createBlockStream } from './createBlockStream';

const CLAP_RISE_DB = { limit: 20, ideal: 35 };
const CLAP_DECAY_DB = 12;
const CLAP_BLOCK_COUNT = 25;
const WHISTLE_PURITY = { limit: 0.7, ideal: 0.9 };
const WHISTLE_BAND_HZ = { low: 1000, high: 4000 };
const MIN_WHISTLE_MS = 400;

export interface SoundDetector {
  /** Takes buffers of any length and sample rate, in order. `config` can change between calls. */
  process: (buffer: PcmBuffer, config: DetectionConfig) => DetectorResult;
  /** Advances time past a buffer that contains the app's own sounds, and discards candidates. */
  skip: (buffer: PcmBuffer) => void;
}

function scoreTone(block: Float32Array): number {
  const powers = Array.from(computeMagnitudeSpectrum(block), (magnitude) => magnitude ** 2);
  const peakBin = powers.indexOf(Math.max(...powers));
  const frequencyHz = (peakBin * ANALYSIS_RATE_HZ) / block.length;
  if (frequencyHz < WHISTLE_BAND_HZ.low || frequencyHz > WHISTLE_BAND_HZ.high) return 0;
  const peakPower = 3 * computeMean(powers.slice(peakBin - 1, peakBin + 2));
  return computeScore(peakPower / (computeMean(powers) * powers.length), WHISTLE_PURITY);
}

export function createSoundDetector(): SoundDetector {
  const readBlocks = createBlockStream();
  let timeMs = 0;
  let levelsDb: number[] = [];
  let hold: Hold | null = null;
  let hasWhistleFired = false;

  return {
    process(buffer, { sensitivity, enabledGestures }) {
      const threshold = getConfidenceThreshold(sensitivity);
      const events: DetectionEvent[] = [];
      let clapConfidence = 0;
      for (const block of readBlocks(buffer)) {
        timeMs += BLOCK_DURATION_MS;
        const levelDb = 10 * Math.log10(computeMean(Array.from(block, (value) => value ** 2)));
        levelsDb = [...levelsDb.slice(-CLAP_BLOCK_COUNT), levelDb];
        if (
          levelsDb.length > CLAP_BLOCK_COUNT &&
          getElement(levelsDb, 2) - levelDb > CLAP_DECAY_DB
        ) {
          const confidence = computeScore(
            getElement(levelsDb, 2) - getElement(levelsDb, 0),
            CLAP_RISE_DB,
          );
          clapConfidence = Math.max(clapConfidence, confidence);
          if (confidence >= Math.max(threshold, LIMIT_SCORE)) {
            events.push({ gesture: 'clap', confidence, at: timeMs });
            levelsDb = [];
          }
        }
        const toneScore = scoreTone(block);
        hold = toneScore >= threshold ? extendHold(hold, timeMs, toneScore) : null;
        if (!hold) hasWhistleFired = false;
        else if (
          !hasWhistleFired &&
          hold.durationMs >= Math.max(MIN_WHISTLE_MS, getHoldDurationMs(sensitivity))
        ) {
          events.push({ gesture: 'whistle', confidence: hold.confidence, at: timeMs });
          hasWhistleFired = true;
        }
      }
      const heldMs = hasWhistleFired ? null : (hold?.durationMs ?? null);
      const readings: DetectorResult['readings'] = [
        { gesture: 'whistle', confidence: hold?.confidence ?? 0, heldMs, trackId: null },
        { gesture: 'clap', confidence: clapConfidence, heldMs: null, trackId: null },
      ];
      return mergeResults([{ events, readings }], enabledGestures);
    },
    skip(buffer) {
      timeMs += readBlocks(buffer).length * BLOCK_DURATION_MS;
      levelsDb = [];
      hold = null;
    },
  };
}
