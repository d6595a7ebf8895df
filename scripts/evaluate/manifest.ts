import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { type } from 'arktype';
import { GESTURES, type Gesture } from '../../src/domain/gestures';

const gestureSchema = type.enumerated(...GESTURES);
const expectedEventSchema = type({
  gesture: gestureSchema,
  'startMs?': 'number',
  'endMs?': 'number',
  'optional?': 'boolean',
});
const parseManifest = type('string.json.parse').to({
  gestures: gestureSchema.array(),
  items: type({ file: 'string', group: 'string', expected: expectedEventSchema.array() }).array(),
});

export type ExpectedEvent = typeof expectedEventSchema.infer;

export interface DatasetItem {
  filePath: string;
  group: string;
  expected: ExpectedEvent[];
  framesPerSecond?: number;
}

export interface Dataset {
  name: string;
  /** The gestures that are scored. */
  gestures: Gesture[];
  items: DatasetItem[];
}

export async function readDataset(directory: string): Promise<Dataset> {
  const manifestPath = path.join(directory, 'manifest.json');
  const manifest = parseManifest(await readFile(manifestPath, 'utf8'));
  if (manifest instanceof type.errors) throw new Error(`${manifestPath}: ${manifest.summary}`);
  return {
    name: path.basename(directory),
    gestures: manifest.gestures,
    items: manifest.items.map(({ file, group, expected }) => ({
      filePath: path.join(directory, file),
      group,
      expected,
    })),
  };
}

/** Returns at most `count` of `items`, evenly spaced. */
export function sampleEvenly<Item>(items: Item[], count: number): Item[] {
  return items.filter((_, index) => (index * count) % items.length < count);
}
