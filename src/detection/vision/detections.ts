'worklet';

import { getElement, type Point } from '../math';
import { getTensor } from './frameAnalysis';
import { createOffsetMapper, type Region } from './region';

export const DETECTOR_INPUT_SIZE = 192;
/** Boxes that overlap more than this, as intersection over union, show the same object. */
const MAX_OVERLAP = 0.3;
/** A regressor row starts with dx, dy, width and height. Keypoints follow as dx, dy. */
const KEYPOINT_OFFSET = 4;

export interface DetectorLayout {
  /** In tensor order. Anchors are the cell centers of each grid, row by row. */
  anchorGrids: { size: number; anchorsPerCell: number }[];
  /** The indices of the two keypoints that define the object's orientation. */
  axisKeypoints: { start: number; end: number };
  minScore: number;
}

/** A square box, centered on `x` and `y`. */
export interface Detection extends Point {
  side: number;
  /** The vector between the layout's axis keypoints. */
  axis: Point;
  score: number;
}

/** Returns the anchor's offset from the center of the detector input, in input pixels. */
function getAnchor(layout: DetectorLayout, anchorIndex: number): Point {
  let index = anchorIndex;
  for (const { size, anchorsPerCell } of layout.anchorGrids) {
    const cellIndex = Math.floor(index / anchorsPerCell);
    if (cellIndex < size * size) {
      return {
        x: (((cellIndex % size) + 0.5) / size - 0.5) * DETECTOR_INPUT_SIZE,
        y: ((Math.floor(cellIndex / size) + 0.5) / size - 0.5) * DETECTOR_INPUT_SIZE,
      };
    }
    index -= size * size * anchorsPerCell;
  }
  throw new RangeError(`anchorIndex ${anchorIndex} is outside layout.anchorGrids`);
}

function computeOverlap(first: Detection, second: Detection): number {
  const getSharedLength = (distance: number): number =>
    Math.max(0, Math.min(first.side, second.side, (first.side + second.side) / 2 - distance));
  const intersection =
    getSharedLength(Math.abs(first.x - second.x)) * getSharedLength(Math.abs(first.y - second.y));
  return intersection / (first.side ** 2 + second.side ** 2 - intersection);
}

function mergeCluster(cluster: Detection[]): Detection {
  const scoreSum = cluster.reduce((sum, { score }) => sum + score, 0);
  const computeWeightedMean = (getValue: (detection: Detection) => number): number =>
    cluster.reduce((sum, detection) => sum + detection.score * getValue(detection), 0) / scoreSum;
  return {
    x: computeWeightedMean(({ x }) => x),
    y: computeWeightedMean(({ y }) => y),
    side: computeWeightedMean(({ side }) => side),
    axis: {
      x: computeWeightedMean(({ axis }) => axis.x),
      y: computeWeightedMean(({ axis }) => axis.y),
    },
    score: getElement(cluster, 0).score,
  };
}

/** Weighted non-maximum suppression. */
function mergeOverlapping(candidates: Detection[]): Detection[] {
  const clusters: Detection[][] = [];
  for (const candidate of [...candidates].sort((first, second) => second.score - first.score)) {
    const cluster = clusters.find(
      (members) => computeOverlap(getElement(members, 0), candidate) > MAX_OVERLAP,
    );
    if (cluster) cluster.push(candidate);
    else clusters.push([candidate]);
  }
  return clusters.map(mergeCluster);
}

/** Decodes a detector's outputs for a crop of `region`. Results are in frame pixels, best first. */
export function decodeDetections(
  outputs: ArrayBuffer[],
  layout: DetectorLayout,
  region: Region,
): Detection[] {
  const regressors = getTensor(outputs, 0);
  const logits = getTensor(outputs, 1);
  const rowLength = regressors.length / logits.length;
  const minLogit = Math.log(layout.minScore / (1 - layout.minScore));
  const scale = region.width / DETECTOR_INPUT_SIZE;
  const mapOffset = createOffsetMapper(region);
  const startColumn = KEYPOINT_OFFSET + 2 * layout.axisKeypoints.start;
  const endColumn = KEYPOINT_OFFSET + 2 * layout.axisKeypoints.end;

  const candidates: Detection[] = [];
  logits.forEach((logit, anchorIndex) => {
    if (logit < minLogit) return;
    const anchor = getAnchor(layout, anchorIndex);
    const readColumn = (column: number): number =>
      getElement(regressors, anchorIndex * rowLength + column);
    const readPoint = (column: number): Point =>
      mapOffset(
        scale * (anchor.x + readColumn(column)),
        scale * (anchor.y + readColumn(column + 1)),
      );
    const start = readPoint(startColumn);
    const end = readPoint(endColumn);
    candidates.push({
      ...readPoint(0),
      side: scale * Math.max(readColumn(2), readColumn(3)),
      axis: { x: end.x - start.x, y: end.y - start.y },
      score: 1 / (1 + Math.exp(-logit)),
    });
  });
  return mergeOverlapping(candidates.filter(({ side }) => side > 0));
}
