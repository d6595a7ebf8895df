import { createSoundDetector } from '../../src/detection/sound/createSoundDetector';
import { GESTURES } from '../../src/domain/gestures';

export const SAMPLE_RATE = 16_000;

/** Plays `parts` to a new detector. A part is samples, or `{ skipped: samples }`. */
export function runSoundDetector(
  parts,
  { sampleRate = SAMPLE_RATE, bufferLength = 1600, ...config } = {},
) {
  const detector = createSoundDetector();
  const results = parts.flatMap((part) => {
    if (part.skipped) {
      detector.skip({ samples: part.skipped, sampleRate });
      return [];
    }
    return Array.from({ length: Math.ceil(part.length / bufferLength) }, (_, index) =>
      detector.process(
        { samples: part.subarray(index * bufferLength, (index + 1) * bufferLength), sampleRate },
        { enabledGestures: GESTURES, sensitivity: 3, ...config },
      ),
    );
  });
  const events = results.flatMap((result) => result.events);
  return {
    events,
    gestures: events.map(({ gesture }) => gesture),
    readings: results.at(-1)?.readings,
  };
}
