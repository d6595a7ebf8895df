import { createFace } from '../../../../test/fakes/observations';
import { describeScene } from './describeScene';

function createFaceAt(x: number, y: number) {
  return createFace({ box: { x, y, width: 0.1, height: 0.1 } });
}

test('asks an absent user to step into frame', () => {
  expect(describeScene([], null, 'blink')).toBe('No face in view. Step into frame.');
});

test.each([
  [0.1, 0.4, 'Move to your left.'],
  [0.8, 0.4, 'Move to your right.'],
  [0.45, 0, 'Step back.'],
  [0.45, 0.8, 'Tilt the phone down.'],
  [0.45, 0.4, 'Blink slowly.'],
])('for a face at %p, %p says "%s"', (x, y, expectedInstruction) => {
  expect(describeScene([createFaceAt(x, y)], null, 'blink')).toBe(
    `1 face in frame. ${expectedInstruction}`,
  );
});

test('asks a group that fills the frame to step back', () => {
  expect(describeScene([createFaceAt(0, 0.4), createFaceAt(0.9, 0.4)], null, 'blink')).toBe(
    '2 faces in frame. Step back.',
  );
});

test('reads the distance hint', () => {
  const hint = { type: 'tooFar', gesture: 'openPalm' } as const;

  expect(describeScene([createFaceAt(0.45, 0.4)], hint, 'blink')).toBe(
    '1 face in frame. Too far to see a blink. Show your palm.',
  );
});
