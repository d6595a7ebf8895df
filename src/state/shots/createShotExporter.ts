import { Mutex } from 'async-mutex';
import { findShot, listUnexportedShotIds, updateAssetId } from '../../database/shotRepository';
import type { Shot } from '../../domain/shot';
import type { ExportIssue, ShotDependencies } from './types';

/** An export leaves this much free, so that it cannot make the next photo's save fail. */
export const EXPORT_RESERVE_BYTES = 50_000_000;

type ExportOutcome = 'exported' | 'skipped' | 'storageFull' | 'failed';

export interface ExportReport {
  issue: ExportIssue | null;
  hasExported: boolean;
}

export interface ShotExporter {
  /** Copies every shot that has no `assetId` to the device library. Never rejects. */
  exportShots: () => Promise<void>;
  /** Shows the library prompt, unless it was answered or is open. Never rejects. */
  requestPermission: () => Promise<void>;
  getAssetId: (shot: Shot) => string | null;
}

/** Each shot is exported under `libraryMutex`, which a deletion also holds. */
export function createShotExporter(
  { services, database, permissions }: ShotDependencies,
  libraryMutex: Mutex,
  onReport: (report: ExportReport) => void,
): ShotExporter {
  const { fileStorage, mediaLibrary, system } = services;
  const batchMutex = new Mutex();
  /** By shot id: assets whose id could not be written. A retry must not create a second one. */
  const unwrittenAssetIds = new Map<string, string>();
  let isPromptOpen = false;

  async function exportShot(shotId: string): Promise<ExportOutcome> {
    const shot = await findShot(database, shotId);
    if (!shot) return 'skipped';

    let assetId = unwrittenAssetIds.get(shotId);
    if (assetId === undefined) {
      const sizeBytes = await fileStorage.getFileSizeBytes(shot.fileName);
      if (sizeBytes === null) return 'skipped';
      const freeSpaceBytes = fileStorage.getFreeSpaceBytes() ?? Infinity;
      if (freeSpaceBytes < sizeBytes + EXPORT_RESERVE_BYTES) return 'storageFull';
      assetId = await mediaLibrary.createAsset(fileStorage.getUri(shot.fileName));
      unwrittenAssetIds.set(shotId, assetId);
    }
    await updateAssetId(database, shotId, assetId);
    unwrittenAssetIds.delete(shotId);
    return 'exported';
  }

  function logFailure(error: unknown): 'failed' {
    system.logError('exportShots', error);
    return 'failed';
  }

  async function exportBatch(): Promise<ExportReport> {
    if (permissions.state.getState().libraryAdd !== 'granted') {
      const isBlocked = !isPromptOpen && (await listUnexportedShotIds(database, 1)).length > 0;
      return { issue: isBlocked ? 'permissionDenied' : null, hasExported: false };
    }

    const outcomes = new Set<ExportOutcome>();
    for (const shotId of await listUnexportedShotIds(database)) {
      outcomes.add(await libraryMutex.runExclusive(() => exportShot(shotId)).catch(logFailure));
    }
    const issue = (['storageFull', 'failed'] as const).find((outcome) => outcomes.has(outcome));
    return { issue: issue ?? null, hasExported: outcomes.has('exported') };
  }

  async function exportShots(): Promise<void> {
    try {
      onReport(await batchMutex.runExclusive(exportBatch));
    } catch (error) {
      onReport({ issue: logFailure(error), hasExported: false });
    }
  }

  async function requestPermission(): Promise<void> {
    if (isPromptOpen || permissions.state.getState().libraryAdd !== 'undetermined') return;
    isPromptOpen = true;
    await permissions.request('libraryAdd');
    isPromptOpen = false;
  }

  return {
    exportShots,
    requestPermission,
    getAssetId: (shot) => shot.assetId ?? unwrittenAssetIds.get(shot.id) ?? null,
  };
}
