import type { MediaKind } from '../../src/domain/shot';
import type { Camera, RecordingEndReason, RecordingOptions } from '../../src/services/camera';
import type { FakeFileStorage } from './fileStorage';

export interface FakeCapture extends Pick<Camera, 'takePhoto' | 'startRecording'> {
  photoSize: { width: number; height: number };
  /** The recording in progress. `end` finalizes it from the recorder's side. */
  activeRecording: { options: RecordingOptions; end: (reason: RecordingEndReason) => void } | null;
}

/** The camera's capture calls. Like the real ones, they reject unless their output is attached. */
export function createFakeCapture(
  fileStorage: FakeFileStorage,
  isOutputAttached: (kind: MediaKind) => boolean,
): FakeCapture {
  const capture: FakeCapture = {
    photoSize: { width: 3024, height: 4032 },
    activeRecording: null,

    async takePhoto() {
      if (!isOutputAttached('photo')) throw new Error('takePhoto requires outputKind "photo"');
      return fileStorage.createTemporaryFile({ ...capture.photoSize, durationSec: null });
    },

    async startRecording(options) {
      if (!isOutputAttached('video')) throw new Error('startRecording requires outputKind "video"');
      const startTimeMs = Date.now();
      // The file does not play until it is finalized.
      fileStorage.writeFile(options.fileName, null);

      const ended = new Promise<RecordingEndReason>((end) => {
        capture.activeRecording = { options, end };
      });
      const { activeRecording } = capture;
      const finished = ended.then((reason) => {
        const durationSec = (Date.now() - startTimeMs) / 1000;
        fileStorage.writeFile(options.fileName, { width: 1080, height: 1920, durationSec });
        capture.activeRecording = null;
        return reason;
      });
      return { stop: () => activeRecording?.end('stopped'), finished };
    },
  };
  return capture;
}
