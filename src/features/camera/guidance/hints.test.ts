import { createFace, createObservation } from '../../../../test/fakes/observations';
import { createFaceAtDistance } from '../../../../test/support/createFaceAtDistance';
import { parseBindings } from '../../../domain/triggerBindings';
import { isTooFarForBlink, selectHint } from './hints';

const NO_PROBLEMS = { isTooDark: false, isEmpty: false, isTooFar: false };
const TOO_FAR = { ...NO_PROBLEMS, isTooFar: true };

test.each([
  [2, false],
  [3, true],
])('at %i m, isTooFarForBlink is %p', (distanceMeters, expected) => {
  expect(
    isTooFarForBlink(createObservation({ faces: [createFaceAtDistance(distanceMeters)] })),
  ).toBe(expected);
});

test('a group is within range when one face is near', () => {
  expect(
    isTooFarForBlink(createObservation({ faces: [createFaceAtDistance(4), createFace()] })),
  ).toBe(false);
});

test('darkness takes priority over an empty frame', () => {
  const problems = { ...NO_PROBLEMS, isTooDark: true, isEmpty: true };

  expect(selectHint(problems, parseBindings({}), 'photo')).toEqual({ type: 'tooDark' });
});

test('does not suggest a disabled palm', () => {
  const bindings = parseBindings({ openPalm: { enabled: false } });

  expect(selectHint(TOO_FAR, bindings, 'photo')).toEqual({ type: 'tooFar', gesture: null });
});

test('does not mention a disabled blink', () => {
  expect(selectHint(TOO_FAR, parseBindings({ blink: { enabled: false } }), 'photo')).toBeNull();
});

test('names the start gesture in Video mode', () => {
  const bindings = parseBindings({ whistle: { enabled: true } });

  expect(selectHint(NO_PROBLEMS, bindings, 'video')).toEqual({
    type: 'videoStart',
    gesture: 'whistle',
  });
});
