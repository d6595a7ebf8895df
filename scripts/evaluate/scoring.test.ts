import { tallyResults } from './scoring';

const TIMED_BLINK = { gesture: 'blink', startMs: 1000, endMs: 2000 };

function tallyBlinks(expected, events) {
  return tallyResults([{ item: { expected }, events }], 'blink');
}

test.each([1000, 3000])('an event at %d ms matches', (at) => {
  expect(tallyBlinks([TIMED_BLINK], [{ gesture: 'blink', at }])).toEqual({
    expectedCount: 1,
    detectedCount: 1,
    falseTriggerCount: 0,
  });
});

test.each([999, 3001])('an event at %d ms is a false trigger', (at) => {
  expect(tallyBlinks([TIMED_BLINK], [{ gesture: 'blink', at }])).toEqual({
    expectedCount: 1,
    detectedCount: 0,
    falseTriggerCount: 1,
  });
});

test('another gesture does not match', () => {
  expect(tallyBlinks([TIMED_BLINK], [{ gesture: 'nod', at: 1500 }]).detectedCount).toBe(0);
});

test('an optional event counts toward neither recall nor false triggers', () => {
  expect(
    tallyBlinks([{ ...TIMED_BLINK, optional: true }], [{ gesture: 'blink', at: 1500 }]),
  ).toEqual({ expectedCount: 0, detectedCount: 0, falseTriggerCount: 0 });
});
