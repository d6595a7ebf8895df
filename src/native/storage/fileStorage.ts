import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '../../services/storage';
import { deleteTemporaryFiles } from './temporaryFiles';

function getShotDirectory(): Directory {
  return new Directory(Paths.document, 'shots');
}

function getStoredFile(fileName: string): File {
  return new File(getShotDirectory(), fileName);
}

export const fileStorage: FileStorage = {
  getUri: (fileName) => getStoredFile(fileName).uri,
  async moveFile(sourceUri, fileName) {
    getShotDirectory().create({ idempotent: true });
    await new File(sourceUri).move(getStoredFile(fileName), { overwrite: true });
  },
  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  async getFileSizeBytes(fileName) {
    const file = getStoredFile(fileName);
    return file.exists ? file.size : null;
  },
  deleteTemporaryFiles,
  // The property is typed as a number, but iOS returns no value when the query fails.
  getFreeSpaceBytes: () => Paths.availableDiskSpace ?? null,
};
