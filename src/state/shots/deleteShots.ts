import { completePendingDeletion, listPendingDeletions } from '../../database/journalRepository';
import { deleteShotRows, findShots } from '../../database/shotRepository';
import type { Shot } from '../../domain/shot';
import type { DeleteResult, ShotDependencies } from './types';

async function deleteLibraryAssets(
  { services: { mediaLibrary }, permissions }: ShotDependencies,
  assetIds: string[],
): Promise<'deleted' | 'kept' | 'cancelled'> {
  if (assetIds.length === 0) return 'deleted';

  let access = permissions.state.getState().libraryManage;
  if (access === 'undetermined') access = await permissions.request('libraryManage');
  if (access !== 'granted' && access !== 'limited') return 'kept';

  const visibleAssetIds = await mediaLibrary.findVisibleAssetIds(assetIds);
  if (visibleAssetIds.length > 0) {
    const answer = await mediaLibrary.deleteAssets(visibleAssetIds);
    if (answer === 'cancelled') return 'cancelled';
  }
  // Under limited access, an asset that the app cannot see may still exist.
  return access === 'limited' && visibleAssetIds.length < assetIds.length ? 'kept' : 'deleted';
}

/** Deletes the files of deleted shots. One that fails stays in the journal. Never rejects. */
export async function deletePendingFiles({ services, database }: ShotDependencies): Promise<void> {
  const { fileStorage, system } = services;
  const logFailure = (error: unknown): void => system.logError('deletePendingFiles', error);

  async function deletePendingFile(fileName: string): Promise<void> {
    await fileStorage.deleteFile(fileStorage.getUri(fileName));
    await completePendingDeletion(database, fileName);
  }

  try {
    for (const fileName of await listPendingDeletions(database)) {
      await deletePendingFile(fileName).catch(logFailure);
    }
  } catch (error) {
    logFailure(error);
  }
}

/** Deletes the library assets first, because the user can still cancel that step. Never rejects. */
export async function deleteShots(
  dependencies: ShotDependencies,
  shotIds: string[],
  getAssetId: (shot: Shot) => string | null,
): Promise<DeleteResult> {
  const { database, services } = dependencies;
  try {
    const shots = await findShots(database, shotIds);
    const assetIds = shots.map(getAssetId).filter((assetId) => assetId !== null);
    const libraryOutcome = await deleteLibraryAssets(dependencies, assetIds);
    if (libraryOutcome === 'cancelled') return { status: 'cancelled' };

    await deleteShotRows(database, shotIds);
    await deletePendingFiles(dependencies);
    return { status: 'deleted', isLibraryCopyKept: libraryOutcome === 'kept' };
  } catch (error) {
    services.system.logError('deleteShots', error);
    return { status: 'failed' };
  }
}
