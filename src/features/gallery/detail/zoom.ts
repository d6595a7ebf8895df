import type { Size } from '../../../domain/geometry';

export const MAX_ZOOM_SCALE = 5;

/** `x` and `y` are the offset of the content's center from the viewport's, in points. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Multiplies the scale by `factor`, and keeps the content under `focus` where it is. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: { x: number; y: number },
  viewport: Size,
): Zoom {
  'worklet';
  const scale = Math.min(zoom.scale * factor, MAX_ZOOM_SCALE);
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX + ((zoom.x - focusX) * scale) / zoom.scale,
    y: focusY + ((zoom.y - focusY) * scale) / zoom.scale,
  };
}

/** Returns the nearest zoom at which `content` is at least fitted and has no edge dragged inward. */
export function constrainZoom(zoom: Zoom, content: Size, viewport: Size): Zoom {
  'worklet';
  if (zoom.scale <= 1) return NO_ZOOM;
  const fitScale = Math.min(viewport.width / content.width, viewport.height / content.height);
  const maxX = Math.max(content.width * fitScale * zoom.scale - viewport.width, 0) / 2;
  const maxY = Math.max(content.height * fitScale * zoom.scale - viewport.height, 0) / 2;
  return {
    scale: zoom.scale,
    x: Math.min(Math.max(zoom.x, -maxX), maxX),
    y: Math.min(Math.max(zoom.y, -maxY), maxY),
  };
}
