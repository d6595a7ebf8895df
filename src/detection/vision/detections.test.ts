import { decodeDetections } from './detections';
import { createSquare } from './region';

const LAYOUT = {
  anchorGrids: [
    { size: 2, anchorsPerCell: 2 },
    { size: 1, anchorsPerCell: 1 },
  ],
  axisKeypoints: { start: 0, end: 1 },
  minScore: 0.4,
};
const ANCHOR_COUNT = 9;
/** Twice the size of the detector's input. */
const REGION = createSquare({ x: 192, y: 192 }, 384);

function decodeAnchors(anchors) {
  const rows = Array.from({ length: ANCHOR_COUNT }, (_, index) => ({
    logit: -9,
    offsetX: 0,
    ...anchors[index],
  }));
  const regressors = Float32Array.from(
    rows.flatMap(({ offsetX }) => [offsetX, 0, 20, 20, 0, 5, 0, -5]),
  );
  const logits = Float32Array.from(rows, ({ logit }) => logit);
  return decodeDetections([regressors.buffer, logits.buffer], LAYOUT, REGION);
}

test('converts a detection to frame pixels', () => {
  expect(decodeAnchors({ 2: { logit: 0, offsetX: 3 } })).toEqual([
    { x: 294, y: 96, side: 40, axis: { x: 0, y: -20 }, score: 0.5 },
  ]);
});

test('locates an anchor of the second grid', () => {
  expect(decodeAnchors({ 8: { logit: 0 } })).toMatchObject([{ x: 192, y: 192 }]);
});

test('drops a detection below the minimum score', () => {
  expect(decodeAnchors({ 0: { logit: -1 } })).toEqual([]);
});

test('averages overlapping detections', () => {
  expect(decodeAnchors({ 0: { logit: 0 }, 1: { logit: 0, offsetX: 4 } })).toMatchObject([
    { x: 100 },
  ]);
});

test('returns separate detections, best first', () => {
  expect(decodeAnchors({ 0: { logit: 0 }, 2: { logit: 3 } })).toMatchObject([
    { x: expect.closeTo(288) },
    { x: 96 },
  ]);
});
