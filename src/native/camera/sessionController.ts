import { getDefaultCameraDevice, type CameraSessionConnection } from 'react-native-vision-camera';
import type { MediaKind } from '../../domain/shot';
import type { Camera, CameraStatus, Recording, RecordingOptions } from '../../services/camera';
import type { AudioSession } from '../audio/audioSession';
import { logError, runLogged } from '../logError';
import { toFileUri } from '../storage/filePaths';
import type { DeviceOrientation } from './deviceOrientation';
import { createMonitoredSession, type MonitoredSession } from './monitoredSession';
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

/**
 * Each mounted preview gets a new session, because Android destroys a session with its activity.
 * All sessions share one queue: on Android, closing one unbinds the outputs of every other, so a
 * closing screen could otherwise stop the camera of the screen that replaces it.
 */
export function createSessionController(
  audioSession: AudioSession,
  deviceOrientation: DeviceOrientation,
): SessionController {
  const enqueue = createOperationQueue(OPERATION_TIMEOUT_MS);
  let session: MonitoredSession | null = null;
  let outputs: CaptureOutputs | null = null;
  let attachment: Attachment | null = null;
  let latestReporter: StatusReporter | null = null;

  function orientOutputs(connection: CameraSessionConnection): void {
    for (const { output } of connection.outputs) {
      output.outputOrientation = deviceOrientation.orientation.getState();
    }
  }

  async function attachOutputs(options: SessionOptions, reporter: StatusReporter): Promise<void> {
    attachment = null;
    const device = await getDefaultCameraDevice('front');
    if (!device) return reporter.report('missing');
    session ??= await createMonitoredSession(reporter.report);
    outputs ??= createCaptureOutputs();
    const connection = createConnection(device, outputs, options);
    orientOutputs(connection);

    await audioSession.acquireInput('camera');
    await session.configure(connection);
    if (!options.hasAudioInput) await audioSession.releaseInput('camera');
    await session.start();
    attachment = { options, outputs, connection };
  }

  async function closeSession(): Promise<void> {
    const closingSession = session;
    session = null;
    attachment = null;
    await runLogged('closeSession', () => closingSession?.close());
    await audioSession.releaseInput('camera');
    deviceOrientation.resumeUpdates();
  }

  function getAttachment(outputKind: MediaKind): Attachment {
    if (attachment?.options.outputKind === outputKind) return attachment;
    throw new Error(`No CameraPreview with outputKind '${outputKind}' is running`);
  }

  function open(onStatusChange: (status: CameraStatus) => void): () => void {
    const reporter = createStatusReporter(onStatusChange);
    latestReporter = reporter;
    return () => {
      reporter.close();
      void enqueue(closeSession);
    };
  }

  function configure(options: SessionOptions): void {
    const reporter = latestReporter;
    if (!reporter) throw new Error('open must be called before configure');
    enqueue(() => attachOutputs(options, reporter)).catch((error: unknown) => {
      logError('attachOutputs', error);
      reporter.report('failed');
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
