'worklet';

import type { Skia, SkImage, SkPaint, SkSurface } from '@shopify/react-native-skia';
import type { VisionFrame } from './frame';
import { convertToDegrees } from '../math';
import type { Region } from './region';

export type SkiaApi = Pick<
  typeof Skia,
  'ColorFilter' | 'Data' | 'Image' | 'ImageFilter' | 'Paint' | 'Surface'
>;

// Values of Skia's enums. Importing the enums would load its native module.
const COLOR_TYPE = { rgba: 4, bgra: 6 };
const ALPHA_TYPE = { opaque: 1, premultiplied: 2 };
const SAMPLING = { linearFilter: 1, noMipmap: 0 };
const DECAL_TILE_MODE = 3;

const BYTES_PER_PIXEL = 4;

interface CropFilters {
  /** In frame pixels. */
  blurSigma?: number;
  /** Multiplies the colors. */
  gain?: number;
}

/** Skia's copy of one frame. */
export interface FrameImage {
  /** Returns `region` as `size` × `size` RGBA pixels, black outside the frame. */
  crop: (region: Region, size: number, filters?: CropFilters) => Uint8Array<ArrayBuffer>;
  dispose: () => void;
}

export interface Renderer {
  skia: SkiaApi;
  /** CPU surfaces by side length, created on first use. */
  surfaces: Map<number, SkSurface>;
}

function getSurface({ skia, surfaces }: Renderer, size: number): SkSurface {
  const surface = surfaces.get(size) ?? skia.Surface.Make(size, size);
  if (surface === null) throw new Error(`Skia could not create a ${size}×${size} surface`);
  surfaces.set(size, surface);
  return surface;
}

/** The paint holds its own reference to each filter. */
function createPaint(skia: SkiaApi, { blurSigma = 0, gain = 1 }: CropFilters): SkPaint | null {
  if (blurSigma === 0 && gain === 1) return null;

  const paint = skia.Paint();
  if (blurSigma !== 0) {
    const imageFilter = skia.ImageFilter.MakeBlur(blurSigma, blurSigma, DECAL_TILE_MODE, null);
    paint.setImageFilter(imageFilter);
    imageFilter.dispose();
  }
  if (gain !== 1) {
    // prettier-ignore
    const colorFilter = skia.ColorFilter.MakeMatrix([
      gain, 0, 0, 0, 0,
      0, gain, 0, 0, 0,
      0, 0, gain, 0, 0,
      0, 0, 0, 1, 0,
    ]);
    paint.setColorFilter(colorFilter);
    colorFilter.dispose();
  }
  return paint;
}

function drawCrop(
  surface: SkSurface,
  image: SkImage,
  region: Region,
  size: number,
  paint: SkPaint | null,
): Uint8Array<ArrayBuffer> {
  const canvas = surface.getCanvas();
  canvas.clear(Float32Array.of(0, 0, 0, 1));
  canvas.save();
  canvas.translate(size / 2, size / 2);
  canvas.scale(size / region.width, size / region.height);
  canvas.rotate(-convertToDegrees(region.angleRadians), 0, 0);
  canvas.translate(-region.x, -region.y);
  canvas.drawImageOptions(image, 0, 0, SAMPLING.linearFilter, SAMPLING.noMipmap, paint);
  canvas.restore();

  const pixels = canvas.readPixels(0, 0, {
    width: size,
    height: size,
    colorType: COLOR_TYPE.rgba,
    alphaType: ALPHA_TYPE.premultiplied,
  });
  if (pixels === null) throw new Error(`Skia could not read a ${size}×${size} crop`);
  return pixels as Uint8Array<ArrayBuffer>;
}

export function createFrameImage(renderer: Renderer, frame: VisionFrame): FrameImage {
  const { pixels, width, height, bytesPerRow } = frame;
  const minByteLength = bytesPerRow * (height - 1) + width * BYTES_PER_PIXEL;
  if (pixels.byteLength < minByteLength) {
    throw new Error(
      `frame.pixels.byteLength must be at least ${minByteLength}, received ${pixels.byteLength}`,
    );
  }

  const data = renderer.skia.Data.fromBytes(pixels);
  const image = renderer.skia.Image.MakeImage(
    { width, height, colorType: COLOR_TYPE[frame.pixelFormat], alphaType: ALPHA_TYPE.opaque },
    data,
    bytesPerRow,
  );
  if (image === null) {
    data.dispose();
    throw new Error(`Skia rejected a ${width}×${height} frame with bytesPerRow ${bytesPerRow}`);
  }

  return {
    crop: (region, size, filters) => {
      const paint = createPaint(renderer.skia, filters ?? {});
      try {
        return drawCrop(getSurface(renderer, size), image, region, size, paint);
      } finally {
        paint?.dispose();
      }
    },
    dispose: () => {
      image.dispose();
      data.dispose();
    },
  };
}
