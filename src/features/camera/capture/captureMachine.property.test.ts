import fc from 'fast-check';
import { runCaptureCommands, scenarioArbitrary } from '../../../../test/support/runCaptureCommands';

const scenarios = fc.sample(scenarioArbitrary, { seed: 20270109, numRuns: 10_000 });
const results: Awaited<ReturnType<typeof runCaptureCommands>>[] = [];

/** Returns the first scenario whose result matches `isViolation`. */
function findCounterexample(isViolation: (result: (typeof results)[number]) => boolean) {
  return scenarios[results.findIndex(isViolation)];
}

beforeAll(async () => {
  jest.useFakeTimers();
  for (const scenario of scenarios) results.push(await runCaptureCommands(scenario));
  jest.useRealTimers();
}, 600_000);

test.each(['photo', 'video'] as const)(
  'at least 1,000 of the 10,000 sequences save a %s',
  (kind) => {
    expect(results.filter((result) => result.savedKinds.includes(kind)).length).toBeGreaterThan(
      1000,
    );
  },
);

test('starts at most one countdown per trigger', () => {
  expect(findCounterexample((result) => result.untriggeredCountdownCount > 0)).toBeUndefined();
});

test('never leaves a recording unfinalized', () => {
  expect(findCounterexample((result) => result.unstoppedRecordingCount > 0)).toBeUndefined();
});

test('never starts a premium action for a free user', () => {
  expect(findCounterexample((result) => result.unpaidActions.length > 0)).toBeUndefined();
});

test('always returns to armed or idle', () => {
  expect(
    findCounterexample((result) => !['armed', 'idle'].includes(result.finalPhase)),
  ).toBeUndefined();
});
