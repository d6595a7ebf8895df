import type { ComponentType } from 'react';
import type { FrameObservation } from '../domain/observation';
import type { MediaKind } from '../domain/shot';

/**
 * `interrupted` means that the system took the camera, and is followed by `running` when it gives
 * it back. `missing` (no front camera) and `failed` last until the preview is mounted again.
 */
export type CameraStatus = 'running' | 'interrupted' | 'missing' | 'failed';

export interface CameraPreviewProps {
  /** The capture output to attach, or null for none. Never changes while recording. */
  outputKind: MediaKind | null;
  /** Whether video has sound. Requires microphone permission. Never changes while recording. */
  isAudioEnabled: boolean;
  /** Whether saved files are mirrored. The preview always is, and observations never are. */
  isOutputMirrored: boolean;
  isHandDetectionEnabled: boolean;
  /** True from a countdown's start to the capture's end. The session is not recreated meanwhile. */
  isBusy: boolean;
  /** A change of output or interface orientation does not change the status. */
  onStatusChange: (status: CameraStatus) => void;
  /** Called at most 15 times a second, with increasing timestamps. Late frames are dropped. */
  onObservation: (observation: FrameObservation) => void;
  /** A model failed to load or frame analysis threw. Preview and capture keep working. */
  onDetectionError: (message: string) => void;
}

export interface RecordingOptions {
  /** The file to write, relative to app storage. */
  fileName: string;
  maxDurationSec: number;
  /** Null when free space is unknown. */
  maxFileSizeBytes: number | null;
}

/** After `interrupted`, the file may or may not be playable. */
export type RecordingEndReason = 'stopped' | 'durationLimit' | 'storageLimit' | 'interrupted';

export interface Recording {
  /** Asks the recorder to finalize the file. Does nothing once the recording has ended. */
  stop: () => void;
  /** Resolves when the recorder has closed the file, for any reason. Never rejects. */
  finished: Promise<RecordingEndReason>;
}

/**
 * The front camera. Both capture calls wait for a pending change of `outputKind`, and reject when
 * no preview with that output is mounted.
 */
export interface Camera {
  /** Runs the camera while mounted. Fills its parent, with cover scaling. Mount one at a time. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Without the dot. */
  videoFileExtension: string;
  /** Resolves to the URI of a temporary, full-resolution JPEG file that the caller owns. */
  takePhoto: () => Promise<string>;
  /** Resolves once the recorder is running. */
  startRecording: (options: RecordingOptions) => Promise<Recording>;
}
