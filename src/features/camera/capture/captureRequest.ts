import type { EffectiveSettings } from '../../../domain/effectiveSettings';
import { isPremiumGesture, type Gesture } from '../../../domain/gestures';
import type { CaptureDetails, MediaKind } from '../../../domain/shot';
import { getVideoStartGestures, type TriggerBinding } from '../../../domain/triggerBindings';

/** What one trigger asked for. It is fixed at the trigger, so a later lapse cannot change it. */
export interface CaptureRequest extends CaptureDetails {
  kind: MediaKind;
  photoCount: number;
  waitsForOpenEyes: boolean;
  requiresPremium: boolean;
  /** These decide which gestures stop a recording. */
  bindings: TriggerBinding[];
}

export function createGestureRequest(
  gesture: Gesture,
  settings: EffectiveSettings,
): CaptureRequest {
  const kind = getVideoStartGestures(settings.bindings).includes(gesture) ? 'video' : 'photo';
  return {
    trigger: gesture,
    countdownSec: settings.countdownSec,
    kind,
    photoCount: settings.burstCount,
    waitsForOpenEyes: settings.waitForOpenEyesOn,
    requiresPremium: kind === 'video' || isPremiumGesture(gesture),
    bindings: settings.bindings,
  };
}

/** The manual shutter takes one photo, or starts recording, at once. */
export function createManualRequest(settings: EffectiveSettings): CaptureRequest {
  return {
    trigger: 'manual',
    countdownSec: 0,
    kind: settings.captureMode,
    photoCount: 1,
    waitsForOpenEyes: false,
    requiresPremium: settings.captureMode === 'video',
    bindings: settings.bindings,
  };
}
