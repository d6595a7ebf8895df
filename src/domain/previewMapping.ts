import type { Box, Rotation, Size } from './geometry';

/**
 * Returns the clockwise rotation at which upright content must be drawn in the interface. It is 0
 * unless the interface has not followed the phone, as under rotation lock.
 */
export function getContentRotation(
  deviceRotation: Rotation,
  interfaceRotation: Rotation,
): Rotation {
  return ((interfaceRotation - deviceRotation + 360) % 360) as Rotation;
}

export function isQuarterTurn(rotation: Rotation): boolean {
  return rotation % 180 !== 0;
}

function rotateBox({ x, y, width, height }: Box, rotation: Rotation): Box {
  switch (rotation) {
    case 0:
      return { x, y, width, height };
    case 90:
      return { x: 1 - y - height, y: x, width: height, height: width };
    case 180:
      return { x: 1 - x - width, y: 1 - y - height, width, height };
    case 270:
      return { x: y, y: 1 - x - width, width: height, height: width };
  }
}

/**
 * Converts `box` from fractions of the upright, unmirrored frame to points in the preview, which
 * is mirrored and scaled to cover `viewSize`.
 */
export function mapBoxToPreview(
  box: Box,
  frameSize: Size,
  viewSize: Size,
  contentRotation: Rotation,
): Box {
  const mirroredBox = { ...box, x: 1 - box.x - box.width };
  const { x, y, width, height } = rotateBox(mirroredBox, contentRotation);

  const rotatedSize = isQuarterTurn(contentRotation)
    ? { width: frameSize.height, height: frameSize.width }
    : frameSize;
  const scale = Math.max(viewSize.width / rotatedSize.width, viewSize.height / rotatedSize.height);
  const scaledWidth = rotatedSize.width * scale;
  const scaledHeight = rotatedSize.height * scale;

  return {
    x: x * scaledWidth - (scaledWidth - viewSize.width) / 2,
    y: y * scaledHeight - (scaledHeight - viewSize.height) / 2,
    width: width * scaledWidth,
    height: height * scaledHeight,
  };
}
