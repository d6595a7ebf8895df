import type { Trigger } from '../domain/gestures';

export const TRIGGER_LABELS: Record<Trigger, string> = {
  blink: 'Blink',
  openPalm: 'Open palm',
  nod: 'Nod',
  headShake: 'Head shake',
  thumbsUp: 'Thumbs up',
  whistle: 'Whistle',
  clap: 'Clap',
  manual: 'Shutter',
};

/** Tells the user to perform the trigger. */
export const TRIGGER_PROMPTS: Record<Trigger, string> = {
  blink: 'Blink slowly',
  openPalm: 'Show your palm',
  nod: 'Nod twice',
  headShake: 'Shake your head',
  thumbsUp: 'Thumbs up',
  whistle: 'Whistle',
  clap: 'Clap',
  manual: 'Tap the shutter',
};
