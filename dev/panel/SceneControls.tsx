import { useState, type ChangeEvent, type ReactElement } from 'react';
import { GESTURES, isPremiumGesture } from '../../src/domain/gestures';
import { TRIGGER_LABELS } from '../../src/ui/triggerLabels';
import type { PreviewControls } from '../createPreviewControls';
import { Select } from './Select';

const BLINK_DURATION_MS = 900;
const PALM_DURATION_MS = 2000;

/** Chooses what the camera sees and what the microphone hears. */
export function SceneControls({ controls }: { controls: PreviewControls }): ReactElement {
  const { videoSource, audioInput, injectGesture } = controls;
  const [errorMessage, setErrorMessage] = useState('');

  function reportResult(inputName: string, operation: Promise<void>): void {
    setErrorMessage('');
    operation.catch((error: unknown) =>
      setErrorMessage(`Cannot use ${inputName}: ${String(error)}`),
    );
  }

  async function connectWebcam(): Promise<void> {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { width: 1280, height: 960 },
      // Voice processing would remove claps and whistles.
      audio: { noiseSuppression: false, echoCancellation: false, autoGainControl: false },
    });
    audioInput.connectStream(stream);
    await videoSource.showStream(stream);
  }

  function openFile(
    event: ChangeEvent<HTMLInputElement>,
    loadFile: (file: File) => Promise<void>,
  ): void {
    const file = event.target.files?.[0];
    if (file) reportResult(file.name, loadFile(file));
    // Lets the same file be chosen again.
    event.target.value = '';
  }

  return (
    <>
      <fieldset>
        <legend>Demo scene</legend>
        <button onClick={() => void videoSource.showDemoPose('eyes-closed', BLINK_DURATION_MS)}>
          Close eyes
        </button>
        <button onClick={() => void videoSource.showDemoPose('open-palm', PALM_DURATION_MS)}>
          Raise hand
        </button>
        <Select
          label="Person"
          options={{ Near: 1, Far: 0.2, Absent: 0 }}
          onChange={(subjectScale) => Object.assign(videoSource, { subjectScale })}
        />
        <Select
          label="Light"
          options={{ Bright: 1, Dim: 0.12 }}
          onChange={(lightLevel) => Object.assign(videoSource, { lightLevel })}
        />
      </fieldset>
      <fieldset>
        <legend>Your own input</legend>
        <label>
          Photo or video
          <input
            type="file"
            accept="image/*,video/*"
            onChange={(event) => openFile(event, videoSource.showFile)}
          />
        </label>
        <label>
          Sound file
          <input
            type="file"
            accept="audio/*"
            onChange={(event) => openFile(event, audioInput.playFile)}
          />
        </label>
        <button onClick={() => reportResult('the webcam', connectWebcam())}>
          Use webcam and microphone
        </button>
        <button onClick={() => void videoSource.showDemoPose('neutral')}>Use demo scene</button>
        {errorMessage && <output>{errorMessage}</output>}
      </fieldset>
      <fieldset>
        <legend>Inject a gesture</legend>
        {GESTURES.filter(isPremiumGesture).map((gesture) => (
          <button key={gesture} onClick={() => injectGesture(gesture)}>
            {TRIGGER_LABELS[gesture]}
          </button>
        ))}
      </fieldset>
    </>
  );
}
