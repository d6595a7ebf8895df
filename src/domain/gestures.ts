export const GESTURES = [
  'blink',
  'openPalm',
  'nod',
  'headShake',
  'thumbsUp',
  'whistle',
  'clap',
] as const;
export type Gesture = (typeof GESTURES)[number];

export const TRIGGERS = [...GESTURES, 'manual'] as const;
/** What started a capture: a gesture or the on-screen shutter. */
export type Trigger = (typeof TRIGGERS)[number];

export function isPremiumGesture(gesture: Gesture): boolean {
  return gesture !== 'blink' && gesture !== 'openPalm';
}

export function isHandGesture(gesture: Gesture): boolean {
  return gesture === 'openPalm' || gesture === 'thumbsUp';
}

export function isSoundGesture(gesture: Gesture): boolean {
  return gesture === 'whistle' || gesture === 'clap';
}
