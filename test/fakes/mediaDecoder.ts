import type { MediaMetadata } from '../../src/domain/shot';
import type { MediaDecoder } from '../../src/services/media';
import type { FakeFileStorage } from './fileStorage';

export function createFakeMediaDecoder(fileStorage: FakeFileStorage): MediaDecoder {
  async function readMetadata(uri: string): Promise<MediaMetadata> {
    const metadata = fileStorage.files.get(uri)?.metadata;
    if (!metadata) throw new Error(`uri is missing or undecodable: ${uri}`);
    return metadata;
  }

  return {
    readMetadata,
    createThumbnail: async (uri) =>
      fileStorage.createTemporaryFile({ ...(await readMetadata(uri)), durationSec: null }),
  };
}
