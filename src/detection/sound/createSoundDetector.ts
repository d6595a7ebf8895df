import type { DetectionConfig, DetectorResult, PcmBuffer } from '../../domain/detection';
import { createBlockStream } from './createBlockStream';
import { createClapDetector } from './createClapDetector';
import { createWhistleDetector } from './createWhistleDetector';

export interface SoundDetector {
  /** Takes buffers of any length and sample rate, in order. `config` can change between calls. */
  process: (buffer: PcmBuffer, config: DetectionConfig) => DetectorResult;
  /** Advances time past a buffer that contains the app's own sounds, and discards candidates. */
  skip: (buffer: PcmBuffer) => void;
}

export function createSoundDetector(): SoundDetector {
  const readBlocks = createBlockStream();
  const detectors = [
    { gesture: 'whistle', detector: createWhistleDetector() },
    { gesture: 'clap', detector: createClapDetector() },
  ] as const;

  return {
    process(buffer, { sensitivity, enabledGestures }) {
      const blocks = readBlocks(buffer);
      const result: DetectorResult = { events: [], readings: [] };
      for (const { gesture, detector } of detectors) {
        if (enabledGestures.includes(gesture)) {
          result.events.push(
            ...blocks.flatMap((block) => detector.process(block, sensitivity) ?? []),
          );
          result.readings.push(detector.getReading());
        } else {
          detector.interrupt();
        }
      }
      result.events.sort((first, second) => first.at - second.at);
      return result;
    },
    skip(buffer) {
      readBlocks(buffer);
      detectors.forEach(({ detector }) => detector.interrupt());
    },
  };
}
