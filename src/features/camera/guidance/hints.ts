import type { Gesture } from '../../../domain/gestures';
import type { FrameObservation } from '../../../domain/observation';
import type { MediaKind } from '../../../domain/shot';
import {
  getCaptureStartGestures,
  getEnabledGestures,
  getVideoStartGestures,
  type TriggerBinding,
} from '../../../domain/triggerBindings';

/** Automatic exposure aims near 0.45, so a frame this dark means that it has run out of gain. */
const MIN_BRIGHTNESS = 0.12;
/** Face width over the frame's long side at about 2.5 m. Further away, an eye is 3 pixels tall. */
const MIN_BLINK_FACE_FRACTION = 0.04;

export type Hint =
  | { type: 'tooDark' }
  | { type: 'noSubject' }
  /** `gesture` is an enabled alternative to the blink, if there is one. */
  | { type: 'tooFar'; gesture: Gesture | null }
  /** `gesture` is null when no enabled gesture starts a video. */
  | { type: 'videoStart'; gesture: Gesture | null };

export interface SceneProblems {
  isTooDark: boolean;
  isEmpty: boolean;
  isTooFar: boolean;
}

export function isTooDark(observation: FrameObservation): boolean {
  return observation.brightness < MIN_BRIGHTNESS;
}

export function isTooFarForBlink({ faces, frameSize }: FrameObservation): boolean {
  const minWidthPixels = MIN_BLINK_FACE_FRACTION * Math.max(frameSize.width, frameSize.height);
  return faces.length > 0 && faces.every(({ box }) => box.width * frameSize.width < minWidthPixels);
}

/** Returns the enabled gestures that capture in `mode`, in the order that hints prefer them. */
export function getModeGestures(bindings: TriggerBinding[], mode: MediaKind): Gesture[] {
  return mode === 'video'
    ? getVideoStartGestures(bindings)
    : getEnabledGestures(bindings, ['photo']);
}

/** Returns the most urgent hint. A hint names enabled triggers only. */
export function selectHint(
  problems: SceneProblems,
  bindings: TriggerBinding[],
  mode: MediaKind,
): Hint | null {
  if (problems.isTooDark) return { type: 'tooDark' };

  const gestures = getModeGestures(bindings, mode);
  if (mode === 'video' && gestures.length === 0) return { type: 'videoStart', gesture: null };
  if (problems.isEmpty && getCaptureStartGestures(bindings).length > 0)
    return { type: 'noSubject' };
  if (problems.isTooFar && gestures.includes('blink')) {
    return { type: 'tooFar', gesture: gestures.find((gesture) => gesture !== 'blink') ?? null };
  }
  return mode === 'video' ? { type: 'videoStart', gesture: gestures[0] ?? null } : null;
}
