import { computeScore } from '../score';
import {
  BIN_WIDTH_HZ,
  computeMeanSquare,
  convertToDecibels,
  getBand,
  getBinIndex,
} from './spectrum';

/** Wider than the whistle band, because a whistle glides into its pitch. */
const SEARCH_BAND = { lowHz: 850, highHz: 4400 };
/** A fainter tone is not in the room. */
const MIN_PEAK_LEVEL_DB = -65;

/** Includes the fundamental of which the peak could be a harmonic, but not hum or low voices. */
const COMPARISON_START_HZ = 400;
/** Multiples of the peak frequency. Holds a fast glide and its echo, but no other harmonic. */
const PEAK_BAND = { start: 0.85, end: 1.15 };

/** Low, because every instant must pass: the breathy start, and the dips that echoes cause. */
const PURITY_DB = { limit: 4, ideal: 12 };

export interface Tone {
  frequencyHz: number;
  /** The power in the peak's band over the power outside it. */
  purityDb: number;
  /** The peak over the strongest lower frequency. */
  prominenceDb: number;
  confidence: number;
}

function computePower(magnitudes: Float64Array): number {
  return computeMeanSquare(magnitudes) * magnitudes.length;
}

/** Returns the strongest candidate in `spectrum`, and how much it sounds like a whistle. */
export function measureTone(spectrum: Float64Array): Tone {
  const peakMagnitude = Math.max(...getBand(spectrum, SEARCH_BAND));
  const peakDb = convertToDecibels(peakMagnitude ** 2);
  const frequencyHz =
    spectrum.indexOf(peakMagnitude, getBinIndex(SEARCH_BAND.lowHz)) * BIN_WIDTH_HZ;

  const startBin = getBinIndex(frequencyHz * PEAK_BAND.start);
  const endBin = getBinIndex(frequencyHz * PEAK_BAND.end);
  const lowerBins = spectrum.subarray(getBinIndex(COMPARISON_START_HZ), startBin);
  const higherBins = spectrum.subarray(endBin);
  const prominenceDb = peakDb - convertToDecibels(Math.max(...lowerBins) ** 2);
  const purityDb =
    convertToDecibels(computePower(spectrum.subarray(startBin, endBin))) -
    convertToDecibels(computePower(lowerBins) + computePower(higherBins));
  const confidence = peakDb >= MIN_PEAK_LEVEL_DB ? computeScore(purityDb, PURITY_DB) : 0;
  return { frequencyHz, purityDb, prominenceDb, confidence };
}
