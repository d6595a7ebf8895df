import { getVisionRuntime } from '../../../scripts/detect/visionRuntime';
import { createFrameAverage, resetFrameAverage, updateFrameAverage } from './frameAverage';
import { createFrameImage } from './frameImage';
import { createSquare } from './region';

let renderer;
let average;

beforeEach(async () => {
  renderer = { skia: (await getVisionRuntime()).skia, surfaces: new Map() };
  average = createFrameAverage();
});

/** Adds one row of gray pixels, and returns the gray level of the average's last pixel. */
function addGrayFrame({ level, timestampMs, width = 1 }) {
  const pixels = Uint8Array.from(Array(width).fill([level, level, level, 255]).flat());
  const frame = {
    pixels,
    width,
    height: 1,
    bytesPerRow: 4 * width,
    pixelFormat: 'rgba',
    timestampMs,
  };
  const image = updateFrameAverage(renderer, average, createFrameImage(renderer, frame), frame);
  return image.crop(createSquare({ x: width - 0.5, y: 0.5 }, 1), 1)[0];
}

test('returns the first frame unchanged', () => {
  expect(addGrayFrame({ level: 40, timestampMs: 0 })).toBe(40);
});

test('weights two consecutive frames equally', () => {
  addGrayFrame({ level: 40, timestampMs: 0 });

  expect(addGrayFrame({ level: 60, timestampMs: 67 })).toBe(50);
});

test('gives no weight to a frame from a second ago', () => {
  addGrayFrame({ level: 40, timestampMs: 0 });

  expect(addGrayFrame({ level: 60, timestampMs: 1000 })).toBe(60);
});

test('contains no earlier frame after a reset', () => {
  addGrayFrame({ level: 40, timestampMs: 0 });

  resetFrameAverage(average);

  expect(addGrayFrame({ level: 60, timestampMs: 67 })).toBe(60);
});

test('accepts a larger frame after a reset', () => {
  addGrayFrame({ level: 40, timestampMs: 0 });

  resetFrameAverage(average);

  expect(addGrayFrame({ level: 40, timestampMs: 67, width: 3 })).toBe(40);
});
