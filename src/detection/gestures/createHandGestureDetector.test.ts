import { createHand, createObservation } from '../../../test/fakes/observations';
import { runGestureDetector } from '../../../test/support/runGestureDetector';
import { createHandGestureDetector } from './createHandGestureDetector';
import { createFrameClock } from './frameClock';

const PALM = { hands: [createHand('openPalm')] };
const OTHER_PALM = { hands: [createHand('openPalm', { trackId: 202 })] };
const BOTH_PALMS = { hands: [...PALM.hands, ...OTHER_PALM.hands] };
const FIST = { hands: [createHand('fist')] };
const NO_HAND = { hands: [] };

function countEvents(...steps) {
  return runGestureDetector(steps).events.length;
}

/** Feeds one of `scores` every 50 ms. */
function countEventsForScores(scores, sensitivity) {
  const advanceClock = createFrameClock();
  const detect = createHandGestureDetector('openPalm', (hand) => hand.score);
  return scores.flatMap((score, index) => {
    const observation = createObservation({
      timestampMs: 50 * index,
      hands: [{ trackId: 1, score }],
    });
    return detect(observation, advanceClock(observation), sensitivity).events;
  }).length;
}

describe.each([
  [1, 0.55, 150],
  [2, 0.63, 300],
  [3, 0.71, 450],
  [4, 0.79, 600],
  [5, 0.87, 750],
])('at sensitivity %d', (sensitivity, threshold, holdMs) => {
  test.each(['openPalm', 'thumbsUp'])(`%s fires after ${holdMs} ms`, (gesture) => {
    const { events } = runGestureDetector([[1000, { hands: [createHand(gesture)] }]], {
      sensitivity,
    });

    expect(events).toMatchObject([{ gesture, at: holdMs }]);
  });

  test(`fires at a confidence of ${threshold}`, () => {
    expect(countEventsForScores(Array(20).fill(threshold), sensitivity)).toBe(1);
  });

  test(`does not fire below a confidence of ${threshold}`, () => {
    expect(countEventsForScores(Array(20).fill(threshold - 0.001), sensitivity)).toBe(0);
  });
});

describe('hold', () => {
  test('is reported with its hand', () => {
    const { readings } = runGestureDetector([
      [250, { hands: [...FIST.hands, ...OTHER_PALM.hands] }],
    ]);

    expect(readings.openPalm).toMatchObject({ heldMs: 200, trackId: 202 });
  });

  test('is no longer reported once it has fired', () => {
    expect(runGestureDetector([[1000, PALM]]).readings.openPalm.heldMs).toBeNull();
  });

  test('survives one missed observation', () => {
    expect(countEvents([300, PALM], [50, NO_HAND], [300, PALM])).toBe(1);
  });

  test('restarts after two missed observations', () => {
    expect(countEvents([300, PALM], [100, NO_HAND], [300, PALM])).toBe(0);
  });

  test('restarts after one score below the threshold', () => {
    expect(countEvents([300, PALM], [50, FIST], [300, PALM])).toBe(0);
  });

  test('is not shared between hands', () => {
    expect(countEvents([300, PALM], [300, OTHER_PALM])).toBe(0);
  });

  test.each([500, 2000])('does not include a gap in frames of %d ms', (gapMs) => {
    expect(countEvents([200, PALM], [gapMs, null], [200, PALM])).toBe(0);
  });

  test('completes at 3 frames a second', () => {
    expect(runGestureDetector([[1000, PALM]], { intervalMs: 333 }).gestures).toEqual(['openPalm']);
  });
});

describe('a held gesture fires once', () => {
  test('however long it is held', () => {
    expect(countEvents([20_000, PALM])).toBe(1);
  });

  test('when its landmarks are wrong for a moment', () => {
    expect(countEvents([1000, PALM], [200, FIST], [1000, PALM])).toBe(1);
  });

  test('when its score wavers around the threshold', () => {
    const scores = [0.8, 0.6, 0.8].flatMap((score) => Array(30).fill(score));

    expect(countEventsForScores(scores, 3)).toBe(1);
  });

  test('when its track is lost and comes back under a new id', () => {
    expect(countEvents([1000, PALM], [700, NO_HAND], [3000, OTHER_PALM])).toBe(1);
  });

  test('when the camera restarts with another frame size', () => {
    const frameSize = { width: 720, height: 1280 };

    expect(
      countEvents(
        [1000, PALM],
        [2000, null],
        [1500, { frameSize }],
        [3000, { ...OTHER_PALM, frameSize }],
      ),
    ).toBe(1);
  });

  test('when it is disabled and enabled again', () => {
    expect(countEvents([1000, PALM], [2000, PALM, { enabledGestures: [] }], [1000, PALM])).toBe(1);
  });
});

describe('a gesture fires again', () => {
  test('after the hand closes', () => {
    expect(countEvents([1000, PALM], [400, FIST], [1000, PALM])).toBe(2);
  });

  test('after the hand leaves the frame', () => {
    expect(countEvents([1000, PALM], [1100, NO_HAND], [1000, OTHER_PALM])).toBe(2);
  });

  test('for a second hand while the first is still held', () => {
    expect(countEvents([1000, PALM], [1000, BOTH_PALMS])).toBe(2);
  });
});
