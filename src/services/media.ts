import type { ComponentType, Ref } from 'react';
import type { MediaKind, MediaMetadata } from '../domain/shot';

/** The device's photo library. No call prompts for permission. */
export interface MediaLibrary {
  /** Copies the file and resolves to its asset id. Requires the `libraryAdd` permission. */
  createAsset: (uri: string) => Promise<string>;
  /** Resolves to the ids that exist and that the app may see. Requires `libraryManage`. */
  findVisibleAssetIds: (assetIds: string[]) => Promise<string[]>;
  /** Shows one system confirmation for all `assetIds`, which must be visible. */
  deleteAssets: (assetIds: string[]) => Promise<'deleted' | 'cancelled'>;
}

export interface MediaDecoder {
  /** Rejects when the file is missing or cannot be decoded. */
  readMetadata: (uri: string, kind: MediaKind) => Promise<MediaMetadata>;
  /** Resolves to the URI of a temporary JPEG file that the caller owns. */
  createThumbnail: (uri: string, kind: MediaKind) => Promise<string>;
}

export interface Sharing {
  /** Opens one system share sheet. Resolves when it closes, also when it is dismissed. */
  shareFiles: (uris: string[]) => Promise<void>;
}

export interface VideoViewHandle {
  seekTo: (positionSec: number) => void;
}

export interface VideoViewProps {
  ref?: Ref<VideoViewHandle>;
  uri: string;
  isPlaying: boolean;
  isMuted: boolean;
  /** Called about four times a second during playback. */
  onProgress: (positionSec: number) => void;
  onEnd: () => void;
  onError: () => void;
}

export interface VideoPlayer {
  /** Fits the video in its parent, without controls. Releases the player when unmounted. */
  VideoView: ComponentType<VideoViewProps>;
}
