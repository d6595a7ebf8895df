import type { Trigger } from './gestures';

export type MediaKind = 'photo' | 'video';

/** How a capture was started. */
export interface CaptureDetails {
  trigger: Trigger;
  /** 0 for the manual shutter. */
  countdownSec: number;
}

export interface MediaMetadata {
  /** In pixels, as displayed: after the file's orientation is applied. */
  width: number;
  height: number;
  /** Null for a photo. */
  durationSec: number | null;
}

export interface Shot extends CaptureDetails, MediaMetadata {
  id: string;
  /** The copy in the device library. Null until the export succeeds. */
  assetId: string | null;
  kind: MediaKind;
  /** ISO 8601, in UTC. */
  createdAt: string;
  /** Relative to app storage, whose absolute path changes when iOS updates the app. */
  fileName: string;
  /** Null when no thumbnail could be created. */
  thumbnailFileName: string | null;
}

/** A capture whose file is being written to app storage. */
export type PendingShot = CaptureDetails & Pick<Shot, 'id' | 'kind' | 'createdAt' | 'fileName'>;
