import type { Size } from '../../domain/geometry';

/** An upright, unmirrored camera frame with 4 bytes per pixel. */
export interface VisionFrame extends Size {
  /** Must start at the beginning of its buffer, because native Skia ignores `byteOffset`. */
  pixels: Uint8Array;
  bytesPerRow: number;
  pixelFormat: 'rgba' | 'bgra';
  timestampMs: number;
}
