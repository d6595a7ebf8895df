import type { Shot } from '../../domain/shot';
import type { FileStorage } from '../../services/storage';

/** Returns the full-size image of a shot: the photo, or the video's thumbnail if it has one. */
export function getStillSource(shot: Shot, fileStorage: FileStorage): { uri: string } | null {
  const fileName = shot.kind === 'photo' ? shot.fileName : shot.thumbnailFileName;
  return fileName === null ? null : { uri: fileStorage.getUri(fileName) };
}

export function getThumbnailSource(shot: Shot, fileStorage: FileStorage): { uri: string } | null {
  if (shot.thumbnailFileName === null) return getStillSource(shot, fileStorage);
  return { uri: fileStorage.getUri(shot.thumbnailFileName) };
}
