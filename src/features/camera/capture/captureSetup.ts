import { assign, enqueueActions, fromPromise, setup } from 'xstate';
import { getCaptureStartGestures, getVideoStopGestures } from '../../../domain/triggerBindings';
import type { SaveResult } from '../../../state/shots/types';
import { createGestureRequest, createManualRequest, type CaptureRequest } from './captureRequest';
import type {
  CaptureActorInput,
  CaptureContext,
  CaptureEvent,
  CaptureMachineInput,
  CaptureSignal,
} from './captureTypes';
import { photoActor } from './photoActor';
import { recorderActor } from './recorderActor';
import { isStorageLow } from './recordingLimits';

export const COOLDOWN_MS = 2000;

type RequestContext = Omit<
  CaptureContext,
  keyof CaptureMachineInput | 'isCameraRunning' | 'hasClosedEyes'
>;

function createRequestContext(request: CaptureRequest): RequestContext {
  return {
    request,
    remainingSec: request.countdownSec,
    elapsedSec: 0,
    pendingSaves: [],
    isBurstCancelled: false,
    savedShots: [],
    notice: null,
  };
}

export function createInitialContext(input: CaptureMachineInput): CaptureContext {
  const requestContext = createRequestContext(createManualRequest(input.settings));
  return { ...input, ...requestContext, isCameraRunning: false, hasClosedEyes: false };
}

export function createActorInput({ dependencies, request }: CaptureContext): CaptureActorInput {
  return {
    dependencies,
    details: { trigger: request.trigger, countdownSec: request.countdownSec },
  };
}

/** The named actors, delays, guards and actions of `captureMachine`. */
export const captureSetup = setup({
  types: {
    input: {} as CaptureMachineInput,
    context: {} as CaptureContext,
    events: {} as CaptureEvent,
    emitted: {} as CaptureSignal,
    tags: {} as 'writingFile',
  },
  actors: {
    takePhoto: photoActor,
    recordVideo: recorderActor,
    awaitSaves: fromPromise<SaveResult[], Promise<SaveResult>[]>(({ input }) => Promise.all(input)),
  },
  delays: {
    countdownTick: 1000,
    openEyesTimeout: 1000,
    // Lets the capture tone end before the cue to change pose starts.
    poseCueDelay: 400,
    burstInterval: 2000,
    cooldown: COOLDOWN_MS,
    operationTimeout: 15_000,
  },
  guards: {
    isCameraRunning: ({ context }) => context.isCameraRunning,
    isCameraStopped: ({ context }) => !context.isCameraRunning,
    isRequestBlocked: ({ context }) =>
      !context.isCameraRunning || (context.request.requiresPremium && !context.isPremium),
    isStartGesture: ({ context, event }) =>
      event.type === 'gestureDetected' &&
      getCaptureStartGestures(context.settings.bindings).includes(event.gesture),
    isStopGesture: ({ context, event }) =>
      event.type === 'gestureDetected' &&
      getVideoStopGestures(context.request.bindings).includes(event.gesture),
    isVideoMode: ({ context }) => context.settings.captureMode === 'video',
    isVideoRequest: ({ context }) => context.request.kind === 'video',
    isStorageLow: ({ context }) => isStorageLow(context.dependencies),
    hasMoreTicks: ({ context }) => context.remainingSec > 1,
    mustWaitForEyes: ({ context }) => context.request.waitsForOpenEyes && context.hasClosedEyes,
    areEyesOpen: ({ context }) => !context.hasClosedEyes,
    isBurstComplete: ({ context }) =>
      context.isBurstCancelled || context.pendingSaves.length >= context.request.photoCount,
    isInterrupted: ({ context }) => context.notice === 'interrupted',
    hasNoSavedShots: ({ context }) => context.savedShots.length === 0,
  },
  actions: {
    beginRequest: assign(({ context: { settings }, event }) =>
      createRequestContext(
        event.type === 'gestureDetected'
          ? createGestureRequest(event.gesture, settings)
          : createManualRequest(settings),
      ),
    ),
    storeFailure: assign({ notice: 'saveFailed' }),
    storeSaveDelay: assign({ notice: 'saveDelayed' }),
    storeEndReason: assign(({ event }) =>
      event.type === 'recordingEnded' && event.reason !== 'stopped' ? { notice: event.reason } : {},
    ),
    storeInterruption: assign({ notice: 'interrupted' }),
    storeSaveResults: assign(({ context }, results: SaveResult[]) => {
      const savedShots = results.flatMap((result) =>
        result.status === 'saved' ? result.shot : [],
      );
      const hasFailure = savedShots.length < results.length;
      return { savedShots, notice: hasFailure ? ('saveFailed' as const) : context.notice };
    }),
    raiseNotice: enqueueActions(({ context, enqueue }) => {
      if (context.notice === null || !context.isCameraRunning) return;
      enqueue.emit({ type: 'noticeRaised', notice: context.notice });
      enqueue.assign({ notice: null });
    }),
  },
});
