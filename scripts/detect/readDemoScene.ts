import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { VisionFrame } from '../../src/detection/vision/frame';
import type { SkiaApi } from '../../src/detection/vision/frameImage';

export type DemoSceneName = 'neutral' | 'eyes-closed' | 'open-palm';

/** Decodes a picture of the demo scene with Skia, so that ffmpeg is not needed. */
export function readDemoScene(skia: SkiaApi, name: DemoSceneName): VisionFrame {
  const filePath = path.join(__dirname, `../../dev/demo-scene/${name}.png`);
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(readFileSync(filePath)));
  const pixels = image?.readPixels();
  if (!image || !pixels) throw new Error(`Skia could not decode ${filePath}`);

  const width = image.width();
  const height = image.height();
  image.dispose();
  return {
    pixels: Uint8Array.from(pixels),
    width,
    height,
    bytesPerRow: 4 * width,
    pixelFormat: 'rgba',
    timestampMs: 0,
  };
}
