import {
  computeSine,
  createClap,
  createNoiseSource,
  createRoomNoise,
  createSignal,
} from '../../../test/fakes/pcm';
import { runSoundDetector, SAMPLE_RATE } from '../../../test/support/runSoundDetector';

const CLAP = createClap(SAMPLE_RATE);
const ONSET_MS = 1000;

function getDecay(elapsedMs) {
  return Math.exp(-elapsedMs / 15);
}

/** Returns a source of noise whose energy is centered on `frequencyHz`. */
function createResonantNoise(frequencyHz, bandwidthHz) {
  const getNoise = createNoiseSource();
  const radius = Math.exp((-Math.PI * bandwidthHz) / SAMPLE_RATE);
  const feedback = 2 * radius * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE);
  let outputs = [0, 0];
  return () => {
    outputs = [
      (1 - radius) * getNoise() + feedback * outputs[0] - radius ** 2 * outputs[1],
      outputs[0],
    ];
    return outputs[0];
  };
}

function createBurst(getEnvelope, getValue = createNoiseSource()) {
  return createSignal(2000, SAMPLE_RATE, (timeMs) =>
    timeMs < ONSET_MS ? 0 : 0.5 * getEnvelope(timeMs - ONSET_MS) * getValue(timeMs),
  );
}

/** Returns steady noise that jumps by `riseDb` and decays back. */
function createTransient(riseDb) {
  const getNoise = createNoiseSource();
  return createSignal(1400, SAMPLE_RATE, (timeMs) => {
    const gain = timeMs < ONSET_MS ? 0 : 10 ** (riseDb / 20) * getDecay(timeMs - ONSET_MS);
    return 0.02 * Math.max(1, gain) * getNoise();
  });
}

test.each([
  [23, 3, ['clap']],
  [18, 3, []],
  [18, 1, []],
  [23, 5, []],
  [33, 5, ['clap']],
])(
  'a transient %d dB above the baseline at sensitivity %d fires %j',
  (riseDb, sensitivity, expected) => {
    expect(runSoundDetector([createTransient(riseDb)], { sensitivity }).gestures).toEqual(expected);
  },
);

test('the baseline follows the room as it gets quieter', () => {
  const loudNoise = createSignal(2000, SAMPLE_RATE, createNoiseSource());

  expect(runSoundDetector([loudNoise, createRoomNoise(1000, SAMPLE_RATE), CLAP]).gestures).toEqual([
    'clap',
  ]);
});

test.each([
  ['a cupped clap', createBurst(getDecay, createResonantNoise(1000, 700))],
  ['a clap in a reverberant room', createBurst((elapsedMs) => Math.exp(-elapsedMs / 100))],
])('fires on %s', (_, samples) => {
  expect(runSoundDetector([samples]).gestures).toEqual(['clap']);
});

test.each([
  ['noise that does not decay', createBurst(() => 1)],
  [
    'noise that builds up slowly',
    createBurst((elapsedMs) => getDecay(Math.abs(elapsedMs - 200) / 2)),
  ],
  ['a knock', createBurst(getDecay, createResonantNoise(200, 200))],
  [
    'a ringing glass',
    createBurst(getDecay, (timeMs) => computeSine(1500, timeMs) + computeSine(3100, timeMs)),
  ],
])('ignores %s', (_, samples) => {
  expect(runSoundDetector([samples]).gestures).toEqual([]);
});

test('fires once for continuous applause', () => {
  expect(runSoundDetector(Array(10).fill(CLAP)).gestures).toEqual(['clap']);
});

test('fires again after a pause', () => {
  expect(runSoundDetector([CLAP, createRoomNoise(1000, SAMPLE_RATE), CLAP]).gestures).toEqual([
    'clap',
    'clap',
  ]);
});

test('reports a graded confidence for a clap that is too soft', () => {
  const { readings } = runSoundDetector([createTransient(15)], { enabledGestures: ['clap'] });

  expect(readings[0].confidence).toBeGreaterThan(0.2);
  expect(readings[0].confidence).toBeLessThan(0.55);
});
