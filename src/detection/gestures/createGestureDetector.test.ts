import fc from 'fast-check';
import { createFace, createGestureScene, createHand } from '../../../test/fakes/observations';
import { runGestureDetector } from '../../../test/support/runGestureDetector';
import { getConfidenceThreshold } from '../../domain/sensitivity';

const SEED = { seed: 1, numRuns: 200 };
const VISUAL_GESTURES = ['blink', 'openPalm', 'nod', 'headShake', 'thumbsUp'];
const AT_REST = { faces: [createFace()] };

const sensitivities = fc.integer({ min: 1, max: 5 });
const durationsMs = fc.integer({ min: 1, max: 1500 });
const scenes = fc.constantFrom(
  null,
  {},
  AT_REST,
  ...VISUAL_GESTURES.map((gesture) => (elapsedMs) => createGestureScene(gesture, elapsedMs)),
);
const stepLists = fc.array(fc.tuple(durationsMs, scenes));

test.each(VISUAL_GESTURES)('one %s fires that gesture and no other', (gesture) => {
  const steps = [
    [200, AT_REST],
    [1000, (elapsedMs) => createGestureScene(gesture, elapsedMs)],
    [200, AT_REST],
  ];

  expect(runGestureDetector(steps).gestures).toEqual([gesture]);
});

test('returns a reading for each enabled visual gesture', () => {
  const { readings } = runGestureDetector([[50, {}]], { enabledGestures: ['nod', 'clap'] });

  expect(readings).toEqual({ nod: { gesture: 'nod', confidence: 0, heldMs: null, trackId: null } });
});

test('every event is of an enabled gesture and reaches the threshold', () => {
  const property = fc.property(
    stepLists,
    sensitivities,
    fc.subarray(VISUAL_GESTURES),
    (steps, sensitivity, enabledGestures) =>
      runGestureDetector(steps, { sensitivity, enabledGestures }).events.every(
        ({ gesture, confidence }) =>
          enabledGestures.includes(gesture) && confidence >= getConfidenceThreshold(sensitivity),
      ),
  );

  fc.assert(property, SEED);
});

test("the origin of the camera's clock does not matter", () => {
  const property = fc.property(stepLists, fc.nat(), (steps, originMs) => {
    expect(runGestureDetector([[originMs, null], ...steps]).gestures).toEqual(
      runGestureDetector(steps).gestures,
    );
  });

  fc.assert(property, SEED);
});

test('a held thumbs up fires once through any gaps, track ids and frame sizes', () => {
  const heldScenes = fc.record({
    hands: fc.nat(3).map((trackId) => [createHand('thumbsUp', { trackId })]),
    frameSize: fc.constantFrom({ width: 960, height: 1280 }, { width: 720, height: 1280 }),
  });
  const property = fc.property(
    fc.array(fc.tuple(durationsMs, fc.option(heldScenes))),
    sensitivities,
    (steps, sensitivity) => {
      const firstStep = [1000, createGestureScene('thumbsUp', 0)];

      expect(runGestureDetector([firstStep, ...steps], { sensitivity }).gestures).toEqual([
        'thumbsUp',
      ]);
    },
  );

  fc.assert(property, SEED);
});
