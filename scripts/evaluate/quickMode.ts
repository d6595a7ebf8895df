import path from 'node:path';
import type { Dataset } from './manifest';
import quickSubsets from './quickSubsets.json';
import { findFalseTriggers, findMissedEvents } from './scoring';
import type { ItemResult } from './worker';

interface QuickSubset {
  /** A regular expression for the names of the files to evaluate. */
  filePattern: string;
  maxMissedCount: number;
  maxFalseTriggerCount: number;
}

function getQuickSubset(datasetName: string): QuickSubset {
  const subsets: Record<string, QuickSubset> = quickSubsets;
  const subset = subsets[datasetName];
  if (!subset) {
    const names = Object.keys(subsets).join(', ');
    throw new Error(`--quick takes the data sets ${names}, received "${datasetName}"`);
  }
  return subset;
}

export function selectFiles(dataset: Dataset, filePattern: string): Dataset {
  const expression = new RegExp(filePattern);
  const items = dataset.items.filter(({ filePath }) => expression.test(path.basename(filePath)));
  if (items.length === 0)
    throw new Error(`No file of ${dataset.name} matches ${String(expression)}`);
  return { ...dataset, items };
}

export function selectQuickSubset(dataset: Dataset): Dataset {
  return selectFiles(dataset, getQuickSubset(dataset.name).filePattern);
}

/** Describes each count of `results` that exceeds the limit in quickSubsets.json. */
export function findRegressions(datasetName: string, results: ItemResult[]): string[] {
  const { maxMissedCount, maxFalseTriggerCount } = getQuickSubset(datasetName);
  return [
    {
      name: 'missed events',
      count: results.flatMap(findMissedEvents).length,
      limit: maxMissedCount,
    },
    {
      name: 'false triggers',
      count: results.flatMap(findFalseTriggers).length,
      limit: maxFalseTriggerCount,
    },
  ]
    .filter(({ count, limit }) => count > limit)
    .map(
      ({ name, count, limit }) => `Regression in ${datasetName}: ${count} ${name}, limit ${limit}`,
    );
}
