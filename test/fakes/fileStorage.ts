import type { MediaMetadata } from '../../src/domain/shot';
import type { FileStorage } from '../../src/services/storage';

const STORAGE_DIRECTORY_URI = 'file:///documents/shots/';
const TEMPORARY_DIRECTORY_URI = 'file:///cache/';
const FILE_SIZE_BYTES = 3_000_000;

export interface FakeFile {
  /** Null for a file that cannot be decoded. */
  metadata: MediaMetadata | null;
  sizeBytes: number;
}

export interface FakeFileStorage extends FileStorage {
  /** Stored and temporary files, by URI. */
  files: Map<string, FakeFile>;
  freeSpaceBytes: number | null;
  /** Returns the file's URI. */
  createTemporaryFile: (metadata: MediaMetadata) => string;
  /** Writes to app storage. Null `metadata` makes the file undecodable. */
  writeFile: (fileName: string, metadata: MediaMetadata | null) => void;
  listFileNames: () => Promise<string[]>;
  listTemporaryUris: () => string[];
}

export function createFakeFileStorage(): FakeFileStorage {
  const files = new Map<string, FakeFile>();
  let temporaryFileCount = 0;

  const getUri = (fileName: string): string => STORAGE_DIRECTORY_URI + fileName;
  const listUris = (directoryUri: string): string[] =>
    [...files.keys()].filter((uri) => uri.startsWith(directoryUri));

  const fileStorage: FakeFileStorage = {
    files,
    freeSpaceBytes: 64_000_000_000,
    getUri,
    createTemporaryFile(metadata) {
      temporaryFileCount += 1;
      const uri = `${TEMPORARY_DIRECTORY_URI}${temporaryFileCount}.jpg`;
      files.set(uri, { metadata, sizeBytes: FILE_SIZE_BYTES });
      return uri;
    },
    writeFile(fileName, metadata) {
      files.set(getUri(fileName), { metadata, sizeBytes: FILE_SIZE_BYTES });
    },
    async moveFile(sourceUri, fileName) {
      const file = files.get(sourceUri);
      if (!file) throw new Error(`sourceUri does not exist: ${sourceUri}`);
      if (files.has(getUri(fileName))) throw new Error(`fileName already exists: ${fileName}`);
      files.delete(sourceUri);
      files.set(getUri(fileName), file);
    },
    async deleteFile(uri) {
      files.delete(uri);
    },
    async deleteTemporaryFiles() {
      for (const uri of listUris(TEMPORARY_DIRECTORY_URI)) files.delete(uri);
    },
    listFileNames: async () =>
      listUris(STORAGE_DIRECTORY_URI).map((uri) => uri.slice(STORAGE_DIRECTORY_URI.length)),
    listTemporaryUris: () => listUris(TEMPORARY_DIRECTORY_URI),
    getFileSizeBytes: async (fileName) => files.get(getUri(fileName))?.sizeBytes ?? null,
    getFreeSpaceBytes: () => fileStorage.freeSpaceBytes,
  };
  return fileStorage;
}
