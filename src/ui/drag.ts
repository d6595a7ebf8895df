const DISMISS_DISTANCE = 100;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_DURATION_SEC = 0.3;

/** Returns where a released drag would come to rest, in points. */
export function projectDrag(translation: number, velocity: number): number {
  'worklet';
  return translation + velocity * FLICK_DURATION_SEC;
}

/** Whether a released downward drag closes what it dragged. */
export function isDismissDrag(drag: { translationY: number; velocityY: number }): boolean {
  'worklet';
  return projectDrag(drag.translationY, drag.velocityY) > DISMISS_DISTANCE;
}
