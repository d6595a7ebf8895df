import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getEffectiveSettings, type EffectiveSettings } from '../../domain/effectiveSettings';
import type { Settings } from '../../domain/settings';
import type { TriggerBinding } from '../../domain/triggerBindings';
import { useStores } from '../StoresContext';

export function useStoredSettings(): Settings {
  return useStore(useStores().settings.state, (state) => state.settings);
}

export function useStoredBindings(): TriggerBinding[] {
  return useStore(useStores().settings.state, (state) => state.bindings);
}

export function useIsPremium(): boolean {
  return useStore(useStores().entitlement.state, (state) => state.isPremium);
}

export function useEffectiveSettings(): EffectiveSettings {
  const settings = useStoredSettings();
  const bindings = useStoredBindings();
  const isPremium = useIsPremium();
  return useMemo(
    () => getEffectiveSettings(settings, bindings, isPremium),
    [settings, bindings, isPremium],
  );
}
