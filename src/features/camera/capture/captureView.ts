import type { Gesture } from '../../../domain/gestures';
import type { MediaKind, Shot } from '../../../domain/shot';
import {
  getCaptureStartGestures,
  getVideoStopGestures,
  type TriggerBinding,
} from '../../../domain/triggerBindings';
import type { CaptureSnapshot } from './captureMachine';
import type { CaptureRequest } from './captureRequest';

/** The machine's state, with the steps of `capturing` that look different on screen. */
export type CapturePhase =
  | 'idle'
  | 'armed'
  | 'countdown'
  | 'waitingForEyes'
  | 'takingPhoto'
  | 'changingPose'
  | 'recording'
  | 'saving'
  | 'cooldown';

/** The part of the machine's snapshot that the screen shows. */
export interface CaptureView {
  phase: CapturePhase;
  /** True from a trigger until the camera re-arms. */
  isBusy: boolean;
  isWritingFile: boolean;
  request: CaptureRequest;
  /** The request's while busy, and otherwise from the settings. */
  outputKind: MediaKind;
  /** The request's while busy, and otherwise from the settings. */
  bindings: TriggerBinding[];
  remainingSec: number;
  elapsedSec: number;
  takenPhotoCount: number;
  savedShots: Shot[];
}

function getPhase({ value }: CaptureSnapshot): CapturePhase {
  if (value === 'stopping') return 'saving';
  if (typeof value === 'string') return value;
  if ('recording' in value) return 'recording';
  return value.capturing === 'checkingEyes' ? 'takingPhoto' : value.capturing;
}

export function selectCaptureView(snapshot: CaptureSnapshot): CaptureView {
  const { request, settings, remainingSec, elapsedSec, pendingSaves, savedShots } =
    snapshot.context;
  const phase = getPhase(snapshot);
  const isBusy = phase !== 'idle' && phase !== 'armed';
  return {
    phase,
    isBusy,
    isWritingFile: snapshot.hasTag('writingFile'),
    request,
    outputKind: isBusy ? request.kind : settings.captureMode,
    bindings: isBusy ? request.bindings : settings.bindings,
    remainingSec,
    elapsedSec,
    takenPhotoCount: pendingSaves.length,
    savedShots,
  };
}

/** Returns the gestures that would have an effect now. */
export function getActionableGestures({ phase, bindings }: CaptureView): Gesture[] {
  if (phase === 'armed') return getCaptureStartGestures(bindings);
  return phase === 'recording' ? getVideoStopGestures(bindings) : [];
}
