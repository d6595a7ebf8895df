import { fromCallback } from 'xstate';
import type { Recording, RecordingEndReason } from '../../../services/camera';
import type { SaveResult } from '../../../state/shots/types';
import type { CaptureActorInput, RecorderEvent } from './captureTypes';
import { getRecordableBytes, isStorageLow, MAX_RECORDING_DURATION_SEC } from './recordingLimits';

const PROGRESS_INTERVAL_MS = 1000;

/** Records one video and saves it. Returns a function that stops it, also before it has started. */
function recordVideo(
  { dependencies, details }: CaptureActorInput,
  sendEvent: (event: RecorderEvent) => void,
): () => void {
  const { camera, shots, system } = dependencies;
  const maxFileSizeBytes = getRecordableBytes(dependencies);
  let recording: Recording | null = null;
  let stopReason: RecordingEndReason | null = null;
  let progressTimer: ReturnType<typeof setInterval> | undefined;

  function endRecording(reason: RecordingEndReason): void {
    if (stopReason !== null) return;
    stopReason = reason;
    clearInterval(progressTimer);
    recording?.stop();
    sendEvent({ type: 'recordingEnded', reason });
  }

  function monitorProgress(): void {
    // Unlike the wall clock, performance.now() is monotonic.
    const startTimeMs = performance.now();
    progressTimer = setInterval(() => {
      const elapsedSec = Math.round((performance.now() - startTimeMs) / 1000);
      sendEvent({ type: 'recordingProgressed', elapsedSec });
      if (elapsedSec >= MAX_RECORDING_DURATION_SEC) endRecording('durationLimit');
      else if (isStorageLow(dependencies)) endRecording('storageLimit');
    }, PROGRESS_INTERVAL_MS);
  }

  async function writeFile(fileName: string): Promise<void> {
    const maxDurationSec = MAX_RECORDING_DURATION_SEC;
    recording = await camera.startRecording({ fileName, maxDurationSec, maxFileSizeBytes });
    if (stopReason === null) {
      monitorProgress();
      sendEvent({ type: 'recordingStarted' });
    } else {
      recording.stop();
    }
    endRecording(await recording.finished);
  }

  function handleError(error: unknown): SaveResult {
    system.logError('recordVideo', error);
    endRecording('interrupted');
    return { status: 'failed' };
  }

  async function writeAndSaveFile(): Promise<SaveResult> {
    const pendingRecording = await shots.beginRecording(details);
    await writeFile(pendingRecording.fileName).catch(handleError);
    return shots.saveRecording(pendingRecording);
  }

  void writeAndSaveFile()
    .catch(handleError)
    .then((result) => sendEvent({ type: 'recordingSaved', result }));
  return () => endRecording('stopped');
}

/** Stopping this actor also stops the recording, whose file is still finalized and saved. */
export const recorderActor = fromCallback<{ type: 'stopRequested' }, CaptureActorInput>(
  ({ input, sendBack, receive }) => {
    const stopRecording = recordVideo(input, sendBack);
    receive(stopRecording);
    return stopRecording;
  },
);
