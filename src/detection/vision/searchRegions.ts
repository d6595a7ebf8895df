'worklet';

import type { Size } from '../../domain/geometry';
import { clamp, computeDistance, getElement, type Point } from '../math';
import { createSquare, type Region } from './region';

/** Of the frame's long side. A face at 5 m then spans 10 detector pixels, about its minimum. */
const FACE_TILE_FRACTION = 0.4;
/** A face that is too small for the whole-frame pass fits in the overlap of two tiles. */
const MIN_TILE_OVERLAP = 0.2;

/** The squares in which to look for one person's hands, in turn. Units are face widths. */
const HAND_VIEWS = [
  // Around a bent arm.
  { side: 7, offsetY: 0.75, angleRadians: 0 },
  // A fist is small, and the detector prefers upright hands, while a thumbs up lies on either side.
  { side: 5, offsetY: 1, angleRadians: -Math.PI / 4 },
  // Around an outstretched arm.
  { side: 10, offsetY: 0, angleRadians: 0 },
  { side: 6, offsetY: 1, angleRadians: Math.PI / 4 },
];
/** Of the frame's long side. The margin lets the detector see a hand that fills the frame. */
const MAX_HAND_VIEW_FRACTION = 1.25;

export function getWholeFrameRegion({ width, height }: Size): Region {
  return createSquare({ x: width / 2, y: height / 2 }, Math.max(width, height));
}

function getTileCenters(length: number, tileSide: number): number[] {
  if (length <= tileSide) return [length / 2];
  const stepCount = Math.ceil((length - tileSide) / (tileSide * (1 - MIN_TILE_OVERLAP)));
  return Array.from(
    { length: stepCount + 1 },
    (_, index) => tileSide / 2 + ((length - tileSide) * index) / stepCount,
  );
}

/** Returns one sweep of the face search: the whole frame, then tiles from the center outward. */
export function getFaceSearchRegions(frameSize: Size): Region[] {
  const wholeFrame = getWholeFrameRegion(frameSize);
  const tileSide = FACE_TILE_FRACTION * wholeFrame.width;
  const tiles = getTileCenters(frameSize.height, tileSide).flatMap((y) =>
    getTileCenters(frameSize.width, tileSide).map((x) => createSquare({ x, y }, tileSide)),
  );
  tiles.sort(
    (first, second) => computeDistance(first, wholeFrame) - computeDistance(second, wholeFrame),
  );
  return [wholeFrame, ...tiles];
}

/** Moves an interval's `center` so that the interval covers as much of 0 to `length` as it can. */
function fitCenter(center: number, side: number, length: number): number {
  return side >= length ? length / 2 : clamp(center, side / 2, length - side / 2);
}

export function getHandSearchRegion(
  faceCenter: Point,
  faceWidthPixels: number,
  searchIndex: number,
  { width, height }: Size,
): Region {
  const view = getElement(HAND_VIEWS, searchIndex % HAND_VIEWS.length);
  const side = Math.min(
    view.side * faceWidthPixels,
    MAX_HAND_VIEW_FRACTION * Math.max(width, height),
  );
  const center = {
    x: fitCenter(faceCenter.x, side, width),
    y: fitCenter(faceCenter.y + view.offsetY * faceWidthPixels, side, height),
  };
  return createSquare(center, side, view.angleRadians);
}
