import {
  getDefaultCameraDevice,
  VisionCamera,
  type CameraSession,
  type CameraSessionConnection,
} from 'react-native-vision-camera';
import type { MediaKind } from '../../domain/shot';
import type { Camera, CameraStatus, Recording, RecordingOptions } from '../../services/camera';
import type { AudioSession } from '../audio/audioSession';
import { logError, runLogged } from '../logError';
import { toFileUri } from '../storage/filePaths';
import type { DeviceOrientation } from './deviceOrientation';
import { createOperationQueue } from './operationQueue';
import { recordVideo } from './recording';
import {
  createCaptureOutputs,
  createConnection,
  getVideoOutput,
  type CaptureOutputs,
  type SessionOptions,
} from './sessionConnection';
import { createStatusReporter, type StatusReporter } from './statusReporter';

/** Calls take effect in the order in which they are made. */
export interface SessionController extends Pick<Camera, 'takePhoto' | 'startRecording'> {
  /** Call when a preview mounts. Returns the function that stops the camera. */
  open: (onStatusChange: (status: CameraStatus) => void) => () => void;
  /** Attaches the outputs and starts the camera. A failure is reported as a status. */
  configure: (options: SessionOptions) => void;
}

interface Attachment {
  options: SessionOptions;
  outputs: CaptureOutputs;
  connection: CameraSessionConnection;
}

const OPERATION_TIMEOUT_MS = 15_000;

// iOS mutes haptics while any input is open, so photo mode needs the second flag too.
const SESSION_CONFIGURATION = {
  allowBackgroundAudioPlayback: true,
  allowHapticsAndSystemSoundsPlayback: true,
};

/**
 * Every preview shares one session. On Android, tearing down a session unbinds the outputs of all
 * sessions, so a closing screen could otherwise stop the camera of the screen that replaces it.
 */
export function createSessionController(
  audioSession: AudioSession,
  deviceOrientation: DeviceOrientation,
): SessionController {
  const enqueue = createOperationQueue(OPERATION_TIMEOUT_MS);
  let session: CameraSession | null = null;
  let outputs: CaptureOutputs | null = null;
  let attachment: Attachment | null = null;
  /** Null while no preview is mounted. */
  let reporter: StatusReporter | null = null;

  async function createSession(): Promise<CameraSession> {
    const isMultiCam = false;
    const newSession = await VisionCamera.createCameraSession(isMultiCam);
    newSession.addOnStartedListener(() => reporter?.report('running'));
    newSession.addOnInterruptionStartedListener(() => reporter?.report('interrupted'));
    newSession.addOnInterruptionEndedListener(() => reporter?.report('running'));
    newSession.addOnErrorListener((error) => {
      logError('CameraSession', error);
      reporter?.report('failed');
    });
    return newSession;
  }

  function orientOutputs(connection: CameraSessionConnection): void {
    for (const { output } of connection.outputs) {
      output.outputOrientation = deviceOrientation.orientation.getState();
    }
  }

  async function attachOutputs(options: SessionOptions): Promise<'started' | 'missing' | 'failed'> {
    attachment = null;
    try {
      const device = await getDefaultCameraDevice('front');
      if (!device) return 'missing';
      session ??= await createSession();
      outputs ??= createCaptureOutputs();
      const connection = createConnection(device, outputs, options);
      orientOutputs(connection);

      await audioSession.acquireInput('camera');
      await session.configure([connection], SESSION_CONFIGURATION);
      if (!options.hasAudioInput) await audioSession.releaseInput('camera');
      await session.start();
      attachment = { options, outputs, connection };
      return 'started';
    } catch (error) {
      logError('attachOutputs', error);
      return 'failed';
    }
  }

  async function detachOutputs(): Promise<void> {
    attachment = null;
    await runLogged('detachOutputs', async () => {
      await session?.stop();
      await session?.configure([]);
    });
    await audioSession.releaseInput('camera');
    deviceOrientation.resumeUpdates();
  }

  function getAttachment(outputKind: MediaKind): Attachment {
    if (attachment?.options.outputKind === outputKind) return attachment;
    throw new Error(`No CameraPreview with outputKind '${outputKind}' is running`);
  }

  function open(onStatusChange: (status: CameraStatus) => void): () => void {
    reporter = createStatusReporter(onStatusChange);
    return () => {
      reporter = null;
      void enqueue(detachOutputs);
    };
  }

  function configure(options: SessionOptions): void {
    const requester = reporter;
    void enqueue(async () => {
      const result = await attachOutputs(options);
      if (reporter !== requester) return;
      // Android sends no start event when the camera is still open from the previous preview.
      if (result === 'started') reporter?.reportStarted();
      else reporter?.report(result);
    });
  }

  async function takePhoto(): Promise<string> {
    const { filePath } = await enqueue(() =>
      getAttachment('photo').outputs.photo.capturePhotoToFile(
        { flashMode: 'off', enableShutterSound: false },
        {},
      ),
    );
    return toFileUri(filePath);
  }

  async function startRecording(recordingOptions: RecordingOptions): Promise<Recording> {
    // Rotating the frame output rebuilds the iOS capture pipeline, which can end a recording.
    deviceOrientation.pauseUpdates();
    try {
      const recording = await enqueue(() => {
        const video = getAttachment('video');
        return recordVideo(getVideoOutput(video.outputs, video.options), recordingOptions);
      });
      void recording.finished.then(deviceOrientation.resumeUpdates);
      return recording;
    } catch (error) {
      deviceOrientation.resumeUpdates();
      throw error;
    }
  }

  deviceOrientation.orientation.subscribe(() => {
    void enqueue(() => attachment && orientOutputs(attachment.connection));
  });

  return { open, configure, takePhoto, startRecording };
}
