import pTimeout from 'p-timeout';
import { isSpokenGuidanceOn, type Settings } from '../../domain/settings';
import { getCueDurationMs, type SoundCue } from '../../domain/soundCues';
import type { HapticPattern } from '../../services/device';
import type { Services } from '../../services/Services';

/** Covers output latency, room echo and the 100 ms by which microphone buffers lag. */
const PLAYBACK_TAIL_MS = 350;
/** Longer than any phrase. It ends the suppression if the speech engine never reports the end. */
const SPEECH_TIMEOUT_MS = 8000;
/** Phones sold in some regions play a shutter sound that an app cannot disable. */
const SHUTTER_SOUND_DURATION_MS = 1000;

/** Haptics, tones and speech, each subject to its setting. */
export interface Feedback {
  playHaptic: (pattern: HapticPattern) => void;
  playCue: (cue: SoundCue) => void;
  /** Speaks `text` when spoken guidance is on, and otherwise passes it to the screen reader. */
  announce: (text: string) => void;
  stopSpeech: () => void;
  reportShutterSound: () => void;
  /** True while the microphone may be hearing the phone's own speaker. */
  isPlaybackAudible: () => boolean;
}

export function createFeedback(
  services: Pick<Services, 'accessibility' | 'haptics' | 'soundPlayer' | 'speech'>,
  getSettings: () => Settings,
): Feedback {
  const { accessibility, haptics, soundPlayer, speech } = services;
  let audibleCount = 0;

  function trackPlayback(durationMs: number): void {
    audibleCount += 1;
    setTimeout(() => (audibleCount -= 1), durationMs + PLAYBACK_TAIL_MS);
  }

  async function speakText(text: string): Promise<void> {
    audibleCount += 1;
    await pTimeout(speech.speak(text), { milliseconds: SPEECH_TIMEOUT_MS, message: false });
    audibleCount -= 1;
    trackPlayback(0);
  }

  return {
    playHaptic(pattern) {
      if (getSettings().hapticsOn) haptics.play(pattern);
    },
    playCue(cue) {
      if (!getSettings().countdownSoundsOn) return;
      trackPlayback(getCueDurationMs(cue));
      soundPlayer.play(cue);
    },
    announce(text) {
      const { isScreenReaderEnabled } = accessibility.preferences.getState();
      if (isSpokenGuidanceOn(getSettings(), isScreenReaderEnabled)) void speakText(text);
      else accessibility.announce(text);
    },
    stopSpeech: () => speech.stop(),
    reportShutterSound: () => trackPlayback(SHUTTER_SOUND_DURATION_MS),
    isPlaybackAudible: () => audibleCount > 0,
  };
}
