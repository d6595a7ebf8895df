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
const SAMPLING = { nearestFilter: 0, linearFilter: 1, noMipmap: 0 };
const DECAL_TILE_MODE = 3;

const BYTES_PER_PIXEL = 4;

interface ChannelFactors {
  red: number;
  green: number;
  blue: number;
}

/** ITU-R BT.601. */
export const LUMA_WEIGHTS: ChannelFactors = { red: 0.299, green: 0.587, blue: 0.114 };

export interface CropFilters {
  /** In frame pixels. */
  blurSigma?: number;
  /** Multiplies the colors. */
  gain?: number;
  /** Makes the crop monochrome: each channel becomes the pixel's luma times its factor. */
  tint?: ChannelFactors;
}

/** Skia's copy of one frame. */
export interface FrameImage {
  /** Returns `region` as `size` × `size` RGBA pixels, black outside the frame. */
  crop: (region: Region, size: number, filters?: CropFilters) => Uint8Array<ArrayBuffer>;
  /** Blends the frame into a `surface` of the same size. `opacity` is from 0 to 1. */
  blendInto: (surface: SkSurface, opacity: number) => void;
  dispose: () => void;
}

export interface Renderer {
  skia: SkiaApi;
  /** CPU surfaces by side length, created on first use. */
  surfaces: Map<number, SkSurface>;
}

export function createSurface(skia: SkiaApi, width: number, height: number): SkSurface {
  const surface = skia.Surface.Make(width, height);
  if (surface === null) throw new Error(`Skia could not create a ${width}×${height} surface`);
  return surface;
}

function getSurface({ skia, surfaces }: Renderer, size: number): SkSurface {
  const surface = surfaces.get(size) ?? createSurface(skia, size, size);
  surfaces.set(size, surface);
  return surface;
}

function createColorMatrix(gain: number, tint: ChannelFactors | undefined): number[] {
  const alphaRow = [0, 0, 0, 1, 0];
  if (tint === undefined) {
    // prettier-ignore
    return [
      gain, 0, 0, 0, 0,
      0, gain, 0, 0, 0,
      0, 0, gain, 0, 0,
      ...alphaRow,
    ];
  }
  const lumaRow = [LUMA_WEIGHTS.red, LUMA_WEIGHTS.green, LUMA_WEIGHTS.blue, 0, 0];
  const createRow = (factor: number): number[] => lumaRow.map((weight) => gain * factor * weight);
  return [...createRow(tint.red), ...createRow(tint.green), ...createRow(tint.blue), ...alphaRow];
}

/** The paint holds its own reference to each filter. */
function createPaint(skia: SkiaApi, filters: CropFilters): SkPaint | null {
  const { blurSigma = 0, gain = 1, tint } = filters;
  const hasColorFilter = gain !== 1 || tint !== undefined;
  if (blurSigma === 0 && !hasColorFilter) return null;

  const paint = skia.Paint();
  if (blurSigma !== 0) {
    const imageFilter = skia.ImageFilter.MakeBlur(blurSigma, blurSigma, DECAL_TILE_MODE, null);
    paint.setImageFilter(imageFilter);
    imageFilter.dispose();
  }
  if (hasColorFilter) {
    const colorFilter = skia.ColorFilter.MakeMatrix(createColorMatrix(gain, tint));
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

/** Disposing of the result disposes of `image`. */
export function wrapSkiaImage(renderer: Renderer, image: SkImage): FrameImage {
  return {
    crop: (region, size, filters) => {
      const paint = createPaint(renderer.skia, filters ?? {});
      try {
        return drawCrop(getSurface(renderer, size), image, region, size, paint);
      } finally {
        paint?.dispose();
      }
    },
    blendInto: (surface, opacity) => {
      const paint = renderer.skia.Paint();
      try {
        paint.setAlphaf(opacity);
        const canvas = surface.getCanvas();
        canvas.drawImageOptions(image, 0, 0, SAMPLING.nearestFilter, SAMPLING.noMipmap, paint);
      } finally {
        paint.dispose();
      }
    },
    dispose: () => image.dispose(),
  };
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
    ...wrapSkiaImage(renderer, image),
    dispose: () => {
      image.dispose();
      data.dispose();
    },
  };
}
