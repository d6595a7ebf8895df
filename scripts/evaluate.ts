// Measures recall and false triggers against the manifest.json of each data set directory.
import { mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { Worker, type JestWorkerFarm } from 'jest-worker';
import {
  parseInteger,
  parseSensitivity,
  resolveArgumentPath,
  runCommand,
} from './detect/commandLine';
import { readDataset, type Dataset } from './evaluate/manifest';
import { findRegressions, selectFiles, selectQuickSubset } from './evaluate/quickMode';
import { printReport } from './evaluate/report';
import { deriveVariants } from './evaluate/variants';
import type { detectItem, ItemResult } from './evaluate/worker';

const USAGE = `Usage: npm run evaluate -- [OPTION]... DATASET_DIRECTORY...
  --sensitivity N  From 1 to 5 (default 3)
  --match PATTERN  Only the files whose names match this regular expression
  --quick          A fixed subset; exits with status 1 on a regression
  --variants       Harder conditions, derived from ten files of each data set
  --workers N      Worker processes (default: one per core)`;
const MAX_WORKER_COUNT = 256;
const PROGRESS_STEP_COUNT = 10;

async function detectDataset(
  dataset: Dataset,
  sensitivity: number,
  workerCount: number,
): Promise<ItemResult[]> {
  const { name, gestures, items } = dataset;
  const pool = new Worker(path.join(__dirname, 'evaluate/worker.ts'), {
    numWorkers: workerCount,
    exposedMethods: ['detectItem'],
  }) as JestWorkerFarm<{ detectItem: typeof detectItem }>;
  const progressInterval = Math.ceil(items.length / PROGRESS_STEP_COUNT);
  let completedCount = 0;
  try {
    return await Promise.all(
      items.map(async (item) => {
        const result = await pool.detectItem(item, { sensitivity, enabledGestures: gestures });
        completedCount += 1;
        if (completedCount % progressInterval === 0)
          console.error(`${name}: ${completedCount} of ${items.length} files`);
        return result;
      }),
    );
  } finally {
    await pool.end();
  }
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sensitivity: { type: 'string', default: '3' },
      match: { type: 'string', default: '' },
      quick: { type: 'boolean' },
      variants: { type: 'boolean' },
      workers: { type: 'string', default: String(availableParallelism()) },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length === 0) throw new Error(USAGE);
  if (values.quick && values.variants)
    throw new Error('--quick cannot be combined with --variants');
  const sensitivity = parseSensitivity(values.sensitivity);
  const workerCount = parseInteger('--workers', values.workers, 1, MAX_WORKER_COUNT);
  const sources = (await Promise.all(positionals.map(resolveArgumentPath).map(readDataset)))
    .map((dataset) => (values.quick ? selectQuickSubset(dataset) : dataset))
    .map((dataset) => selectFiles(dataset, values.match));

  const variantDirectory = await mkdtemp(path.join(tmpdir(), 'evaluate-'));
  try {
    for (const source of sources) {
      const dataset = values.variants ? await deriveVariants(source, variantDirectory) : source;
      const results = await detectDataset(dataset, sensitivity, workerCount);
      printReport(dataset, results);
      for (const regression of values.quick ? findRegressions(dataset.name, results) : []) {
        console.error(regression);
        process.exitCode = 1;
      }
    }
  } finally {
    await rm(variantDirectory, { recursive: true });
  }
});
