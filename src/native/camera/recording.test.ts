import { Paths } from '../../../test/mocks/expoFileSystem';
import { flushPromises, silenceWarnings } from '../../../test/mocks/mockUtilities';
import {
  emitRecordingError,
  emitRecordingFinished,
  nativeCamera,
  resetCamera,
  VisionCamera,
} from '../../../test/mocks/visionCamera';
import { recordVideo } from './recording';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/mocks/expoFileSystem'));

beforeEach(resetCamera);

function startRecording(maxFileSizeBytes = null) {
  const options = { fileName: 'shot.mov', maxDurationSec: 600, maxFileSizeBytes };
  return recordVideo(VisionCamera.createVideoOutput({}), options);
}

test.each([
  [5_000_000, 5_000_000],
  [null, undefined],
])('passes a plain path, and the size limit %s as %s', async (maxFileSizeBytes, maxFileSize) => {
  await startRecording(maxFileSizeBytes);

  expect(nativeCamera.createRecorder).toHaveBeenCalledWith({
    filePath: `${Paths.document.path}/shots/shot.mov`,
    maxDuration: 600,
    maxFileSize,
  });
});

test('is not finished when stopRecording resolves', async () => {
  const recording = await startRecording();

  recording.stop();

  expect(await Promise.race([recording.finished, flushPromises('pending')])).toBe('pending');
});

test('ends as stopped after a requested stop', async () => {
  const recording = await startRecording();

  recording.stop();
  emitRecordingFinished('stopped');

  expect(await recording.finished).toBe('stopped');
});

test.each([
  ['max-duration-reached', 'durationLimit'],
  ['max-file-size-reached', 'storageLimit'],
  ['stopped', 'interrupted'],
])('maps the unrequested ending %s to %s', async (nativeReason, expectedReason) => {
  const recording = await startRecording();

  emitRecordingFinished(nativeReason);

  expect(await recording.finished).toBe(expectedReason);
});

test.each([
  ['Error Domain=AVFoundationErrorDomain Code=-11807 "Operation Stopped"', 'storageLimit'],
  ['VideoRecorderError: ERROR_INSUFFICIENT_STORAGE', 'storageLimit'],
  ['Error Domain=AVFoundationErrorDomain Code=-11818 "Recording Stopped"', 'interrupted'],
])('maps the error %s to %s', async (message, expectedReason) => {
  silenceWarnings();
  const recording = await startRecording();

  emitRecordingError(message);

  expect(await recording.finished).toBe(expectedReason);
});

test('does not stop a recorder that has ended', async () => {
  const recording = await startRecording();
  emitRecordingFinished('max-duration-reached');

  recording.stop();

  expect(nativeCamera.recorder.stopRecording).not.toHaveBeenCalled();
});
