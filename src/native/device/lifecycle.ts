import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand';
import type { LifecycleState } from '../../services/device';
import type { ReadonlyStore } from '../../services/ReadonlyStore';

/** iOS reports `unknown` during launch. */
function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createLifecycle(): ReadonlyStore<LifecycleState> {
  const lifecycle = createStore(() => toLifecycleState(AppState.currentState));
  AppState.addEventListener('change', (status) => lifecycle.setState(toLifecycleState(status)));
  return lifecycle;
}
