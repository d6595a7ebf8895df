import { formatCount } from '../../../domain/format';
import type { Trigger } from '../../../domain/gestures';
import type { FaceObservation } from '../../../domain/observation';
import { TRIGGER_PROMPTS } from '../../../ui/triggerLabels';
import type { Hint } from './hints';

/** A face this close to the frame's edge, as a fraction of the frame, has its head cut off. */
const EDGE_MARGIN = 0.04;

function getFramingInstruction(faces: FaceObservation[]): string | null {
  const left = Math.min(...faces.map(({ box }) => box.x));
  const right = Math.max(...faces.map(({ box }) => box.x + box.width));
  const top = Math.min(...faces.map(({ box }) => box.y));
  const centerX = (left + right) / 2;

  // The frame is unmirrored: a person at its left stands to their own right of the center.
  if (centerX < 1 / 3) return 'Move to your left.';
  if (centerX > 2 / 3) return 'Move to your right.';
  if (Math.min(left, top, 1 - right) < EDGE_MARGIN) return 'Step back.';
  return top > 2 / 3 ? 'Tilt the phone down.' : null;
}

/** Says how many faces are in frame and what to do next, for a user who cannot see the screen. */
export function describeScene(
  faces: FaceObservation[],
  hint: Hint | null,
  trigger: Trigger,
): string {
  const lighting = hint?.type === 'tooDark' ? 'Too dark. Turn on a light. ' : '';
  if (faces.length === 0) return `${lighting}No face in view. Step into frame.`;

  const summary = `${lighting}${formatCount(faces.length, 'face')} in frame.`;
  const framingInstruction = getFramingInstruction(faces);
  if (framingInstruction) return `${summary} ${framingInstruction}`;
  if (hint?.type !== 'tooFar') return `${summary} ${TRIGGER_PROMPTS[trigger]}.`;

  const alternative = hint.gesture ? TRIGGER_PROMPTS[hint.gesture] : 'Come closer';
  return `${summary} Too far to see a blink. ${alternative}.`;
}
