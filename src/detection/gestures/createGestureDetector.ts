import type { DetectionConfig, DetectorResult } from '../../domain/detection';
import type { FrameObservation } from '../../domain/observation';
import { scoreOpenPalm, scoreThumbsUp } from '../handPose/handPose';
import { mergeResults } from '../results';
import { createBlinkDetector } from './createBlinkDetector';
import { createHandGestureDetector } from './createHandGestureDetector';
import { createHeadGestureDetector } from './createHeadGestureDetector';
import { createFrameClock } from './frameClock';

export interface GestureDetector {
  /** Takes every observation in order. `config` can change between calls. */
  process: (observation: FrameObservation, config: DetectionConfig) => DetectorResult;
}

/** Detects the five visual gestures. Disabled ones keep their state but report nothing. */
export function createGestureDetector(): GestureDetector {
  const advanceClock = createFrameClock();
  const detectors = [
    createBlinkDetector(),
    createHandGestureDetector('openPalm', scoreOpenPalm),
    createHeadGestureDetector('nod'),
    createHeadGestureDetector('headShake'),
    createHandGestureDetector('thumbsUp', scoreThumbsUp),
  ];

  return {
    process(observation, { sensitivity, enabledGestures }) {
      const time = advanceClock(observation);
      const results = detectors.map((detect) => detect(observation, time, sensitivity));
      return mergeResults(results, enabledGestures);
    },
  };
}
