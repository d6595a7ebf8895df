import type { FileStorage } from '../../src/services/storage';

export interface BrowserFileStorage extends FileStorage {
  /** The URL of each stored file, by file name. */
  fileUrls: Map<string, string>;
  freeSpaceBytes: number;
}

/** Keeps files in memory, as blob and data URLs. */
export function createBrowserFileStorage(): BrowserFileStorage {
  const fileUrls = new Map<string, string>();
  const fileStorage: BrowserFileStorage = {
    fileUrls,
    freeSpaceBytes: 64_000_000_000,
    getUri: (fileName) => fileUrls.get(fileName) ?? `data:,${fileName}`,
    moveFile: async (sourceUri, fileName) => void fileUrls.set(fileName, sourceUri),
    async deleteFile(uri) {
      for (const [fileName, url] of fileUrls) if (url === uri) fileUrls.delete(fileName);
      URL.revokeObjectURL(uri);
    },
    async getFileSizeBytes(fileName) {
      const url = fileUrls.get(fileName);
      if (url === undefined) return null;
      const response = await fetch(url);
      return (await response.blob()).size;
    },
    // Blob URLs do not outlive the page.
    deleteTemporaryFiles: async () => {},
    getFreeSpaceBytes: () => fileStorage.freeSpaceBytes,
  };
  return fileStorage;
}
