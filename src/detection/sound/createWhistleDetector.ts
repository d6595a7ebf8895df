import { getConfidenceThreshold, getHoldDurationMs } from '../../domain/sensitivity';
import { extendHold, type Hold } from '../hold';
import { computeMean } from '../math';
import { BLOCK_DURATION_MS, type BlockDetector } from './createBlockStream';
import { computeSpectrum, SPECTRUM_BLOCK_COUNT } from './spectrum';
import { measureTone, type Tone } from './whistleTone';

const WHISTLE_BAND = { lowHz: 1000, highHz: 4000 };
/** The rest can be the glide into the band. */
const MIN_IN_BAND_FRACTION = 0.8;
const MIN_WHISTLE_DURATION_MS = 400;
/** A whistle is nearly a sine. Sirens, alarms and instruments have strong harmonics. */
const MIN_MEAN_PURITY_DB = 13;
/** A whistle is its own fundamental. The loudest harmonic of a horn or a cry has others below it. */
const MIN_MEAN_PROMINENCE_DB = 22;
const HOP_BLOCK_COUNT = SPECTRUM_BLOCK_COUNT / 2;
const HOP_MS = HOP_BLOCK_COUNT * BLOCK_DURATION_MS;
const TONE_HISTORY_LENGTH = MIN_WHISTLE_DURATION_MS / HOP_MS;
/** A room's echo can cancel a tone for this long. Such a dropout is a missed observation. */
const MAX_DROPOUT_MS = 32;
/** Lips glide between pitches. A larger step from one spectrum to the next is another sound. */
const MAX_PITCH_STEP_OCTAVES = 0.5;
/** A pause of this duration, such as a breath, ends a whistle that has fired. */
const RELEASE_DURATION_MS = 200;

interface Candidate {
  hold: Hold;
  /** The last 400 ms, newest first. */
  tones: [Tone, ...Tone[]];
}

function extendCandidate(candidate: Candidate | null, tone: Tone, timeMs: number): Candidate {
  const isContinuous =
    candidate !== null &&
    Math.abs(Math.log2(tone.frequencyHz / candidate.tones[0].frequencyHz)) <=
      MAX_PITCH_STEP_OCTAVES;
  if (!isContinuous) {
    return { hold: extendHold(null, timeMs - HOP_MS, tone.confidence), tones: [tone] };
  }
  return {
    hold: extendHold(candidate.hold, timeMs, tone.confidence),
    tones: [tone, ...candidate.tones.slice(0, TONE_HISTORY_LENGTH)],
  };
}

function isWhistle({ hold, tones }: Candidate, sensitivity: number): boolean {
  const inBandTones = tones.filter(
    ({ frequencyHz }) => frequencyHz >= WHISTLE_BAND.lowHz && frequencyHz <= WHISTLE_BAND.highHz,
  );
  return (
    hold.durationMs >= Math.max(MIN_WHISTLE_DURATION_MS, getHoldDurationMs(sensitivity)) &&
    inBandTones.length >= MIN_IN_BAND_FRACTION * tones.length &&
    computeMean(tones.map((tone) => tone.purityDb)) >= MIN_MEAN_PURITY_DB &&
    computeMean(tones.map((tone) => tone.prominenceDb)) >= MIN_MEAN_PROMINENCE_DB
  );
}

/** Fires once when a single tone of 1 to 4 kHz lasts 400 ms, or the hold time if that is longer. */
export function createWhistleDetector(): BlockDetector {
  let blocks: Float32Array[] = [];
  let candidate: Candidate | null = null;
  let confidence = 0;
  let dropoutMs = 0;
  let hasFired = false;

  return {
    process({ samples, timeMs }, sensitivity) {
      blocks.push(samples);
      if (blocks.length < SPECTRUM_BLOCK_COUNT) return null;
      const tone = measureTone(computeSpectrum(blocks));
      blocks = blocks.slice(HOP_BLOCK_COUNT);
      confidence = tone.confidence;

      dropoutMs = confidence >= getConfidenceThreshold(sensitivity) ? 0 : dropoutMs + HOP_MS;
      if (dropoutMs > MAX_DROPOUT_MS) candidate = null;
      if (dropoutMs >= RELEASE_DURATION_MS) hasFired = false;
      if (dropoutMs > 0 || hasFired) return null;

      const extendedCandidate = extendCandidate(candidate, tone, timeMs);
      hasFired = isWhistle(extendedCandidate, sensitivity);
      candidate = hasFired ? null : extendedCandidate;
      if (!hasFired) return null;
      return { gesture: 'whistle', confidence: extendedCandidate.hold.confidence, at: timeMs };
    },
    getReading: () => ({
      gesture: 'whistle',
      confidence,
      heldMs: candidate?.hold.durationMs ?? null,
      trackId: null,
    }),
    // `hasFired` is kept: a whistle that continues through the interruption is the same whistle.
    interrupt() {
      blocks = [];
      candidate = null;
      confidence = 0;
    },
  };
}
