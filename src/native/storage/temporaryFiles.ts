import { Directory, Paths, type File } from 'expo-file-system';
import { Platform } from 'react-native';

/** VisionCamera names a photo `<UUID>.jpeg` on iOS and `VisionCamera_<number>.jpg` on Android. */
const PHOTO_FILE_NAME = /^([0-9A-F-]{36}|VisionCamera_\d+)\.jpe?g$/;

/** Holds the copies that Android's share sheet hands to other apps. */
export function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'share');
}

/** Where expo-image-manipulator saves its results. */
function getThumbnailDirectory(): Directory {
  return new Directory(Paths.cache, 'ImageManipulator');
}

/** The system's temporary directory, where VisionCamera saves photos. */
function getPhotoDirectory(): Directory {
  return Platform.OS === 'ios' ? new Directory(Paths.document.parentDirectory, 'tmp') : Paths.cache;
}

function listEntries(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
}

export async function deleteTemporaryFiles(): Promise<void> {
  const entries = [
    ...listEntries(getPhotoDirectory()).filter(({ name }) => PHOTO_FILE_NAME.test(name)),
    ...listEntries(getThumbnailDirectory()),
    ...listEntries(getShareDirectory()),
  ];
  for (const entry of entries) entry.delete();
}
