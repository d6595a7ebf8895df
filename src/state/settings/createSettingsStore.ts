import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { readDocument, writeDocument } from '../../database/documentRepository';
import type { Gesture } from '../../domain/gestures';
import { parseSettings, type Settings } from '../../domain/settings';
import {
  DEFAULT_ACTIONS,
  parseBindings,
  serializeBindings,
  type BindingOptions,
  type TriggerBinding,
} from '../../domain/triggerBindings';
import type { System } from '../../services/device';
import type { ReadonlyStore } from '../../services/ReadonlyStore';
import type { SqlDatabase } from '../../services/storage';

interface SettingsState {
  settings: Settings;
  bindings: TriggerBinding[];
  /** True after a failed write. The change applies anyway, and the next change writes it again. */
  hasWriteFailed: boolean;
}

/** Holds the stored values. `getEffectiveSettings` applies the plan's limits to them. */
export interface SettingsStore {
  state: ReadonlyStore<SettingsState>;
  updateSettings: (changes: Partial<Settings>) => void;
  updateBinding: (gesture: Gesture, changes: Partial<BindingOptions>) => void;
  /** Restores each gesture's default action, and leaves it enabled or disabled. */
  resetActions: () => void;
}

export async function createSettingsStore(
  database: SqlDatabase,
  system: System,
): Promise<SettingsStore> {
  const settings = parseSettings(await readDocument(database, 'settings'));
  const bindings = parseBindings(await readDocument(database, 'bindings'));
  const state = createStore<SettingsState>(() => ({ settings, bindings, hasWriteFailed: false }));
  const writeMutex = new Mutex();

  async function writeState(): Promise<void> {
    try {
      await writeDocument(database, 'settings', state.getState().settings);
      await writeDocument(database, 'bindings', serializeBindings(state.getState().bindings));
      state.setState({ hasWriteFailed: false });
    } catch (error) {
      system.logError('writeSettings', error);
      state.setState({ hasWriteFailed: true });
    }
  }

  function applyChanges(changes: Partial<SettingsState>): void {
    state.setState(changes);
    void writeMutex.runExclusive(writeState);
  }

  function mapBindings(mapBinding: (binding: TriggerBinding) => TriggerBinding): void {
    applyChanges({ bindings: state.getState().bindings.map(mapBinding) });
  }

  return {
    state,
    updateSettings: (changes) =>
      applyChanges({ settings: { ...state.getState().settings, ...changes } }),
    updateBinding: (gesture, changes) =>
      mapBindings((binding) =>
        binding.gesture === gesture ? { ...binding, ...changes } : binding,
      ),
    resetActions: () =>
      mapBindings((binding) => ({ ...binding, action: DEFAULT_ACTIONS[binding.gesture] })),
  };
}
