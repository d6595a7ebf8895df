import { updateEyeOpenness } from './eyeOpenness';

/** Returns the open probability of `aspectRatio` after 2 s at `usualAspectRatio`. */
function measureOpenness(usualAspectRatio, aspectRatio) {
  return updateEyeOpenness([...Array(30).fill(usualAspectRatio), aspectRatio], aspectRatio);
}

test.each([
  ['a narrow eye', 0.16, 0.15],
  ['an eye narrowed by a smile', 0.3, 0.18],
  ['an eye that was wide with surprise', 0.5, 0.25],
])('%s is open', (_, usualAspectRatio, aspectRatio) => {
  expect(measureOpenness(usualAspectRatio, aspectRatio)).toBeGreaterThan(0.5);
});

test.each([
  ['a narrow eye', 0.16, 0.04],
  ['an eye blurred by distance or glasses', 0.32, 0.08],
])('%s can close', (_, usualAspectRatio, aspectRatio) => {
  expect(measureOpenness(usualAspectRatio, aspectRatio)).toBeLessThan(0.15);
});

test('a closure of 3 s does not become the baseline', () => {
  const history = [...Array(30).fill(0.32), ...Array(45).fill(0.08)];

  expect(updateEyeOpenness(history, 0.08)).toBe(measureOpenness(0.32, 0.08));
});

test('one wrong measurement does not open a closed eye', () => {
  expect(updateEyeOpenness([...Array(30).fill(0.3), 0.03, 0.03], 0.2)).toBe(0);
});

test('the history stops growing', () => {
  const history = [];

  for (let index = 0; index < 500; index++) updateEyeOpenness(history, 0.3);

  expect(history).toHaveLength(90);
});
