import type { Size } from '../src/domain/geometry';

export type MediaElement = HTMLImageElement | HTMLVideoElement;

export async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: url });
  await image.decode();
  return image;
}

export function waitForVideoEvent(video: HTMLVideoElement, type: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(type, resolve, { once: true });
    video.onerror = () => reject(new Error(`Cannot decode video: ${video.error?.message}`));
  });
}

export async function loadVideo(source: string | MediaStream): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), { muted: true });
  if (typeof source === 'string') video.src = source;
  else video.srcObject = source;
  await waitForVideoEvent(video, 'loadeddata');
  return video;
}

export function getMediaSize(media: MediaElement): Size {
  return media instanceof HTMLVideoElement
    ? { width: media.videoWidth, height: media.videoHeight }
    : { width: media.naturalWidth, height: media.naturalHeight };
}

export function limitSize({ width, height }: Size, maxSideLength: number): Size {
  const scale = Math.min(1, maxSideLength / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Clears `canvas`, sets its size and returns its context. */
export function resetCanvas(canvas: HTMLCanvasElement, size: Size): CanvasRenderingContext2D {
  if (canvas.width !== size.width || canvas.height !== size.height) {
    Object.assign(canvas, { width: size.width, height: size.height });
  }
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('canvas has no 2d context');
  context.reset();
  return context;
}

/** Returns the canvas as a JPEG data URL. */
export function encodeJpeg(canvas: HTMLCanvasElement): string {
  return canvas.toDataURL('image/jpeg', 0.9);
}
