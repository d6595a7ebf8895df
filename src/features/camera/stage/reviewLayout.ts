import type { Box, Size } from '../../../domain/geometry';
import type { CameraLayout } from '../cameraLayout';

const SUMMARY_WIDTH = 300;
const SUMMARY_HEIGHT = 170;
const FILMSTRIP_HEIGHT = 92;

export interface ReviewLayout {
  image: Box;
  summary: Box;
}

function fitInside(size: Size, area: Box): Box {
  const scale = Math.min(area.width / size.width, area.height / size.height);
  const width = size.width * scale;
  const height = size.height * scale;
  return {
    x: area.x + (area.width - width) / 2,
    y: area.y + (area.height - height) / 2,
    width,
    height,
  };
}

/** Places the uncropped shot, with its summary below it in portrait and beside it in landscape. */
export function computeReviewLayout(
  { screen }: CameraLayout,
  shotSize: Size,
  hasFilmstrip: boolean,
): ReviewLayout {
  const { insets } = screen;
  const y = insets.top;
  const height = screen.height - insets.top - insets.bottom;

  if (screen.isLandscape) {
    const x = Math.max(insets.left, insets.top);
    const summaryX = screen.width - insets.right - SUMMARY_WIDTH;
    return {
      image: fitInside(shotSize, { x, y, width: summaryX - x, height }),
      summary: { x: summaryX, y, width: SUMMARY_WIDTH, height },
    };
  }

  const summaryHeight = SUMMARY_HEIGHT + (hasFilmstrip ? FILMSTRIP_HEIGHT : 0);
  const image = fitInside(shotSize, {
    x: 0,
    y,
    width: screen.width,
    height: height - summaryHeight,
  });
  const summaryY = image.y + image.height;
  return {
    image,
    summary: { x: 0, y: summaryY, width: screen.width, height: y + height - summaryY },
  };
}
