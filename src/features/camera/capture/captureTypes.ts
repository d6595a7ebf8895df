import type { EffectiveSettings } from '../../../domain/effectiveSettings';
import type { Gesture } from '../../../domain/gestures';
import type { CaptureDetails, Shot } from '../../../domain/shot';
import type { Camera, RecordingEndReason } from '../../../services/camera';
import type { System } from '../../../services/device';
import type { FileStorage } from '../../../services/storage';
import type { ShotStore } from '../../../state/shots/createShotStore';
import type { SaveResult } from '../../../state/shots/types';
import type { CaptureRequest } from './captureRequest';

export interface CaptureDependencies {
  camera: Pick<Camera, 'takePhoto' | 'startRecording'>;
  fileStorage: Pick<FileStorage, 'getFreeSpaceBytes'>;
  shots: Pick<ShotStore, 'savePhoto' | 'beginRecording' | 'saveRecording'>;
  system: Pick<System, 'logError'>;
}

/** The input of the actors that take a photo and record a video. */
export interface CaptureActorInput {
  dependencies: CaptureDependencies;
  details: CaptureDetails;
}

/** A failure, or the reason for an automatic stop. The user is told when the camera re-arms. */
export type CaptureNotice =
  'saveFailed' | 'saveDelayed' | 'storageFull' | Exclude<RecordingEndReason, 'stopped'>;

export interface CaptureMachineInput {
  dependencies: CaptureDependencies;
  settings: EffectiveSettings;
  isPremium: boolean;
}

export interface CaptureContext extends CaptureMachineInput {
  isCameraRunning: boolean;
  hasClosedEyes: boolean;
  /** The current or most recent request. The fields below belong to it. */
  request: CaptureRequest;
  remainingSec: number;
  elapsedSec: number;
  /** One per photo taken. Saving runs in the background, so that it does not delay a burst. */
  pendingSaves: Promise<SaveResult>[];
  isBurstCancelled: boolean;
  savedShots: Shot[];
  notice: CaptureNotice | null;
}

export type RecorderEvent =
  | { type: 'recordingStarted' }
  | { type: 'recordingProgressed'; elapsedSec: number }
  | { type: 'recordingEnded'; reason: RecordingEndReason }
  | { type: 'recordingSaved'; result: SaveResult };

export type CaptureEvent =
  | { type: 'gestureDetected'; gesture: Gesture }
  | { type: 'shutterPressed' }
  | { type: 'cameraChanged'; isCameraRunning: boolean }
  | { type: 'eyesChanged'; hasClosedEyes: boolean }
  | { type: 'settingsChanged'; settings: EffectiveSettings; isPremium: boolean }
  | { type: 'appDeactivated' }
  | RecorderEvent;

/** What the machine emits for haptics, tones, speech and toasts. */
export type CaptureSignal =
  | { type: 'countdownTicked'; remainingSec: number }
  | { type: 'captureCancelled' }
  | { type: 'captureDelayed' }
  | { type: 'shutterOpened'; photoIndex: number }
  | { type: 'photoTaken' }
  | { type: 'poseChangeStarted' }
  | { type: 'recordingStarted' }
  | { type: 'recordingStopped' }
  | { type: 'shotsSaved'; shots: Shot[] }
  | { type: 'noticeRaised'; notice: CaptureNotice };
