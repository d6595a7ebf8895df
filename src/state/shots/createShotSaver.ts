import { Mutex } from 'async-mutex';
import {
  deletePendingShot,
  insertPendingShot,
  listPendingShots,
} from '../../database/journalRepository';
import { findShot, insertShot } from '../../database/shotRepository';
import type {
  CaptureDetails,
  MediaKind,
  MediaMetadata,
  PendingShot,
  Shot,
} from '../../domain/shot';
import type { PendingRecording, SaveResult, ShotDependencies } from './types';

export interface ShotSaver {
  /** Takes ownership of the file at `temporaryUri`. Never rejects. */
  savePhoto: (temporaryUri: string, details: CaptureDetails) => Promise<SaveResult>;
  /** Call before the recorder starts. Rejects when the journal cannot be written. */
  beginRecording: (details: CaptureDetails) => Promise<PendingRecording>;
  /** Call however the recording ended, and again if its file arrives late. Never rejects. */
  saveRecording: (pending: PendingRecording) => Promise<SaveResult>;
  /** Retries the saves that failed or that process death interrupted. Never rejects. */
  recoverShots: () => Promise<void>;
}

function getThumbnailFileName(pending: PendingShot): string {
  return `${pending.id}-thumbnail.jpg`;
}

/** A save writes a journal entry, the media file, the thumbnail and the row, in that order. */
export async function createShotSaver(
  { services, database }: ShotDependencies,
  onSaved: (shot: Shot) => void,
): Promise<ShotSaver> {
  const { camera, clock, fileStorage, mediaDecoder, system } = services;
  // A late recording and recovery can complete the same shot. A new photo waits for neither.
  const retryMutex = new Mutex();
  // Read once, before any capture, so recovery never touches a recording in progress.
  const recoveryQueue = await listPendingShots(database);

  async function beginShot(kind: MediaKind, details: CaptureDetails): Promise<PendingShot> {
    const id = system.createUuid();
    const pending = {
      id,
      kind,
      trigger: details.trigger,
      countdownSec: details.countdownSec,
      createdAt: new Date(clock.getTimeMs()).toISOString(),
      fileName: `${id}.${kind === 'photo' ? 'jpg' : camera.videoFileExtension}`,
    };
    await insertPendingShot(database, pending);
    return pending;
  }

  async function readMetadata({ fileName, kind }: PendingShot): Promise<MediaMetadata | null> {
    try {
      return await mediaDecoder.readMetadata(fileStorage.getUri(fileName), kind);
    } catch (error) {
      system.logError('readMetadata', error);
      return null;
    }
  }

  async function storeThumbnail(pending: PendingShot): Promise<string | null> {
    const thumbnailFileName = getThumbnailFileName(pending);
    try {
      // An interrupted save may have stored one already.
      await fileStorage.deleteFile(fileStorage.getUri(thumbnailFileName));
      const mediaUri = fileStorage.getUri(pending.fileName);
      const temporaryUri = await mediaDecoder.createThumbnail(mediaUri, pending.kind);
      await fileStorage.moveFile(temporaryUri, thumbnailFileName);
      return thumbnailFileName;
    } catch (error) {
      system.logError('storeThumbnail', error);
      return null;
    }
  }

  async function discardShot(pending: PendingShot): Promise<SaveResult> {
    await fileStorage.deleteFile(fileStorage.getUri(getThumbnailFileName(pending)));
    await fileStorage.deleteFile(fileStorage.getUri(pending.fileName));
    await deletePendingShot(database, pending.id);
    return { status: 'failed' };
  }

  async function deferShot(pending: PendingShot): Promise<SaveResult> {
    recoveryQueue.push(pending);
    return { status: 'failed' };
  }

  async function completeShot(
    pending: PendingShot,
    handleUndecodable: (pending: PendingShot) => Promise<SaveResult>,
  ): Promise<SaveResult> {
    try {
      const savedShot = await findShot(database, pending.id);
      if (savedShot) return { status: 'saved', shot: savedShot };

      const sizeBytes = await fileStorage.getFileSizeBytes(pending.fileName);
      if (sizeBytes === null) return await discardShot(pending);
      const metadata = await readMetadata(pending);
      if (!metadata) return await handleUndecodable(pending);

      const thumbnailFileName = await storeThumbnail(pending);
      const shot: Shot = { ...pending, ...metadata, assetId: null, thumbnailFileName };
      await insertShot(database, shot);
      onSaved(shot);
      return { status: 'saved', shot };
    } catch (error) {
      system.logError('completeShot', error);
      return deferShot(pending);
    }
  }

  async function savePhoto(temporaryUri: string, details: CaptureDetails): Promise<SaveResult> {
    try {
      const pending = await beginShot('photo', details);
      await fileStorage.moveFile(temporaryUri, pending.fileName);
      return await completeShot(pending, deferShot);
    } catch (error) {
      system.logError('savePhoto', error);
      await fileStorage
        .deleteFile(temporaryUri)
        .catch((deleteError: unknown) => system.logError('deleteFile', deleteError));
      return { status: 'failed' };
    }
  }

  return {
    savePhoto,
    beginRecording: (details) => beginShot('video', details),
    // Decoding can fail for a valid file, for example while the app is being suspended. A file is
    // therefore discarded only when recovery cannot decode it either.
    saveRecording: (pending) => retryMutex.runExclusive(() => completeShot(pending, deferShot)),
    async recoverShots() {
      for (const pending of recoveryQueue.splice(0)) {
        await retryMutex.runExclusive(() => completeShot(pending, discardShot));
      }
    },
  };
}
