import { Mutex } from 'async-mutex';
import { setAudioModeAsync } from 'expo-audio';
import { createStore } from 'zustand';
import type { ReadonlyStore } from '../../services/ReadonlyStore';
import { runLogged } from '../logError';

type InputOwner = 'camera' | 'microphone';

/**
 * iOS has one audio session per app. The camera and the microphone stream each switch it to a
 * recording category, and both lose their input when anything selects a playback category.
 */
export interface AudioSession {
  /** Await before `owner` opens the input. Idempotent. Never rejects. */
  acquireInput: (owner: InputOwner) => Promise<void>;
  /** Call after `owner` has closed the input. Idempotent. Never rejects. */
  releaseInput: (owner: InputOwner) => Promise<void>;
  /** True from the first acquisition until the playback mode is back. */
  isInputActive: ReadonlyStore<boolean>;
}

function selectPlaybackMode(): Promise<void> {
  // An omitted field reverts to its default. `allowsRecording` would route Bluetooth headphones
  // through the hands-free profile. A failure, as during a phone call, must not stop capture.
  return runLogged('setAudioModeAsync', () =>
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
  );
}

export function createAudioSession(): AudioSession {
  const mutex = new Mutex();
  const owners = new Set<InputOwner>();
  const isInputActive = createStore<boolean>(() => false);
  void mutex.runExclusive(selectPlaybackMode);

  return {
    isInputActive,
    acquireInput: (owner) =>
      mutex.runExclusive(async () => {
        isInputActive.setState(true);
        // expo-video never restores the session that it has changed.
        if (owners.size === 0) await selectPlaybackMode();
        owners.add(owner);
      }),
    releaseInput: (owner) =>
      mutex.runExclusive(async () => {
        const wasOwner = owners.delete(owner);
        if (!wasOwner || owners.size > 0) return;
        await selectPlaybackMode();
        isInputActive.setState(false);
      }),
  };
}
