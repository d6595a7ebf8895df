// Writes one WAV file for each sound cue to assets/sounds/.
import { mkdirSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { SOUND_CUES, type SoundCue } from '../src/domain/soundCues';
import { CUE_SAMPLE_RATE, synthesizeCue } from './sounds/synthesizeCue';

const OUTPUT_DIRECTORY = 'assets/sounds';
const CHANNEL_COUNT = 1;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const cue of Object.keys(SOUND_CUES) as SoundCue[]) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(CHANNEL_COUNT, CUE_SAMPLE_RATE, '32f', synthesizeCue(cue));
  waveFile.toBitDepth('16');
  writeFileSync(`${OUTPUT_DIRECTORY}/${cue}.wav`, waveFile.toBuffer());
}
