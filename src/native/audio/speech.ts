import * as ExpoSpeech from 'expo-speech';
import pTimeout from 'p-timeout';
import type { Speech } from '../../services/audio';
import { runLogged } from '../logError';

/** Android sends no event when it has no speech engine. No guidance phrase takes this long. */
const UTTERANCE_TIMEOUT_MS = 10_000;

export function createSpeech(): Speech {
  let resolveUtterance: (() => void) | undefined;

  function stop(): void {
    // An utterance that is stopped before it starts gets no event.
    resolveUtterance?.();
    void runLogged('Speech.stop', ExpoSpeech.stop);
  }

  function speak(text: string): Promise<void> {
    stop();
    const utterance = new Promise<void>((resolve, reject) => {
      resolveUtterance = resolve;
      // Android does not parse a region, so 'en-US' would select the device's language.
      ExpoSpeech.speak(text, {
        language: 'en',
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
    return runLogged('Speech.speak', () =>
      pTimeout(utterance, { milliseconds: UTTERANCE_TIMEOUT_MS }),
    );
  }

  return { speak, stop };
}
