import { createFace } from '../../../test/fakes/observations';
import { runGestureDetector } from '../../../test/support/runGestureDetector';

describe.each([
  ['nod', 'pitchDegrees'],
  ['headShake', 'yawDegrees'],
])('%s', (gesture, axis) => {
  function createScene(degrees, trackId = 1) {
    return { faces: [createFace({ [axis]: degrees, trackId })] };
  }

  /** Moves linearly through `anglesDegrees`, then rests for 1 s. */
  function createSwings(anglesDegrees, swingMs = 200) {
    return anglesDegrees.map((degrees, index) => {
      const nextDegrees = anglesDegrees[index + 1];
      if (nextDegrees === undefined) return [1000, createScene(degrees)];
      return [
        swingMs,
        (elapsedMs) => createScene(degrees + ((nextDegrees - degrees) * elapsedMs) / swingMs),
      ];
    });
  }

  test.each([10, -10])('fires with confidence 0.71 on two reversals of %d°', (degrees) => {
    const { events } = runGestureDetector(createSwings([0, degrees, 0, degrees]));

    expect(events).toMatchObject([{ gesture, confidence: 0.71 }]);
  });

  test('ignores reversals under 10°, even at sensitivity 1', () => {
    expect(
      runGestureDetector(createSwings([0, 9.5, 0, 9.5, 0]), { sensitivity: 1 }).events,
    ).toEqual([]);
  });

  test.each([
    [12, 0],
    [18, 1],
  ])('at sensitivity 5, swings of %d° fire %d times', (degrees, eventCount) => {
    const { events } = runGestureDetector(createSwings([0, degrees, 0, degrees]), {
      sensitivity: 5,
    });

    expect(events).toHaveLength(eventCount);
  });

  test('ignores a single reversal', () => {
    expect(runGestureDetector(createSwings([0, 25, 0])).events).toEqual([]);
  });

  test('ignores the wind-up to a single large movement', () => {
    expect(runGestureDetector(createSwings([0, 11, -30, 0])).events).toEqual([]);
  });

  test.each([
    [1000, 1],
    [1300, 0],
  ])('reversals %d ms apart fire %d times', (intervalMs, eventCount) => {
    const steps = [
      createSwings([0, 10])[0],
      createSwings([10, 0], intervalMs)[0],
      ...createSwings([0, 10]),
    ];

    expect(runGestureDetector(steps).events).toHaveLength(eventCount);
  });

  test('ignores landmark jumps that last one frame', () => {
    const steps = [0, 0, 20, 0, 0, 0, 20, 0, 0].map((degrees) => [50, createScene(degrees)]);

    expect(runGestureDetector(steps).events).toEqual([]);
  });

  test('ignores a face that is turned far away', () => {
    expect(runGestureDetector(createSwings([40, 55, 40, 55])).events).toEqual([]);
  });

  test('does not combine the angles of two faces', () => {
    const faces = [...createScene(-15, 1).faces, ...createScene(15, 2).faces];

    expect(runGestureDetector([[2000, { faces }]]).events).toEqual([]);
  });

  test('fires once while the movement continues', () => {
    const anglesDegrees = Array(20).fill([-10, 10]).flat();

    expect(runGestureDetector(createSwings(anglesDegrees)).gestures).toEqual([gesture]);
  });

  test('fires again after the head rests', () => {
    const swings = createSwings([0, 15, -15, 0]);

    expect(runGestureDetector([...swings, ...swings]).gestures).toEqual([gesture, gesture]);
  });

  test('reports a graded confidence for a movement that is too small', () => {
    const { readings } = runGestureDetector(createSwings([0, 5, 0, 5, 5]).slice(0, -1));

    expect(readings[gesture].confidence).toBeCloseTo(0.71 / 2);
  });
});

test('a diagonal movement fires only the gesture of its larger axis', () => {
  const createScene = (elapsedMs) => {
    const swing = Math.sin(elapsedMs / 100);
    return { faces: [createFace({ yawDegrees: 20 * swing, pitchDegrees: 12 * swing })] };
  };

  expect(runGestureDetector([[1500, createScene]]).gestures).toEqual(['headShake']);
});
