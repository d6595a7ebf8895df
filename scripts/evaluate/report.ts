import path from 'node:path';
import type { Gesture } from '../../src/domain/gestures';
import type { Dataset } from './manifest';
import { findFalseTriggers, findMissedEvents, tallyResults } from './scoring';
import type { ItemResult } from './worker';

function createRow(results: ItemResult[], gestures: Gesture[]): Record<string, string | number> {
  const row: Record<string, string | number> = { files: results.length };
  for (const gesture of gestures) {
    const { expectedCount, detectedCount, falseTriggerCount } = tallyResults(results, gesture);
    const recallPercent = Math.round((100 * detectedCount) / expectedCount);
    row[gesture] = expectedCount > 0 ? `${detectedCount}/${expectedCount} (${recallPercent}%)` : '';
    row[`false ${gesture}`] = falseTriggerCount;
  }
  return row;
}

function describeErrors(result: ItemResult): string[] {
  return [
    ...findMissedEvents(result).map(({ gesture }) => `missed ${gesture}`),
    ...findFalseTriggers(result).map(({ gesture, at }) => `false ${gesture} at ${at} ms`),
  ].map((description) => `  ${path.basename(result.item.filePath)}: ${description}`);
}

/** Prints each error, a table by group, and the false trigger rates. */
export function printReport({ name, gestures }: Dataset, results: ItemResult[]): void {
  console.log(['', name, ...results.flatMap(describeErrors)].join('\n'));

  const groups = [...new Set(results.map(({ item }) => item.group))];
  const groupRows = groups.map((group) => {
    const groupResults = results.filter(({ item }) => item.group === group);
    return [group, createRow(groupResults, gestures)] as const;
  });
  console.table({ ...Object.fromEntries(groupRows), total: createRow(results, gestures) });

  const negativeResults = results.filter(({ item }) => item.expected.length === 0);
  if (negativeResults.length === 0) return;
  const minutes = negativeResults.reduce((sum, { durationMs }) => sum + durationMs, 0) / 60_000;
  const rates = gestures.map((gesture) => {
    const { falseTriggerCount } = tallyResults(negativeResults, gesture);
    return `${gesture} ${(falseTriggerCount / minutes).toFixed(2)}`;
  });
  console.log(
    `False triggers a minute in ${minutes.toFixed(1)} min without gestures: ${rates.join(', ')}`,
  );
}
