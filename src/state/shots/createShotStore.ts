import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createShotReader, type ShotReader } from '../../database/shotRepository';
import type { Shot } from '../../domain/shot';
import type { ReadonlyStore } from '../../services/ReadonlyStore';
import { addForegroundListener } from '../addForegroundListener';
import { createShotExporter } from './createShotExporter';
import { createShotSaver, type ShotSaver } from './createShotSaver';
import { deletePendingFiles, deleteShots } from './deleteShots';
import type { DeleteResult, ExportIssue, ShotDependencies } from './types';

interface ShotState {
  latestShot: Shot | null;
  exportIssue: ExportIssue | null;
  /** Increases when shots are saved, exported or deleted, so that screens query them again. */
  revision: number;
}

export interface ShotStore extends ShotReader, Omit<ShotSaver, 'recoverShots'> {
  state: ReadonlyStore<ShotState>;
  /** Also runs at launch, on foreground and after a permission change. Never rejects. */
  retryExports: () => Promise<void>;
  /** Removes the library assets, the rows and the files. Never rejects. */
  deleteShots: (shotIds: string[]) => Promise<DeleteResult>;
  dispose: () => void;
}

/** Resolves without waiting for recovery and exports, which continue after launch. */
export async function createShotStore(dependencies: ShotDependencies): Promise<ShotStore> {
  const { services, database, permissions } = dependencies;
  const { fileStorage, lifecycle, system } = services;
  const state = createStore<ShotState>(() => ({
    latestShot: null,
    exportIssue: null,
    revision: 0,
  }));
  const reader = createShotReader(database);
  const libraryMutex = new Mutex();

  function publishChange(changes: Partial<ShotState>): void {
    state.setState(({ revision }) => ({ ...changes, revision: revision + 1 }));
  }

  async function reloadLatestShot(): Promise<void> {
    const [latestShot = null] = await reader.listShots({ limit: 1 }).catch((error: unknown) => {
      system.logError('reloadLatestShot', error);
      return [];
    });
    publishChange({ latestShot });
  }

  const exporter = createShotExporter(dependencies, libraryMutex, ({ issue, hasExported }) => {
    if (hasExported) publishChange({ exportIssue: issue });
    else state.setState({ exportIssue: issue });
  });

  const { recoverShots, ...saver } = await createShotSaver(dependencies, (shot) => {
    const { latestShot } = state.getState();
    const isLatest = !latestShot || shot.createdAt >= latestShot.createdAt;
    publishChange({ latestShot: isLatest ? shot : latestShot });
    void exporter.requestPermission().then(exporter.exportShots);
  });

  async function resumePendingOperations(): Promise<void> {
    await libraryMutex.runExclusive(() => deletePendingFiles(dependencies));
    await recoverShots();
    await exporter.exportShots();
  }

  await reloadLatestShot();
  await fileStorage
    .deleteTemporaryFiles()
    .catch((error: unknown) => system.logError('deleteTemporaryFiles', error));
  void resumePendingOperations();

  const removeForegroundListener = addForegroundListener(lifecycle, () => {
    void resumePendingOperations();
  });
  const removePermissionListener = permissions.state.subscribe((current, previous) => {
    if (current.libraryAdd !== previous.libraryAdd) void exporter.exportShots();
  });

  return {
    state,
    ...saver,
    ...reader,
    retryExports: exporter.exportShots,
    async deleteShots(shotIds) {
      const result = await libraryMutex.runExclusive(() =>
        deleteShots(dependencies, shotIds, exporter.getAssetId),
      );
      if (result.status === 'deleted') {
        await reloadLatestShot();
        // The deletion may have freed enough space, or removed the last unexported shot.
        void exporter.exportShots();
      }
      return result;
    },
    dispose() {
      removeForegroundListener();
      removePermissionListener();
    },
  };
}
