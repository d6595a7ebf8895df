import type { PendingShot, Shot } from '../../domain/shot';
import type { Camera } from '../../services/camera';
import type { Services } from '../../services/Services';
import type { SqlDatabase } from '../../services/storage';
import type { PermissionStore } from '../permissions/createPermissionStore';

/** The camera records into its `fileName`. */
export type PendingRecording = PendingShot;

export type SaveResult = { status: 'saved'; shot: Shot } | { status: 'failed' };

export type DeleteResult =
  | { status: 'deleted'; isLibraryCopyKept: boolean }
  | { status: 'cancelled' }
  | { status: 'failed' };

/** Why at least one shot has no copy in the device library. */
export type ExportIssue = 'permissionDenied' | 'storageFull' | 'failed';

export interface ShotDependencies {
  services: Pick<
    Services,
    'clock' | 'fileStorage' | 'lifecycle' | 'mediaDecoder' | 'mediaLibrary' | 'system'
  > & { camera: Pick<Camera, 'videoFileExtension'> };
  database: SqlDatabase;
  permissions: PermissionStore;
}
