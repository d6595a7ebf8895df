import { Asset } from 'expo-media-library';
import type { MediaLibrary } from '../../services/media';

// iOS rejects with a generic code, so only the message identifies these errors on both platforms.
const NOT_FOUND_MESSAGE = /Asset not found/;
/** 3072 is PHPhotosError.userCancelled. The text around the number is localized. */
const CANCELLED_MESSAGE = /\b3072\b|User didn't grant write permission/;

async function isAssetVisible(assetId: string): Promise<boolean> {
  try {
    // The constructor does not query the library. Reading a property does.
    await new Asset(assetId).getHeight();
    return true;
  } catch (error) {
    if (NOT_FOUND_MESSAGE.test(String(error))) return false;
    throw error;
  }
}

export const mediaLibrary: MediaLibrary = {
  createAsset: async (uri) => (await Asset.create(uri)).id,
  async findVisibleAssetIds(assetIds) {
    const visibilities = await Promise.all(assetIds.map(isAssetVisible));
    return assetIds.filter((_, index) => visibilities[index]);
  },
  async deleteAssets(assetIds) {
    try {
      await Asset.delete(assetIds.map((assetId) => new Asset(assetId)));
      return 'deleted';
    } catch (error) {
      if (CANCELLED_MESSAGE.test(String(error))) return 'cancelled';
      throw error;
    }
  },
};
