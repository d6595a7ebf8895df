import path from 'node:path';
import { isSoundGesture } from '../../src/domain/gestures';
import { renderFile } from '../detect/ffmpeg';
import { renderDistantSound } from './distantSound';
import { sampleEvenly, type Dataset, type DatasetItem } from './manifest';

const FILES_PER_VARIANT = 10;
const GROUP_SIZE = 6;
const LOW_FRAME_RATE = { group: '8 frames a second', framesPerSecond: 8 };

/** For portrait frames with the subject at or a little above the center. */
const PICTURE_FILTERS = {
  'off-center': 'crop=iw*0.75:ih*0.9:0:0,pad=iw/0.75:ih/0.9:ow-iw:oh-ih:gray',
  corner: 'crop=iw*0.65:ih*0.75:iw-ow:ih-oh,pad=iw/0.65:ih/0.75:0:0:gray',
  mirrored: 'hflip',
  landscape: 'crop=iw:iw,pad=iw*4/3:ih:-1:-1:gray',
  'dim and noisy': 'colorchannelmixer=rr=0.35:gg=0.35:bb=0.35,format=yuv420p,noise=alls=6:allf=t',
};

/** Places the centers of six frames in two rows. */
const GROUP_FILTER = [
  ...Array.from(
    { length: GROUP_SIZE },
    (_, index) => `[${index}]crop=iw/3:ih*0.4:iw/3:ih/4,format=yuv420p[cell${index}]`,
  ),
  '[cell0][cell1][cell2][cell3][cell4][cell5]xstack=inputs=6:layout=0_0|w0_0|w0+w1_0|0_h0|w0_h0|w0+w1_h0,pad=iw:ih/0.8:-1:-1:gray',
].join(';');

/** Returns five stills without a gesture: negative photos, or the first frames of timed clips. */
async function renderBystanders(
  { name, items }: Dataset,
  outputDirectory: string,
): Promise<string[]> {
  const candidates = items.filter(({ expected }) =>
    expected.every(({ startMs = 0 }) => startMs > 0),
  );
  if (candidates.length < GROUP_SIZE - 1) {
    throw new Error(
      `--variants needs 5 files of ${name} that start without a gesture, found ${candidates.length}`,
    );
  }
  return Promise.all(
    sampleEvenly(candidates, GROUP_SIZE - 1).map(({ filePath }, index) =>
      renderFile(
        [filePath],
        'trim=end_frame=1',
        path.join(outputDirectory, `bystander-${index}.png`),
      ),
    ),
  );
}

/** Derives harder conditions from ten of the files that contain a gesture. Each is one group. */
export async function deriveVariants(dataset: Dataset, outputDirectory: string): Promise<Dataset> {
  const positiveItems = dataset.items.filter(({ expected }) => expected.length > 0);
  const sources = sampleEvenly(positiveItems, FILES_PER_VARIANT);
  const items = sources.map((source): DatasetItem => ({ ...source, group: 'original' }));

  async function addVariant(
    group: string,
    render: (sourcePath: string, outputPath: string, index: number) => Promise<string>,
  ): Promise<void> {
    for (const [index, source] of sources.entries()) {
      const outputPath = path.join(outputDirectory, `${group} ${path.basename(source.filePath)}`);
      items.push({ ...source, group, filePath: await render(source.filePath, outputPath, index) });
    }
  }

  if (dataset.gestures.some(isSoundGesture)) {
    await addVariant('quiet and reverberant', renderDistantSound);
  } else {
    const bystanderPaths = await renderBystanders(dataset, outputDirectory);
    for (const [group, filter] of Object.entries(PICTURE_FILTERS)) {
      await addVariant(group, (sourcePath, outputPath) =>
        renderFile([sourcePath], filter, outputPath),
      );
    }
    await addVariant('group of six', (sourcePath, outputPath, index) =>
      renderFile(
        bystanderPaths.toSpliced(index % GROUP_SIZE, 0, sourcePath),
        GROUP_FILTER,
        outputPath,
      ),
    );
    items.push(...sources.map((source) => ({ ...source, ...LOW_FRAME_RATE })));
  }
  return { ...dataset, name: `${dataset.name} variants`, items };
}
