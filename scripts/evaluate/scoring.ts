import type { DetectionEvent } from '../../src/domain/detection';
import type { Gesture } from '../../src/domain/gestures';
import type { ExpectedEvent } from './manifest';
import type { ItemResult } from './worker';

/** A detector can confirm a gesture shortly after it ends. */
const MATCH_TOLERANCE_MS = 1000;

export interface Tally {
  expectedCount: number;
  detectedCount: number;
  falseTriggerCount: number;
}

function isMatch(
  event: DetectionEvent,
  { gesture, startMs = 0, endMs = Infinity }: ExpectedEvent,
): boolean {
  return event.gesture === gesture && event.at >= startMs && event.at <= endMs + MATCH_TOLERANCE_MS;
}

function getRequiredEvents({ item }: ItemResult): ExpectedEvent[] {
  return item.expected.filter((expected) => !expected.optional);
}

export function findMissedEvents(result: ItemResult): ExpectedEvent[] {
  return getRequiredEvents(result).filter(
    (expected) => !result.events.some((event) => isMatch(event, expected)),
  );
}

export function findFalseTriggers({ item, events }: ItemResult): DetectionEvent[] {
  return events.filter((event) => !item.expected.some((expected) => isMatch(event, expected)));
}

export function tallyResults(results: ItemResult[], gesture: Gesture): Tally {
  const countEvents = (getEvents: (result: ItemResult) => { gesture: Gesture }[]): number =>
    results.flatMap(getEvents).filter((event) => event.gesture === gesture).length;
  const expectedCount = countEvents(getRequiredEvents);
  return {
    expectedCount,
    detectedCount: expectedCount - countEvents(findMissedEvents),
    falseTriggerCount: countEvents(findFalseTriggers),
  };
}
