import { createSoundDetector } from '../../src/detection/sound/createSoundDetector';
import { MIN_SENSITIVITY } from '../../src/domain/sensitivity';
import { getCueDurationMs, SOUND_CUES } from '../../src/domain/soundCues';
import { createClap, createRoomNoise } from '../../test/fakes/pcm';
import { CUE_SAMPLE_RATE, synthesizeCue } from './synthesizeCue';

/** Plays `sound` after one second in a quiet room, and returns the gestures that it fires. */
function detectGestures(sound, gain) {
  const samples = createRoomNoise(3000, CUE_SAMPLE_RATE).map(
    (noise, index) => noise + gain * (sound[index - CUE_SAMPLE_RATE] ?? 0),
  );
  const { events } = createSoundDetector().process(
    { samples, sampleRate: CUE_SAMPLE_RATE },
    { enabledGestures: ['clap', 'whistle'], sensitivity: MIN_SENSITIVITY },
  );
  return events.map(({ gesture }) => gesture);
}

test('a clap fires under the conditions in which the cues are tested', () => {
  expect(detectGestures(createClap(CUE_SAMPLE_RATE), 1)).toEqual(['clap']);
});

describe.each(Object.keys(SOUND_CUES))('%s', (cue) => {
  const samples = synthesizeCue(cue);

  test('lasts its declared duration', () => {
    expect((samples.length * 1000) / CUE_SAMPLE_RATE).toBe(getCueDurationMs(cue));
  });

  test.each([1, 0.1])('fires no sound trigger at gain %d, even without suppression', (gain) => {
    expect(detectGestures(samples, gain)).toEqual([]);
  });
});
