import { type } from 'arktype';
import { GESTURES, isPremiumGesture, type Gesture } from './gestures';
import { getStoredField, parseStoredFields, type FieldSchemas } from './storedFields';

export const TRIGGER_ACTIONS = ['photo', 'startVideo', 'stopVideo', 'toggleVideo'] as const;
export type TriggerAction = (typeof TRIGGER_ACTIONS)[number];

/** The fields of a binding that the user can change. */
export interface BindingOptions {
  enabled: boolean;
  action: TriggerAction;
}

export interface TriggerBinding extends BindingOptions {
  gesture: Gesture;
  premium: boolean;
}

export const DEFAULT_ACTIONS: Record<Gesture, TriggerAction> = {
  blink: 'photo',
  openPalm: 'photo',
  nod: 'photo',
  headShake: 'stopVideo',
  thumbsUp: 'toggleVideo',
  whistle: 'toggleVideo',
  clap: 'stopVideo',
};

const OPTION_SCHEMAS: FieldSchemas<BindingOptions> = {
  enabled: type.boolean,
  action: type.enumerated(...TRIGGER_ACTIONS),
};

/** Returns one binding per gesture. An invalid or missing field falls back to its default alone. */
export function parseBindings(stored: unknown): TriggerBinding[] {
  return GESTURES.map((gesture) => {
    const premium = isPremiumGesture(gesture);
    const defaults = { enabled: !premium, action: DEFAULT_ACTIONS[gesture] };
    const options = parseStoredFields(getStoredField(stored, gesture), OPTION_SCHEMAS, defaults);
    return { gesture, premium, ...options };
  });
}

export function serializeBindings(bindings: TriggerBinding[]): Record<string, BindingOptions> {
  return Object.fromEntries(
    bindings.map(({ gesture, enabled, action }) => [gesture, { enabled, action }]),
  );
}

/** Returns the enabled gestures that are bound to one of `actions`. */
export function getEnabledGestures(
  bindings: TriggerBinding[],
  actions: readonly TriggerAction[] = TRIGGER_ACTIONS,
): Gesture[] {
  return bindings
    .filter((binding) => binding.enabled && actions.includes(binding.action))
    .map((binding) => binding.gesture);
}

export function getCaptureStartGestures(bindings: TriggerBinding[]): Gesture[] {
  return getEnabledGestures(bindings, ['photo', 'startVideo', 'toggleVideo']);
}

export function getVideoStartGestures(bindings: TriggerBinding[]): Gesture[] {
  return getEnabledGestures(bindings, ['startVideo', 'toggleVideo']);
}

export function getVideoStopGestures(bindings: TriggerBinding[]): Gesture[] {
  return getEnabledGestures(bindings, ['stopVideo', 'toggleVideo']);
}
