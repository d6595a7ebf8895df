import { findRegressions, selectQuickSubset } from './quickMode';

const ITEM = { expected: [{ gesture: 'blink' }] };

test('accepts results within the recorded limits', () => {
  expect(
    findRegressions('blink-range', [{ item: ITEM, events: [{ gesture: 'blink', at: 0 }] }]),
  ).toEqual([]);
});

test('reports a count over its limit', () => {
  expect(findRegressions('blink-range', [{ item: ITEM, events: [] }])).toEqual([
    'Regression in blink-range: 1 missed events, limit 0',
  ]);
});

test('rejects a data set in which no file belongs to the subset', () => {
  expect(() => selectQuickSubset({ name: 'sounds', items: [] })).toThrow(
    'No file of sounds matches',
  );
});
