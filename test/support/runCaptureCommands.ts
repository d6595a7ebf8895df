import fc from 'fast-check';
import { GESTURES, isPremiumGesture } from '../../src/domain/gestures';
import { BURST_COUNTS, FREE_COUNTDOWN_SEC } from '../../src/domain/settings';
import { TRIGGER_ACTIONS } from '../../src/domain/triggerBindings';
import { delayCall, startCaptureActor, type CaptureHarness } from './startCaptureActor';

const OPERATIONS = [
  'takePhoto',
  'savePhoto',
  'beginRecording',
  'startRecording',
  'finishRecording',
] as const;
const OUTCOMES = ['succeeds', 'rejects', 'isSlow', 'isLate', 'neverSettles'] as const;
const DELAYS_MS = { isSlow: 700, isLate: 20_000, neverSettles: Infinity };

type Operation = (typeof OPERATIONS)[number];
type Outcome = (typeof OUTCOMES)[number];

const bindingArbitrary = fc.record({
  enabled: fc.constantFrom(true, true, false),
  action: fc.constantFrom(...TRIGGER_ACTIONS),
});

const commandArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.record({ gesture: fc.constantFrom(...GESTURES) }) },
  { weight: 6, arbitrary: fc.record({ elapsedMs: fc.constantFrom(0, 300, 1000, 3000, 16_000) }) },
  {
    weight: 3,
    arbitrary: fc.record({
      event: fc.constantFrom('shutterPressed', 'shutterPressed', 'appDeactivated'),
    }),
  },
  { weight: 2, arbitrary: fc.record({ isCameraRunning: fc.constantFrom(true, true, false) }) },
  {
    weight: 2,
    arbitrary: fc.record({
      operation: fc.constantFrom(...OPERATIONS),
      outcome: fc.constantFrom(...OUTCOMES),
    }),
  },
  fc.record({ isPremium: fc.boolean() }),
  fc.record({ hasClosedEyes: fc.boolean() }),
  fc.record({ freeSpaceBytes: fc.constantFrom(64e9, 1e8, null) }),
);

/** Settings, then triggers, taps, time, backgrounding, lapses and service failures in any order. */
export const scenarioArbitrary = fc.record({
  plan: fc.constantFrom('monthly', 'monthly', undefined),
  settings: fc.record({
    countdownSec: fc.integer({ min: 1, max: 4 }),
    burstCount: fc.constantFrom(...BURST_COUNTS),
    captureMode: fc.constantFrom('photo', 'video'),
  }),
  bindings: fc.record(Object.fromEntries(GESTURES.map((gesture) => [gesture, bindingArbitrary]))),
  commands: fc.array(commandArbitrary, { minLength: 5, maxLength: 30, size: 'max' }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Makes each service call follow `outcomes`, and returns the recordings that were never stopped. */
function injectOutcomes({ camera, shots }: CaptureHarness, outcomes: Map<Operation, Outcome>) {
  const unstoppedRecordings = new Set<object>();
  const { takePhoto, startRecording } = camera;
  const { savePhoto, beginRecording } = shots;

  async function applyOutcome<Result>(operation: Operation, call: () => Promise<Result>) {
    const outcome = outcomes.get(operation) ?? 'succeeds';
    if (outcome === 'rejects') throw new Error(`${operation} failed`);
    return outcome === 'succeeds' ? call() : delayCall(call, DELAYS_MS[outcome])();
  }

  camera.takePhoto = () => applyOutcome('takePhoto', takePhoto);
  shots.beginRecording = (details) => applyOutcome('beginRecording', () => beginRecording(details));
  shots.savePhoto = (uri, details) =>
    applyOutcome('savePhoto', () => savePhoto(uri, details)).catch(() => ({ status: 'failed' }));
  camera.startRecording = async (options) => {
    const recording = await applyOutcome('startRecording', () => startRecording(options));
    unstoppedRecordings.add(recording);
    return {
      stop() {
        unstoppedRecordings.delete(recording);
        recording.stop();
      },
      finished: applyOutcome('finishRecording', () => recording.finished).catch(
        () => 'interrupted',
      ),
    };
  };
  return unstoppedRecordings;
}

/** Returns a list that receives each premium action that starts while `isPremium` returns false. */
function trackUnpaidActions({ actor, shots }: CaptureHarness, isPremium: () => boolean) {
  const unpaidActions: string[] = [];
  const { beginRecording } = shots;

  shots.beginRecording = (details) => {
    if (!isPremium()) unpaidActions.push('recording');
    return beginRecording(details);
  };
  actor.on('*', (signal) => {
    if (isPremium()) return;
    const { trigger, countdownSec } = actor.getSnapshot().context.request;
    const isFirstTick = signal.type === 'countdownTicked' && signal.remainingSec === countdownSec;
    const isPremiumTrigger = trigger !== 'manual' && isPremiumGesture(trigger);
    if (isFirstTick && countdownSec !== FREE_COUNTDOWN_SEC) unpaidActions.push('custom countdown');
    if ((isFirstTick || signal.type === 'shutterOpened') && isPremiumTrigger)
      unpaidActions.push(trigger);
  });
  return unpaidActions;
}

/** Runs the scenario under fake timers until nothing is pending, and reports what happened. */
export async function runCaptureCommands({ commands, ...seed }: Scenario) {
  const capture = startCaptureActor(seed);
  const outcomes = new Map<Operation, Outcome>();
  let isPremium = seed.plan !== undefined;
  const unstoppedRecordings = injectOutcomes(capture, outcomes);
  const unpaidActions = trackUnpaidActions(capture, () => isPremium);

  // A gesture permits one countdown, while it is being sent.
  let isCountdownPermitted = false;
  let untriggeredCountdownCount = 0;
  capture.actor.on('countdownTicked', ({ remainingSec }) => {
    if (remainingSec < capture.actor.getSnapshot().context.request.countdownSec) return;
    if (!isCountdownPermitted) untriggeredCountdownCount += 1;
    isCountdownPermitted = false;
  });

  for (const command of commands) {
    isCountdownPermitted = 'gesture' in command;
    if ('gesture' in command) capture.sendGesture(command.gesture);
    else if ('elapsedMs' in command) await jest.advanceTimersByTimeAsync(command.elapsedMs);
    else if ('event' in command) capture.actor.send({ type: command.event });
    else if ('isCameraRunning' in command) capture.setCameraRunning(command.isCameraRunning);
    else if ('operation' in command) outcomes.set(command.operation, command.outcome);
    else if ('hasClosedEyes' in command) capture.setEyesClosed(command.hasClosedEyes);
    else if ('freeSpaceBytes' in command)
      capture.fileStorage.freeSpaceBytes = command.freeSpaceBytes;
    else capture.setPremium((isPremium = command.isPremium));
  }

  isCountdownPermitted = false;
  await jest.runAllTimersAsync();
  return {
    finalPhase: capture.getPhase(),
    savedKinds: capture.savedShots.map((shot) => shot.kind),
    unpaidActions,
    unstoppedRecordingCount: unstoppedRecordings.size,
    untriggeredCountdownCount,
  };
}
