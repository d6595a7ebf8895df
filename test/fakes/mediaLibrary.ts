import type { MediaLibrary } from '../../src/services/media';

export interface FakeMediaLibrary extends MediaLibrary {
  /** The URI that each asset was copied from, by asset id. */
  assets: Map<string, string>;
  /** Assets outside the user's selection under limited access. */
  hiddenAssetIds: Set<string>;
  /** The user's answer to the system's delete confirmation. */
  deleteAnswer: 'deleted' | 'cancelled';
}

export function createFakeMediaLibrary(): FakeMediaLibrary {
  let createdAssetCount = 0;

  const library: FakeMediaLibrary = {
    assets: new Map(),
    hiddenAssetIds: new Set(),
    deleteAnswer: 'deleted',
    async createAsset(uri) {
      createdAssetCount += 1;
      const assetId = `asset-${createdAssetCount}`;
      library.assets.set(assetId, uri);
      return assetId;
    },
    findVisibleAssetIds: async (assetIds) =>
      assetIds.filter((id) => library.assets.has(id) && !library.hiddenAssetIds.has(id)),
    async deleteAssets(assetIds) {
      if (library.deleteAnswer === 'deleted') assetIds.forEach((id) => library.assets.delete(id));
      return library.deleteAnswer;
    },
  };
  return library;
}
