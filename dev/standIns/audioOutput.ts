import type { SoundPlayer, Speech } from '../../src/services/audio';
import { getAssetUrl } from '../getAssetUrl';

export const browserSoundPlayer: SoundPlayer = {
  play(cue) {
    // A browser refuses to play before the first click.
    new Audio(getAssetUrl(`assets/sounds/${cue}.wav`)).play().catch(() => {});
  },
};

export const browserSpeech: Speech = {
  speak(text) {
    speechSynthesis.cancel();
    return new Promise((resolve) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.onend = () => resolve();
      utterance.onerror = () => resolve();
      speechSynthesis.speak(utterance);
    });
  },
  stop: () => speechSynthesis.cancel(),
};
