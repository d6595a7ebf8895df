import { computeMean } from '../math';
import {
  computeMeanSquare,
  computeSpectrum,
  convertToDecibels,
  getBand,
  SPECTRUM_BLOCK_COUNT,
  type FrequencyBand,
} from './spectrum';

/** Half-overlapping windows over the first 80 ms, before the sound fades into the room's noise. */
const WINDOW_START_BLOCKS = [0, 4, 8, 12];

const LOW_BAND = { lowHz: 90, highHz: 500 };
/** The air between the hands resonates here: near 1 kHz when cupped, and higher when flat. */
const MIDDLE_BAND = { lowHz: 500, highHz: 2000 };
const HIGH_BAND = { lowHz: 2000, highHz: 5000 };

// Spectral densities, relative to the middle band.
/** A door or a floor is large, so a knock or a footstep is mostly bass. */
const MAX_LOW_BAND_DB = 10;
/** Barks and vowels are duller than a cupped clap. Clicks, hisses and insects are brighter. */
const HIGH_BAND_DB = { minimum: -17, maximum: 7 };

/** Narrow enough for a resonance to be flat within a band, and wide enough to hold harmonics. */
const TONALITY_BANDS = [300, 800, 1300, 1800, 2300, 2800, 3300, 3800].map((lowHz) => ({
  lowHz,
  highHz: lowHz + 500,
}));
/** Noise measures 2.5 dB. Voices, instruments and ringing objects measure more. */
const MAX_TONALITY_DB = 3.5;

/** Returns the ratio of the arithmetic to the geometric mean of the powers. */
function computeTonalityDb(magnitudes: Float64Array): number {
  const levelsDb = Array.from(magnitudes, (magnitude) => convertToDecibels(magnitude ** 2));
  return convertToDecibels(computeMeanSquare(magnitudes)) - computeMean(levelsDb);
}

/** Whether the transient that starts in the first window of `blocks` is mid-range noise. */
export function hasClapSpectrum(blocks: Float32Array[]): boolean {
  const spectra = WINDOW_START_BLOCKS.map((start) =>
    computeSpectrum(blocks.slice(start, start + SPECTRUM_BLOCK_COUNT)).slice(),
  );
  const getDensityDb = (band: FrequencyBand): number =>
    convertToDecibels(
      computeMean(spectra.map((spectrum) => computeMeanSquare(getBand(spectrum, band)))),
    );
  const lowBandDb = getDensityDb(LOW_BAND) - getDensityDb(MIDDLE_BAND);
  const highBandDb = getDensityDb(HIGH_BAND) - getDensityDb(MIDDLE_BAND);
  const tonalityDb = computeMean(
    spectra.flatMap((spectrum) =>
      TONALITY_BANDS.map((band) => computeTonalityDb(getBand(spectrum, band))),
    ),
  );

  return (
    lowBandDb <= MAX_LOW_BAND_DB &&
    highBandDb >= HIGH_BAND_DB.minimum &&
    highBandDb <= HIGH_BAND_DB.maximum &&
    tonalityDb <= MAX_TONALITY_DB
  );
}
