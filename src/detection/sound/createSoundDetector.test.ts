import fc from 'fast-check';
import { createClap, createRoomNoise, createWhistle } from '../../../test/fakes/pcm';
import { runSoundDetector, SAMPLE_RATE } from '../../../test/support/runSoundDetector';

const CLAP = createClap(SAMPLE_RATE);
const WHISTLE = createWhistle(800, SAMPLE_RATE);
const ROOM_NOISE = createRoomNoise(1000, SAMPLE_RATE);

test.each([8000, 11_025, 16_000, 22_050, 44_100, 48_000, 96_000])(
  'detects both sounds at %d Hz',
  (sampleRate) => {
    const parts = [createClap(sampleRate), createWhistle(800, sampleRate)];

    expect(runSoundDetector(parts, { sampleRate }).gestures).toEqual(['clap', 'whistle']);
  },
);

test('the buffer length does not change the events', () => {
  const expected = runSoundDetector([CLAP, WHISTLE]).events;
  const property = fc.property(fc.integer({ min: 1, max: 10_000 }), (bufferLength) => {
    expect(runSoundDetector([CLAP, WHISTLE], { bufferLength }).events).toEqual(expected);
  });

  fc.assert(property, { seed: 1, numRuns: 25 });
});

test('steady noise fires nothing at any level', () => {
  const property = fc.property(fc.nat(500), (gain) => {
    const noise = ROOM_NOISE.map((sample) => gain * sample);

    expect(runSoundDetector([noise], { sensitivity: 1 }).events).toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 25 });
});

test('reports a confidence of 0 for digital silence', () => {
  expect(runSoundDetector([new Float32Array(SAMPLE_RATE)]).readings).toMatchObject([
    { confidence: 0 },
    { confidence: 0 },
  ]);
});

test('ignores a disabled sound', () => {
  expect(runSoundDetector([CLAP, WHISTLE], { enabledGestures: ['whistle'] }).gestures).toEqual([
    'whistle',
  ]);
});

test('rejects a sample rate of 0', () => {
  expect(() => runSoundDetector([CLAP], { sampleRate: 0 })).toThrow(
    'sampleRate must be positive, received 0',
  );
});

describe('skip', () => {
  test('advances time', () => {
    const [event] = runSoundDetector([CLAP]).events;

    expect(runSoundDetector([{ skipped: ROOM_NOISE }, CLAP]).events).toMatchObject([
      { at: event.at + 1000 },
    ]);
  });

  test('discards a clap in progress', () => {
    const firstHalf = CLAP.subarray(0, CLAP.length / 2);

    expect(runSoundDetector([firstHalf, { skipped: WHISTLE }, ROOM_NOISE]).events).toEqual([]);
  });

  test('discards a whistle in progress', () => {
    const shortWhistle = createWhistle(300, SAMPLE_RATE);

    expect(
      runSoundDetector([shortWhistle, { skipped: shortWhistle }, shortWhistle]).events,
    ).toEqual([]);
  });

  test('keeps loud playback out of the baseline', () => {
    expect(runSoundDetector([ROOM_NOISE, { skipped: WHISTLE }, CLAP]).gestures).toEqual(['clap']);
  });

  test('does not release a whistle that has fired', () => {
    expect(runSoundDetector([WHISTLE, { skipped: WHISTLE }, WHISTLE]).gestures).toEqual([
      'whistle',
    ]);
  });
});
