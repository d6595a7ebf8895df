import type { DetectionEvent, GestureReading } from '../../domain/detection';
import type { HandObservation } from '../../domain/observation';
import { getConfidenceThreshold, getHoldDurationMs } from '../../domain/sensitivity';
import { extendHold, type Hold } from '../hold';
import { selectReading } from '../results';
import type { FrameDetector } from './frameClock';
import { createReleaseLatches } from './releaseLatches';
import { createTrackStates } from './trackStates';

/** Fires once when one hand's `scorePose` stays at or above the threshold for the hold time. */
export function createHandGestureDetector(
  gesture: 'openPalm' | 'thumbsUp',
  scorePose: (hand: HandObservation) => number,
): FrameDetector {
  const states = createTrackStates<{ hold: Hold | null }>(() => ({ hold: null }));
  const latches = createReleaseLatches();

  return (observation, time, sensitivity) => {
    const events: DetectionEvent[] = [];
    const readings: GestureReading[] = [];
    const scores = observation.hands.map((hand) => ({
      trackId: hand.trackId,
      confidence: scorePose(hand),
    }));
    states.startFrame(time);
    latches.update(scores, time);

    for (const { trackId, confidence } of scores) {
      const state = states.getState(trackId);
      const isHeld =
        confidence >= getConfidenceThreshold(sensitivity) && !latches.isLatched(trackId);
      state.hold = isHeld ? extendHold(state.hold, time.streamMs, confidence) : null;

      if (state.hold && state.hold.durationMs >= getHoldDurationMs(sensitivity)) {
        events.push({ gesture, confidence: state.hold.confidence, at: observation.timestampMs });
        latches.add(trackId, time);
        state.hold = null;
      }
      readings.push({ gesture, confidence, heldMs: state.hold?.durationMs ?? null, trackId });
    }
    return { events, readings: [selectReading(gesture, readings)] };
  };
}
