// The part of VisionCamera that src/native/ uses. Call `resetCamera` before each test.

function createMocks() {
  const recorder = { startRecording: jest.fn(), stopRecording: jest.fn() };
  const subscription = { remove: jest.fn() };
  return {
    recorder,
    subscription,
    createRecorder: jest.fn().mockResolvedValue(recorder),
    capturePhotoToFile: jest.fn().mockResolvedValue({ filePath: '/tmp/new photo.jpeg' }),
    frontCamera: { position: 'front' } as object | undefined,
    orientationManager: { startOrientationUpdates: jest.fn(), stopOrientationUpdates: jest.fn() },
    session: {
      configure: jest.fn(),
      start: jest.fn(),
      stop: jest.fn(),
      dispose: jest.fn(),
      addOnStartedListener: jest.fn().mockReturnValue(subscription),
      addOnErrorListener: jest.fn().mockReturnValue(subscription),
      addOnInterruptionStartedListener: jest.fn().mockReturnValue(subscription),
      addOnInterruptionEndedListener: jest.fn().mockReturnValue(subscription),
    },
  };
}

export const nativeCamera = createMocks();

export const CommonResolutions = { HIGHEST_4_3: 'HIGHEST_4_3', FHD_16_9: 'FHD_16_9' };
export const NativePreviewView = 'NativePreviewView';

export const VisionCamera = {
  createCameraSession: jest.fn(async () => nativeCamera.session),
  createOrientationManager: () => nativeCamera.orientationManager,
  createPreviewOutput: () => ({ type: 'preview' }),
  createFrameOutput: (options: object) => ({ type: 'frame', options }),
  createPhotoOutput: (options: object) => ({
    type: 'photo',
    options,
    capturePhotoToFile: nativeCamera.capturePhotoToFile,
  }),
  createVideoOutput: (options: object) => ({
    type: 'video',
    options,
    createRecorder: nativeCamera.createRecorder,
  }),
};

export async function getDefaultCameraDevice(position: string) {
  return position === 'front' ? nativeCamera.frontCamera : undefined;
}

export function resetCamera() {
  VisionCamera.createCameraSession.mockClear();
  Object.assign(nativeCamera, createMocks());
}

export function emitOrientation(orientation: string) {
  const [onChanged] = nativeCamera.orientationManager.startOrientationUpdates.mock.lastCall;
  onChanged(orientation);
}

export function emitSessionEvent(
  name: 'Started' | 'Error' | 'InterruptionStarted' | 'InterruptionEnded',
  reason?: string,
) {
  const [listener] = nativeCamera.session[`addOn${name}Listener`].mock.lastCall;
  listener(reason);
}

export function emitRecordingFinished(reason: string) {
  const [onFinished] = nativeCamera.recorder.startRecording.mock.lastCall;
  onFinished('/video.mov', reason);
}

export function emitRecordingError(message: string) {
  const [, onError] = nativeCamera.recorder.startRecording.mock.lastCall;
  onError(new Error(message));
}

/** Returns the outputs of the latest `configure` call, by type, with their mirror modes. */
export function getConnectedOutputs() {
  const [[connection]] = nativeCamera.session.configure.mock.lastCall;
  const entries = (connection?.outputs ?? []).map(({ output, mirrorMode }) => [
    output.type,
    { ...output, mirrorMode },
  ]);
  return Object.fromEntries(entries);
}
