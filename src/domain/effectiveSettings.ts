import { FREE_COUNTDOWN_SEC, type Settings } from './settings';
import type { TriggerBinding } from './triggerBindings';

/** The settings in force: the stored ones, within the limits of the user's plan. */
export interface EffectiveSettings extends Settings {
  bindings: TriggerBinding[];
}

function restrictBinding(binding: TriggerBinding): TriggerBinding {
  return binding.premium ? { ...binding, enabled: false } : { ...binding, action: 'photo' };
}

/** Applies the free limits without changing what is stored, so a lapse overwrites nothing. */
export function getEffectiveSettings(
  settings: Settings,
  bindings: TriggerBinding[],
  isPremium: boolean,
): EffectiveSettings {
  if (isPremium) return { ...settings, bindings };
  return {
    ...settings,
    countdownSec: FREE_COUNTDOWN_SEC,
    captureMode: 'photo',
    bindings: bindings.map(restrictBinding),
  };
}
