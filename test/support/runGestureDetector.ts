import { createGestureDetector } from '../../src/detection/gestures/createGestureDetector';
import { GESTURES } from '../../src/domain/gestures';
import { createObservation } from '../fakes/observations';

/**
 * Shows each `[durationMs, scene]` step to a new detector. A scene is part of an observation, a
 * function from the step's elapsed time to one, or null for a period without frames.
 */
export function runGestureDetector(steps, { intervalMs = 50, ...config } = {}) {
  const detector = createGestureDetector();
  const events = [];
  let readings = [];
  let startMs = 0;

  for (const [durationMs, scene, stepConfig] of steps) {
    for (let elapsedMs = 0; scene && elapsedMs < durationMs; elapsedMs += intervalMs) {
      const observation = createObservation({
        timestampMs: startMs + elapsedMs,
        ...(typeof scene === 'function' ? scene(elapsedMs) : scene),
      });
      const result = detector.process(observation, {
        enabledGestures: GESTURES,
        sensitivity: 3,
        ...config,
        ...stepConfig,
      });
      events.push(...result.events);
      readings = result.readings;
    }
    startMs += durationMs;
  }

  return {
    events,
    gestures: events.map(({ gesture }) => gesture),
    readings: Object.fromEntries(readings.map((reading) => [reading.gesture, reading])),
  };
}
