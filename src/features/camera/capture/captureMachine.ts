import {
  assign,
  emit,
  or,
  sendTo,
  spawnChild,
  stopChild,
  type Actor,
  type SnapshotFrom,
} from 'xstate';
import { captureSetup, createActorInput, createInitialContext } from './captureSetup';
import type { CaptureContext } from './captureTypes';

const RECORDER_ID = 'recorder';

export const captureMachine = captureSetup.createMachine({
  id: 'capture',
  context: ({ input }) => createInitialContext(input),
  on: {
    cameraChanged: { actions: assign(({ event }) => ({ isCameraRunning: event.isCameraRunning })) },
    eyesChanged: { actions: assign(({ event }) => ({ hasClosedEyes: event.hasClosedEyes })) },
    settingsChanged: {
      actions: assign(({ event }) => ({ settings: event.settings, isPremium: event.isPremium })),
    },
  },
  initial: 'idle',
  states: {
    idle: {
      always: { guard: 'isCameraRunning', target: 'armed' },
    },

    armed: {
      entry: 'raiseNotice',
      always: { guard: 'isCameraStopped', target: 'idle' },
      on: {
        gestureDetected: { guard: 'isStartGesture', target: 'countdown', actions: 'beginRequest' },
        shutterPressed: [
          { guard: 'isVideoMode', target: 'recording', actions: 'beginRequest' },
          { target: 'capturing', actions: 'beginRequest' },
        ],
      },
    },

    countdown: {
      entry: emit(({ context }) => ({
        type: 'countdownTicked',
        remainingSec: context.remainingSec,
      })),
      always: { guard: 'isRequestBlocked', target: 'armed' },
      on: { shutterPressed: { target: 'armed', actions: emit({ type: 'captureCancelled' }) } },
      after: {
        countdownTick: [
          {
            guard: 'hasMoreTicks',
            target: 'countdown',
            reenter: true,
            actions: assign({ remainingSec: ({ context }) => context.remainingSec - 1 }),
          },
          { guard: 'isVideoRequest', target: 'recording' },
          { target: 'capturing' },
        ],
      },
    },

    capturing: {
      initial: 'checkingEyes',
      states: {
        checkingEyes: {
          always: [
            { guard: 'mustWaitForEyes', target: 'waitingForEyes' },
            { target: 'takingPhoto' },
          ],
        },
        waitingForEyes: {
          entry: emit({ type: 'captureDelayed' }),
          always: [
            { guard: 'isRequestBlocked', target: 'saving' },
            { guard: 'areEyesOpen', target: 'takingPhoto' },
          ],
          on: { shutterPressed: { target: 'saving', actions: emit({ type: 'captureCancelled' }) } },
          after: { openEyesTimeout: 'takingPhoto' },
        },
        takingPhoto: {
          tags: 'writingFile',
          entry: emit(({ context }) => ({
            type: 'shutterOpened',
            photoIndex: context.pendingSaves.length,
          })),
          invoke: {
            src: 'takePhoto',
            input: ({ context }) => createActorInput(context),
            onDone: {
              target: 'changingPose',
              actions: [
                assign(({ context, event }) => ({
                  pendingSaves: [...context.pendingSaves, event.output.pendingSave],
                })),
                emit({ type: 'photoTaken' }),
              ],
            },
            onError: { target: 'saving', actions: 'storeFailure' },
          },
          on: { shutterPressed: { actions: assign({ isBurstCancelled: true }) } },
          after: { operationTimeout: { target: 'saving', actions: 'storeFailure' } },
        },
        changingPose: {
          always: { guard: or(['isBurstComplete', 'isRequestBlocked']), target: 'saving' },
          on: { shutterPressed: 'saving' },
          after: {
            poseCueDelay: { actions: emit({ type: 'poseChangeStarted' }) },
            burstInterval: 'checkingEyes',
          },
        },
        saving: {
          invoke: {
            src: 'awaitSaves',
            input: ({ context }) => context.pendingSaves,
            onDone: {
              target: '#capture.cooldown',
              actions: { type: 'storeSaveResults', params: ({ event }) => event.output },
            },
          },
          after: { operationTimeout: { target: '#capture.armed', actions: 'storeSaveDelay' } },
        },
      },
    },

    recording: {
      tags: 'writingFile',
      always: { guard: 'isCameraStopped', target: 'stopping', actions: 'storeInterruption' },
      on: {
        gestureDetected: { guard: 'isStopGesture', target: 'stopping' },
        shutterPressed: 'stopping',
        appDeactivated: { target: 'stopping', actions: 'storeInterruption' },
        recordingEnded: { target: 'stopping', actions: 'storeEndReason' },
        recordingProgressed: { actions: assign(({ event }) => ({ elapsedSec: event.elapsedSec })) },
      },
      initial: 'checkingStorage',
      states: {
        checkingStorage: {
          always: [
            {
              guard: 'isStorageLow',
              target: '#capture.armed',
              actions: assign({ notice: 'storageFull' }),
            },
            { target: 'starting' },
          ],
        },
        starting: {
          // Spawned, not invoked, because it runs on through the `stopping` state.
          entry: spawnChild('recordVideo', {
            id: RECORDER_ID,
            input: ({ context }: { context: CaptureContext }) => createActorInput(context),
          }),
          on: { recordingStarted: 'running' },
          after: {
            operationTimeout: {
              target: '#capture.armed',
              actions: [stopChild(RECORDER_ID), 'storeFailure'],
            },
          },
        },
        running: {
          entry: emit({ type: 'recordingStarted' }),
          exit: emit({ type: 'recordingStopped' }),
        },
      },
    },

    stopping: {
      tags: 'writingFile',
      entry: sendTo(RECORDER_ID, { type: 'stopRequested' }),
      exit: stopChild(RECORDER_ID),
      on: {
        recordingSaved: {
          target: 'cooldown',
          actions: { type: 'storeSaveResults', params: ({ event }) => [event.result] },
        },
      },
      after: {
        operationTimeout: [
          // The timeout also counts the time for which iOS suspends the app and its save.
          { guard: 'isInterrupted', target: 'armed', actions: 'storeSaveDelay' },
          { target: 'armed', actions: 'storeFailure' },
        ],
      },
    },

    cooldown: {
      entry: emit(({ context }) => ({ type: 'shotsSaved', shots: context.savedShots })),
      always: { guard: or(['hasNoSavedShots', 'isCameraStopped']), target: 'armed' },
      after: { cooldown: 'armed' },
    },
  },
});

export type CaptureActor = Actor<typeof captureMachine>;
export type CaptureSnapshot = SnapshotFrom<typeof captureMachine>;
