import { createActor } from 'xstate';
import { getEffectiveSettings } from '../../src/domain/effectiveSettings';
import type { Gesture } from '../../src/domain/gestures';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { CaptureDetails, MediaKind, Shot } from '../../src/domain/shot';
import { parseBindings } from '../../src/domain/triggerBindings';
import { captureMachine } from '../../src/features/camera/capture/captureMachine';
import type { CaptureSignal } from '../../src/features/camera/capture/captureTypes';
import { selectCaptureView } from '../../src/features/camera/capture/captureView';
import type { PendingRecording, SaveResult } from '../../src/state/shots/types';
import { createFakeCapture } from '../fakes/capture';
import { createFakeSystem } from '../fakes/device';
import { createFakeFileStorage } from '../fakes/fileStorage';
import type { Seed } from '../fakes/seedServices';

/** Starts an armed capture machine on a fake camera. Call it under fake timers. */
export function startCaptureActor({ settings, bindings, plan }: Seed = {}) {
  const fileStorage = createFakeFileStorage();
  const camera = createFakeCapture(fileStorage, () => true);
  const savedShots: Shot[] = [];
  const signals: CaptureSignal[] = [];

  async function saveFile(
    uri: string,
    kind: MediaKind,
    details: CaptureDetails,
  ): Promise<SaveResult> {
    const metadata = fileStorage.files.get(uri)?.metadata;
    if (!metadata) return { status: 'failed' };
    const shot = { ...details, ...metadata, kind } as Shot;
    savedShots.push(shot);
    return { status: 'saved', shot };
  }

  const shots = {
    savePhoto: (uri: string, details: CaptureDetails) => saveFile(uri, 'photo', details),
    beginRecording: async (details: CaptureDetails) =>
      ({ ...details, fileName: `${fileStorage.files.size}.mov` }) as PendingRecording,
    saveRecording: (pending: PendingRecording) =>
      saveFile(fileStorage.getUri(pending.fileName), 'video', pending),
  };

  function getPlanInput(isPremium: boolean) {
    const storedSettings = { ...DEFAULT_SETTINGS, ...settings };
    return {
      isPremium,
      settings: getEffectiveSettings(storedSettings, parseBindings(bindings), isPremium),
    };
  }

  const dependencies = { camera, fileStorage, shots, system: createFakeSystem() };
  const actor = createActor(captureMachine, {
    input: { dependencies, ...getPlanInput(plan !== undefined) },
  });
  actor.on('*', (signal) => signals.push(signal));
  actor.start();
  actor.send({ type: 'cameraChanged', isCameraRunning: true });

  return {
    ...dependencies,
    actor,
    savedShots,
    getPhase: () => selectCaptureView(actor.getSnapshot()).phase,
    getSignals: (type: CaptureSignal['type']) => signals.filter((signal) => signal.type === type),
    getNotices: () =>
      signals.flatMap((signal) => (signal.type === 'noticeRaised' ? signal.notice : [])),
    sendGesture: (gesture: Gesture) => actor.send({ type: 'gestureDetected', gesture }),
    pressShutter: () => actor.send({ type: 'shutterPressed' }),
    setCameraRunning: (isCameraRunning: boolean) =>
      actor.send({ type: 'cameraChanged', isCameraRunning }),
    setEyesClosed: (hasClosedEyes: boolean) => actor.send({ type: 'eyesChanged', hasClosedEyes }),
    setPremium: (isPremium: boolean) =>
      actor.send({ type: 'settingsChanged', ...getPlanInput(isPremium) }),
  };
}

export type CaptureHarness = ReturnType<typeof startCaptureActor>;

/** Returns `call`, started `delayMs` late. With Infinity, it never settles. */
export function delayCall<Arguments extends unknown[], Result>(
  call: (...callArguments: Arguments) => Promise<Result>,
  delayMs: number,
) {
  return async (...callArguments: Arguments) => {
    await new Promise((resolve) => delayMs !== Infinity && setTimeout(resolve, delayMs));
    return call(...callArguments);
  };
}
