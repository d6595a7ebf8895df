import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import type { SoundCue } from '../../domain/soundCues';
import type { SoundPlayer } from '../../services/audio';
import { runLogged } from '../logError';

/** The iOS default is an unlimited tolerance. */
const SEEK_TOLERANCE_MS = 0;

export function createSoundPlayer(assetIds: Record<SoundCue, number>): SoundPlayer {
  const players = new Map<SoundCue, AudioPlayer>();

  async function playCue(cue: SoundCue): Promise<void> {
    let player = players.get(cue);
    if (player) {
      await player.seekTo(0, SEEK_TOLERANCE_MS, SEEK_TOLERANCE_MS);
    } else {
      // By default, the end of a sound deactivates the session that the camera and microphone use.
      player = createAudioPlayer(assetIds[cue], { keepAudioSessionActive: true });
      players.set(cue, player);
    }
    player.play();
  }

  return { play: (cue) => void runLogged(`playCue(${cue})`, () => playCue(cue)) };
}
