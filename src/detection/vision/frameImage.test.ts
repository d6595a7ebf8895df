import { getVisionRuntime } from '../../../scripts/detect/visionRuntime';
import { createFrameImage } from './frameImage';
import { createSquare } from './region';

const RED = [255, 0, 0, 255];
const GREEN = [0, 255, 0, 255];
const BLUE = [0, 0, 255, 255];
const WHITE = [255, 255, 255, 255];
const BLACK = [0, 0, 0, 255];
const WHOLE_FRAME = createSquare({ x: 1, y: 1 }, 2);

async function cropFrame(region, { blurSigma, gain, tint, ...overrides } = {}) {
  const { skia } = await getVisionRuntime();
  const pixels = Uint8Array.from([RED, GREEN, BLUE, WHITE].flat());
  const frame = { pixels, width: 2, height: 2, bytesPerRow: 8, pixelFormat: 'rgba', ...overrides };
  return [
    ...createFrameImage({ skia, surfaces: new Map() }, frame).crop(region, 2, {
      blurSigma,
      gain,
      tint,
    }),
  ];
}

test('converts BGRA to RGBA', async () => {
  expect(await cropFrame(WHOLE_FRAME, { pixelFormat: 'bgra' })).toEqual(
    [BLUE, GREEN, RED, WHITE].flat(),
  );
});

test('skips the padding at the end of each row', async () => {
  const pixels = Uint8Array.from([RED, GREEN, BLACK, BLUE, WHITE, BLACK].flat());

  expect(await cropFrame(WHOLE_FRAME, { pixels, bytesPerRow: 12 })).toEqual(
    [RED, GREEN, BLUE, WHITE].flat(),
  );
});

test('turns a rotated region upright', async () => {
  expect(await cropFrame({ ...WHOLE_FRAME, angleRadians: Math.PI / 2 })).toEqual(
    [GREEN, WHITE, RED, BLUE].flat(),
  );
});

test('fills the area outside the frame with black', async () => {
  expect(await cropFrame({ ...WHOLE_FRAME, x: 2 })).toEqual([GREEN, BLACK, WHITE, BLACK].flat());
});

test('mixes neighboring pixels when asked to blur', async () => {
  const [, greenOfRedPixel] = await cropFrame(WHOLE_FRAME, { blurSigma: 0.9 });

  expect(greenOfRedPixel).toBeGreaterThan(0);
});

test('multiplies the colors by the gain', async () => {
  const pixels = Uint8Array.from(Array(4).fill([10, 20, 30, 255]).flat());

  expect(await cropFrame(WHOLE_FRAME, { pixels, gain: 2 })).toEqual(
    Array(4).fill([20, 40, 60, 255]).flat(),
  );
});

test('replaces each color with its luma times the tint', async () => {
  const [red, green, blue] = await cropFrame(WHOLE_FRAME, {
    tint: { red: 2, green: 1, blue: 0.5 },
  });

  const lumaOfRed = 76;
  expect([red, green, blue]).toEqual([2 * lumaOfRed, lumaOfRed, lumaOfRed / 2]);
});

test('rejects a buffer that is too short for the frame', async () => {
  await expect(cropFrame(WHOLE_FRAME, { height: 3 })).rejects.toThrow(
    'frame.pixels.byteLength must be at least 24, received 16',
  );
});
