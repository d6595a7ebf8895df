import { getConfidenceThreshold, getGestureThreshold, getHoldDurationMs } from './sensitivity';

const SENSITIVITIES = [1, 2, 3, 4, 5];

test('the confidence threshold runs from 0.55 to 0.87', () => {
  expect(SENSITIVITIES.map(getConfidenceThreshold)).toEqual([0.55, 0.63, 0.71, 0.79, 0.87]);
});

test('the hold time is 150 ms per step', () => {
  expect(SENSITIVITIES.map(getHoldDurationMs)).toEqual([150, 300, 450, 600, 750]);
});

test.each([
  ['clap', 1, 0.71],
  ['nod', 5, 0.87],
  ['blink', 1, 0.55],
] as const)('the threshold of a %s at sensitivity %i is %p', (gesture, sensitivity, expected) => {
  expect(getGestureThreshold(gesture, sensitivity)).toBe(expected);
});
