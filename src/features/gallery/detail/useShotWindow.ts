import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { ShotCursor } from '../../../database/shotRepository';
import type { Trigger } from '../../../domain/gestures';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../state/StoresContext';
import { findCurrentEntry, loadShotWindow, type IndexedShot, type ShotWindow } from './shotWindow';

export interface LoadedShotWindow extends ShotWindow {
  status: 'loaded';
  current: IndexedShot;
  /** Does nothing for an index outside `entries`. */
  selectIndex: (index: number) => void;
}

type ShotWindowResult =
  LoadedShotWindow | { status: 'loading' | 'empty' } | { status: 'failed'; retryLoad: () => void };

export function useShotWindow(initialShotId: string, trigger: Trigger | null): ShotWindowResult {
  const { system } = useServices();
  const { shots } = useStores();
  const revision = useStore(shots.state, (state) => state.revision);
  const [cursor, setCursor] = useState<ShotCursor | null>(null);
  const [shotWindow, setShotWindow] = useState<ShotWindow | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    let isCancelled = false;

    async function loadInitialCursor(): Promise<void> {
      const initialShot = await shots.findShot(initialShotId);
      if (initialShot) setCursor(initialShot);
      else setShotWindow({ entries: [], totalCount: 0 });
    }

    async function loadWindow(windowCursor: ShotCursor): Promise<void> {
      const loadedWindow = await loadShotWindow(shots, windowCursor, trigger);
      if (!isCancelled) setShotWindow(loadedWindow);
    }

    (cursor ? loadWindow(cursor) : loadInitialCursor()).catch((error: unknown) => {
      system.logError('loadShotWindow', error);
      if (!isCancelled) setHasFailed(true);
    });
    return () => {
      isCancelled = true;
    };
  }, [cursor, hasFailed, initialShotId, revision, shots, system, trigger]);

  if (hasFailed) return { status: 'failed', retryLoad: () => setHasFailed(false) };
  if (!shotWindow) return { status: 'loading' };
  const current = cursor && findCurrentEntry(shotWindow, cursor);
  if (!current) return { status: 'empty' };

  return {
    status: 'loaded',
    ...shotWindow,
    current,
    selectIndex(index) {
      const entry = shotWindow.entries.find((candidate) => candidate.index === index);
      if (entry) setCursor(entry.shot);
    },
  };
}
