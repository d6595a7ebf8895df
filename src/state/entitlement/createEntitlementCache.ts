import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { readDocument, writeDocument } from '../../database/documentRepository';
import {
  getLapseTimeMs,
  isPremiumAt,
  parseEntitlement,
  type Entitlement,
} from '../../domain/entitlement';
import type { Clock } from '../../services/device';
import type { ReadonlyStore } from '../../services/ReadonlyStore';
import type { SqlDatabase } from '../../services/storage';

/** Timers do not follow changes of the wall clock, and their delay overflows after 24 days. */
const MAX_LAPSE_CHECK_DELAY_MS = 60_000;

export interface EntitlementState {
  entitlement: Entitlement;
  isPremium: boolean;
}

/** The last verified entitlement. `isPremium` turns false when its grace period ends. */
export interface EntitlementCache {
  state: ReadonlyStore<EntitlementState>;
  /** Applies `entitlement` at once. Rejects when it cannot also be written. */
  setEntitlement: (entitlement: Entitlement) => Promise<void>;
  checkLapse: () => void;
  dispose: () => void;
}

export async function createEntitlementCache(
  database: SqlDatabase,
  clock: Clock,
): Promise<EntitlementCache> {
  const stored = parseEntitlement(await readDocument(database, 'entitlement'));
  const state = createStore<EntitlementState>(() => ({ entitlement: stored, isPremium: false }));
  const writeMutex = new Mutex();
  let lapseTimer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  function publishEntitlement(entitlement: Entitlement): void {
    const timeMs = clock.getTimeMs();
    const isPremium = isPremiumAt(entitlement, timeMs);
    state.setState({ entitlement, isPremium });

    clearTimeout(lapseTimer);
    if (!isPremium || isDisposed) return;
    const remainingMs = getLapseTimeMs(entitlement) - timeMs;
    lapseTimer = setTimeout(checkLapse, Math.min(remainingMs, MAX_LAPSE_CHECK_DELAY_MS));
  }

  function checkLapse(): void {
    publishEntitlement(state.getState().entitlement);
  }

  checkLapse();
  return {
    state,
    checkLapse,
    setEntitlement(entitlement) {
      publishEntitlement(entitlement);
      return writeMutex.runExclusive(() => writeDocument(database, 'entitlement', entitlement));
    },
    dispose() {
      isDisposed = true;
      clearTimeout(lapseTimer);
    },
  };
}
