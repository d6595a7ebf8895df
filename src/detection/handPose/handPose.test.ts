import fc from 'fast-check';
import { createHand } from '../../../test/fakes/observations';
import { scoreOpenPalm, scoreThumbsUp } from './handPose';
import { FINGERS, INDEX_FINGER, LITTLE_FINGER, MIDDLE_FINGER, THUMB } from './landmarkIndices';

const LOWEST_THRESHOLD = 0.55;
const HIGHEST_THRESHOLD = 0.87;
const PALM = createHand('openPalm');
const THUMBS_UP = createHand('thumbsUp');
const FIST = createHand('fist');

function mapLandmarks(hand, mapPoint) {
  return { ...hand, landmarks: hand.landmarks.map(mapPoint) };
}

function rotateHand(hand, degrees) {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return mapLandmarks(hand, ({ x, y, z }) => ({
    x: x * cosine - y * sine,
    y: x * sine + y * cosine,
    z,
  }));
}

function mirrorHand(hand) {
  return mapLandmarks(hand, (point) => ({ ...point, x: -point.x }));
}

function moveLandmark(hand, movedIndex, target) {
  return mapLandmarks(hand, (point, index) => (index === movedIndex ? target : point));
}

function closeFingerGaps(hand) {
  return mapLandmarks(hand, (point, index) => {
    const finger = FINGERS.find(({ knuckle, tip }) => index > knuckle && index <= tip);
    return finger ? { ...point, x: hand.landmarks[finger.knuckle].x } : point;
  });
}

function extendLittleFinger(hand) {
  const joint = hand.landmarks[LITTLE_FINGER.joint];
  return moveLandmark(hand, LITTLE_FINGER.tip, { ...joint, x: joint.x + 45 });
}

describe('scoreOpenPalm', () => {
  test.each([
    ['a right palm', PALM],
    ['a left palm', { ...mirrorHand(PALM), rightHandProbability: 0.02 }],
    ['a palm with its fingers together', closeFingerGaps(PALM)],
    ['a palm tilted by 30°', rotateHand(PALM, 30)],
  ])('accepts %s', (_, hand) => {
    expect(scoreOpenPalm(hand)).toBeGreaterThan(HIGHEST_THRESHOLD);
  });

  test.each([
    ['a fist', FIST],
    ['a thumbs up', THUMBS_UP],
    ['a hand that hangs down', rotateHand(PALM, 180)],
    ['a hand that lies sideways, as on a hip', rotateHand(PALM, 100)],
    ['the back of a hand, as on a shoulder', mirrorHand(PALM)],
    ['four fingers', moveLandmark(PALM, THUMB.tip, PALM.landmarks[MIDDLE_FINGER.knuckle])],
    ['an OK sign', moveLandmark(PALM, THUMB.tip, PALM.landmarks[INDEX_FINGER.tip])],
    ['one folded finger', moveLandmark(PALM, LITTLE_FINGER.tip, FIST.landmarks[LITTLE_FINGER.tip])],
  ])('rejects %s', (_, hand) => {
    expect(scoreOpenPalm(hand)).toBeLessThan(LOWEST_THRESHOLD);
  });
});

describe('scoreThumbsUp', () => {
  test.each([
    ['a right hand', THUMBS_UP],
    ['a left hand', mirrorHand(THUMBS_UP)],
    ['a hand tilted by 20°', rotateHand(THUMBS_UP, -20)],
  ])('accepts %s', (_, hand) => {
    expect(scoreThumbsUp(hand)).toBeGreaterThan(HIGHEST_THRESHOLD);
  });

  test.each([
    ['a fist', FIST],
    ['a fist on its side', rotateHand(FIST, -90)],
    ['a thumbs down', rotateHand(THUMBS_UP, 180)],
    ['a flat hand with its thumb on top', rotateHand(PALM, -90)],
    ['a "call me" sign', extendLittleFinger(THUMBS_UP)],
  ])('rejects %s', (_, hand) => {
    expect(scoreThumbsUp(hand)).toBeLessThan(LOWEST_THRESHOLD);
  });
});

test('a hand collapsed to one point scores 0', () => {
  const hand = mapLandmarks(PALM, () => ({ x: 1, y: 1, z: 0 }));

  expect([scoreOpenPalm(hand), scoreThumbsUp(hand)]).toEqual([0, 0]);
});

test('scores depend on neither the size nor the position of a hand', () => {
  const property = fc.property(
    fc.constantFrom(PALM, THUMBS_UP, FIST),
    fc.record({
      degrees: fc.nat(359),
      scale: fc.double({ min: 0.05, max: 20, noNaN: true }),
      offset: fc.nat(2000),
    }),
    (pose, { degrees, scale, offset }) => {
      const hand = rotateHand(pose, degrees);
      const movedHand = mapLandmarks(hand, ({ x, y, z }) => ({
        x: x * scale + offset,
        y: y * scale - offset,
        z: z * scale,
      }));

      expect(scoreOpenPalm(movedHand)).toBeCloseTo(scoreOpenPalm(hand));
      expect(scoreThumbsUp(movedHand)).toBeCloseTo(scoreThumbsUp(hand));
    },
  );

  fc.assert(property, { seed: 1 });
});
