import computeMagnitudeSpectrum from 'fourier-transform';
import { ANALYSIS_RATE_HZ, BLOCK_LENGTH } from './createBlockStream';

/** 32 ms, which separates the harmonics of a low voice. */
export const SPECTRUM_BLOCK_COUNT = 8;
const WINDOW_LENGTH = SPECTRUM_BLOCK_COUNT * BLOCK_LENGTH;
export const BIN_WIDTH_HZ = ANALYSIS_RATE_HZ / WINDOW_LENGTH;

/** Keeps the level of digital silence finite. */
const MIN_POWER = 1e-14;

const HANN_WINDOW = Float32Array.from(
  { length: WINDOW_LENGTH },
  (_, index) => Math.sin((Math.PI * (index + 0.5)) / WINDOW_LENGTH) ** 2,
);

export interface FrequencyBand {
  lowHz: number;
  highHz: number;
}

export function convertToDecibels(power: number): number {
  return 10 * Math.log10(power + MIN_POWER);
}

export function computeMeanSquare(values: Float32Array | Float64Array): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? 0;
    sum += value * value;
  }
  return sum / values.length;
}

/** Returns the magnitudes of `SPECTRUM_BLOCK_COUNT` blocks. The next call overwrites them. */
export function computeSpectrum(blocks: Float32Array[]): Float64Array {
  const samples = new Float32Array(WINDOW_LENGTH);
  blocks.forEach((block, index) => samples.set(block, index * BLOCK_LENGTH));
  for (let index = 0; index < WINDOW_LENGTH; index++) {
    samples[index] = (samples[index] ?? 0) * (HANN_WINDOW[index] ?? 0);
  }
  return computeMagnitudeSpectrum(samples);
}

export function getBinIndex(frequencyHz: number): number {
  return Math.round(frequencyHz / BIN_WIDTH_HZ);
}

export function getBand(spectrum: Float64Array, { lowHz, highHz }: FrequencyBand): Float64Array {
  return spectrum.subarray(getBinIndex(lowHz), getBinIndex(highHz));
}
