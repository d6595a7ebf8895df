import { computeSine, createRoomNoise, createSignal, createWhistle } from '../../../test/fakes/pcm';
import { runSoundDetector, SAMPLE_RATE } from '../../../test/support/runSoundDetector';

const PAUSE = createRoomNoise(400, SAMPLE_RATE);

function createChord(durationMs, frequenciesHz) {
  return createSignal(durationMs, SAMPLE_RATE, (timeMs) =>
    frequenciesHz.reduce((sum, frequencyHz) => sum + 0.1 * computeSine(frequencyHz, timeMs), 0),
  );
}

test.each([
  [900, []],
  [1000, ['whistle']],
  [2500, ['whistle']],
  [4000, ['whistle']],
  [4200, []],
])('a tone of %d Hz fires %j', (frequencyHz, expected) => {
  expect(runSoundDetector([PAUSE, createChord(1000, [frequencyHz]), PAUSE]).gestures).toEqual(
    expected,
  );
});

test.each([
  [1, 370, []],
  [1, 410, ['whistle']],
  [3, 410, []],
  [3, 470, ['whistle']],
  [5, 700, []],
  [5, 770, ['whistle']],
])('at sensitivity %d, a whistle of %d ms fires %j', (sensitivity, durationMs, expected) => {
  const parts = [PAUSE, createWhistle(durationMs, SAMPLE_RATE), PAUSE];

  expect(runSoundDetector(parts, { sensitivity }).gestures).toEqual(expected);
});

test('fires on a rising whistle', () => {
  const glide = createSignal(
    700,
    SAMPLE_RATE,
    (timeMs) => 0.2 * computeSine(1200 + timeMs, timeMs),
  );

  expect(runSoundDetector([glide]).gestures).toEqual(['whistle']);
});

test('fires over mains hum', () => {
  expect(runSoundDetector([createChord(700, [60, 120, 180, 1800])]).gestures).toEqual(['whistle']);
});

test('ignores a tone with strong harmonics', () => {
  expect(runSoundDetector([createChord(1000, [600, 1200, 1800, 2400])]).gestures).toEqual([]);
});

test('ignores an alarm that jumps between two pitches', () => {
  const parts = [1200, 3000, 1200, 3000].map((frequencyHz) => createChord(250, [frequencyHz]));

  expect(runSoundDetector(parts).gestures).toEqual([]);
});

test('fires once for a long whistle', () => {
  expect(runSoundDetector([createWhistle(4000, SAMPLE_RATE)]).gestures).toEqual(['whistle']);
});

test('fires again after a pause', () => {
  const whistle = createWhistle(600, SAMPLE_RATE);

  expect(runSoundDetector([whistle, PAUSE, whistle]).gestures).toEqual(['whistle', 'whistle']);
});

test('reports the hold in progress', () => {
  const { readings } = runSoundDetector([createWhistle(320, SAMPLE_RATE)], {
    enabledGestures: ['whistle'],
  });

  expect(readings).toEqual([{ gesture: 'whistle', confidence: 1, heldMs: 304, trackId: null }]);
});
