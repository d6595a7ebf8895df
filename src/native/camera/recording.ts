import type { CameraVideoOutput, RecordingFinishedReason } from 'react-native-vision-camera';
import type { Recording, RecordingEndReason, RecordingOptions } from '../../services/camera';
import { logError, runLogged } from '../logError';
import { toFilePath } from '../storage/filePaths';
import { fileStorage } from '../storage/fileStorage';

/** -11807 is AVError.diskFull. */
const DISK_FULL_MESSAGE = /Code=-11807|ERROR_INSUFFICIENT_STORAGE/;

function toEndReason(
  reason: RecordingFinishedReason,
  isStopRequested: boolean,
): RecordingEndReason {
  if (reason === 'max-duration-reached') return 'durationLimit';
  if (reason === 'max-file-size-reached') return 'storageLimit';
  // Android also reports 'stopped' when the recorder loses the camera.
  return isStopRequested ? 'stopped' : 'interrupted';
}

export async function recordVideo(
  output: CameraVideoOutput,
  { fileName, maxDurationSec, maxFileSizeBytes }: RecordingOptions,
): Promise<Recording> {
  const recorder = await output.createRecorder({
    filePath: toFilePath(fileStorage.getUri(fileName)),
    maxDuration: maxDurationSec,
    maxFileSize: maxFileSizeBytes ?? undefined,
  });
  let state: 'recording' | 'stopping' | 'ended' = 'recording';
  let resolveFinished: (reason: RecordingEndReason) => void;
  const finished = new Promise<RecordingEndReason>((resolve) => {
    resolveFinished = resolve;
  });

  function endRecording(reason: RecordingEndReason): void {
    state = 'ended';
    resolveFinished(reason);
  }

  await recorder.startRecording(
    (_filePath, reason) => endRecording(toEndReason(reason, state === 'stopping')),
    (error) => {
      logError(`recordVideo(${fileName})`, error);
      endRecording(DISK_FULL_MESSAGE.test(error.message) ? 'storageLimit' : 'interrupted');
    },
  );

  return {
    finished,
    stop() {
      if (state !== 'recording') return;
      state = 'stopping';
      // This promise resolves before the file is complete.
      void runLogged('stopRecording', () => recorder.stopRecording());
    },
  };
}
