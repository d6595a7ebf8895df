const ROOM_NOISE_AMPLITUDE = 0.002;
const CLAP = { durationMs: 400, onsetMs: 150, decayMs: 10, amplitude: 0.9 };
const CLAP_BAND = { lowHz: 700, highHz: 3800, partialCount: 48 };
const WHISTLE = { frequencyHz: 1800, amplitude: 0.2 };

/** Returns a deterministic generator (Park–Miller) of values from -1 to 1. */
export function createNoiseSource(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 20_240_229;
  return () => {
    state = (state * 48_271) % modulus;
    return (2 * state) / modulus - 1;
  };
}

/** Samples `getValue` and adds the noise of a quiet room. */
export function createSignal(
  durationMs: number,
  sampleRate: number,
  getValue: (timeMs: number) => number,
): Float32Array {
  const getNoise = createNoiseSource();
  return Float32Array.from(
    { length: Math.round((durationMs * sampleRate) / 1000) },
    (_, index) => getValue((index * 1000) / sampleRate) + ROOM_NOISE_AMPLITUDE * getNoise(),
  );
}

export function computeSine(frequencyHz: number, timeMs: number): number {
  return Math.sin((2 * Math.PI * frequencyHz * timeMs) / 1000);
}

export function createRoomNoise(durationMs: number, sampleRate: number): Float32Array {
  return createSignal(durationMs, sampleRate, () => 0);
}

/** Returns 400 ms that contain one clap, with enough room noise around it to fire by itself. */
export function createClap(sampleRate: number): Float32Array {
  const { lowHz, highHz, partialCount } = CLAP_BAND;
  const getNoise = createNoiseSource();
  // A sum of partials has the same spectrum at every sample rate, unlike white noise.
  const partials = Array.from({ length: partialCount }, (_, index) => ({
    frequencyHz: lowHz + ((highHz - lowHz) * index) / partialCount,
    offsetMs: 10 * getNoise(),
  }));

  return createSignal(CLAP.durationMs, sampleRate, (timeMs) => {
    const elapsedMs = timeMs - CLAP.onsetMs;
    if (elapsedMs < 0 || elapsedMs > 10 * CLAP.decayMs) return 0;
    const sum = partials.reduce(
      (total, { frequencyHz, offsetMs }) => total + computeSine(frequencyHz, elapsedMs + offsetMs),
      0,
    );
    const envelope = CLAP.amplitude * Math.exp(-elapsedMs / CLAP.decayMs);
    return envelope * Math.tanh(sum / Math.sqrt(partialCount));
  });
}

export function createWhistle(durationMs: number, sampleRate: number): Float32Array {
  return createSignal(
    durationMs,
    sampleRate,
    (timeMs) => WHISTLE.amplitude * computeSine(WHISTLE.frequencyHz, timeMs),
  );
}
