import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { ShotReader } from '../../../database/shotRepository';
import type { Trigger } from '../../../domain/gestures';
import type { Shot } from '../../../domain/shot';
import type { System } from '../../../services/device';
import type { ReadonlyStore } from '../../../services/ReadonlyStore';
import { getDayRange } from './gridRows';

export const PAGE_SIZE = 60;

export interface GalleryFeedState {
  status: 'loading' | 'loaded' | 'failed';
  /** The filter that `shots` match. */
  trigger: Trigger | null;
  /** Newest first. */
  shots: Shot[];
  hasNextPage: boolean;
  /** Shots that are not loaded yet and share the last loaded shot's day. */
  unloadedDayShotCount: number;
}

/** The loaded pages of the Gallery. Loads run in the order of their calls, and never reject. */
export interface GalleryFeed {
  state: ReadonlyStore<GalleryFeedState>;
  /** With an unchanged `trigger`, loads as many shots as before, to keep the scroll position. */
  reloadShots: (trigger: Trigger | null) => Promise<void>;
  loadNextPage: () => Promise<void>;
}

export function createGalleryFeed(reader: ShotReader, logError: System['logError']): GalleryFeed {
  const loadMutex = new Mutex();
  const state = createStore<GalleryFeedState>(() => ({
    status: 'loading',
    trigger: null,
    shots: [],
    hasNextPage: false,
    unloadedDayShotCount: 0,
  }));

  async function appendPage(
    trigger: Trigger | null,
    newerShots: Shot[],
    limit: number,
  ): Promise<void> {
    try {
      const page = await reader.listShots({ trigger, olderThan: newerShots.at(-1), limit });
      const lastShot = page.at(-1);
      const unloadedDayShotCount = lastShot
        ? await reader.countShots({
            ...getDayRange(lastShot.createdAt),
            trigger,
            olderThan: lastShot,
          })
        : 0;
      state.setState({
        status: 'loaded',
        trigger,
        shots: [...newerShots, ...page],
        hasNextPage: page.length === limit,
        unloadedDayShotCount,
      });
    } catch (error) {
      logError('loadGallery', error);
      state.setState({ status: 'failed' });
    }
  }

  return {
    state,
    reloadShots: (trigger) =>
      loadMutex.runExclusive(() => {
        const current = state.getState();
        const loadedCount = trigger === current.trigger ? current.shots.length : 0;
        return appendPage(trigger, [], Math.max(loadedCount, PAGE_SIZE));
      }),
    loadNextPage: () =>
      loadMutex.runExclusive(async () => {
        const { trigger, shots, hasNextPage } = state.getState();
        if (hasNextPage) await appendPage(trigger, shots, PAGE_SIZE);
      }),
  };
}
