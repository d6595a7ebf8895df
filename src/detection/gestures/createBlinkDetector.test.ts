import { createFace } from '../../../test/fakes/observations';
import { runGestureDetector } from '../../../test/support/runGestureDetector';

function createScene(eyeOpenProbabilities, overrides = {}) {
  return { faces: [createFace({ eyeOpenProbabilities, ...overrides })] };
}

function createPairScene(firstEyes, secondEyes) {
  return {
    faces: [firstEyes, secondEyes].map((eyeOpenProbabilities, trackId) =>
      createFace({ trackId, eyeOpenProbabilities }),
    ),
  };
}

const OPEN = createScene([1, 1]);
const CLOSED = createScene([0, 0]);

/** Shows `steps` between two periods of open eyes. */
function detectGestures(steps, options = {}) {
  return runGestureDetector([[200, OPEN], ...steps, [200, OPEN]], options).gestures;
}

test('fires when the eyes reopen', () => {
  const { events } = runGestureDetector([
    [200, OPEN],
    [800, CLOSED],
    [200, OPEN],
  ]);

  expect(events).toEqual([{ gesture: 'blink', confidence: 1, at: 1000 }]);
});

test('reports a growing hold while the eyes stay closed', () => {
  const { readings } = runGestureDetector([
    [200, OPEN],
    [1050, CLOSED],
  ]);

  expect(readings.blink).toEqual({ gesture: 'blink', confidence: 1, heldMs: 1000, trackId: 1 });
});

test('ignores a natural blink', () => {
  expect(detectGestures([[300, CLOSED]])).toEqual([]);
});

test('accepts a natural blink at sensitivity 1', () => {
  expect(detectGestures([[300, CLOSED]], { sensitivity: 1 })).toEqual(['blink']);
});

test.each([
  [0, 1],
  [1, 0],
])('ignores a wink with open probabilities %d and %d', (first, second) => {
  expect(detectGestures([[800, createScene([first, second])]])).toEqual([]);
});

test.each([
  [0.29, ['blink']],
  [0.3, []],
])('with one open probability of %d, fires %j', (probability, expected) => {
  expect(detectGestures([[800, createScene([0, probability])]], { sensitivity: 1 })).toEqual(
    expected,
  );
});

test('ignores a squint in which both eyes are almost closed', () => {
  expect(detectGestures([[800, createScene([0.25, 0.25])]])).toEqual([]);
});

test('ignores a closure of more than 3 s', () => {
  expect(detectGestures([[3100, CLOSED]])).toEqual([]);
});

test('ignores a closure whose start was not seen', () => {
  expect(
    runGestureDetector([
      [800, CLOSED],
      [200, OPEN],
    ]).gestures,
  ).toEqual([]);
});

test('fires when the eyes reopen slowly', () => {
  expect(
    detectGestures([
      [800, CLOSED],
      [200, createScene([0.35, 0.35])],
    ]),
  ).toEqual(['blink']);
});

test('fires when the eyes reopen only into a wide smile', () => {
  const steps = [
    [200, OPEN],
    [800, CLOSED],
    [200, createScene([0.45, 0.45])],
  ];

  expect(runGestureDetector(steps).gestures).toEqual(['blink']);
});

test('restarts the hold when the eyes half open', () => {
  expect(
    detectGestures([
      [400, CLOSED],
      [50, createScene([0.35, 0.35])],
      [400, CLOSED],
    ]),
  ).toEqual([]);
});

test.each([
  ['turned far away', { yawDegrees: 45 }],
  ['looking down', { pitchDegrees: -12 }],
])('ignores a closure on a face that is %s', (_, pose) => {
  expect(detectGestures([[800, createScene([0, 0], pose)]])).toEqual([]);
});

test('fires on a face that the camera always sees from above', () => {
  const open = createScene([1, 1], { pitchDegrees: -15 });
  const closed = createScene([0, 0], { pitchDegrees: -15 });

  expect(
    runGestureDetector([
      [200, open],
      [800, closed],
      [200, open],
    ]).gestures,
  ).toEqual(['blink']);
});

test('does not treat missing eye data as closed', () => {
  expect(detectGestures([[800, createScene(null)]])).toEqual([]);
});

test('keeps the hold through one frame without eye data', () => {
  expect(
    detectGestures([
      [300, CLOSED],
      [50, createScene(null)],
      [300, CLOSED],
    ]),
  ).toEqual(['blink']);
});

test('does not count a gap in frames as closure time', () => {
  expect(
    detectGestures([
      [100, CLOSED],
      [600, null],
      [100, CLOSED],
    ]),
  ).toEqual([]);
});

describe('with two faces', () => {
  const bothOpen = [200, createPairScene([1, 1], [1, 1])];

  test('fires for either face', () => {
    const steps = [bothOpen, [800, createPairScene([1, 1], [0, 0])], bothOpen];

    expect(runGestureDetector(steps).gestures).toEqual(['blink']);
  });

  test('does not combine their winks', () => {
    const steps = [bothOpen, [800, createPairScene([0, 1], [1, 0])], bothOpen];

    expect(runGestureDetector(steps).gestures).toEqual([]);
  });

  test('does not add up their closures', () => {
    const steps = [
      bothOpen,
      [300, createPairScene([0, 0], [1, 1])],
      [300, createPairScene([1, 1], [0, 0])],
      bothOpen,
    ];

    expect(runGestureDetector(steps).gestures).toEqual([]);
  });
});
