import { constrainZoom, MAX_ZOOM_SCALE, NO_ZOOM, scaleZoom } from './zoom';

const VIEWPORT = { width: 400, height: 600 };
const LANDSCAPE_PHOTO = { width: 4000, height: 2000 };

test('keeps the content under the focus in position', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 250 }, VIEWPORT)).toEqual({ scale: 2, x: -100, y: 50 });
});

test('limits the scale', () => {
  expect(scaleZoom(NO_ZOOM, 100, { x: 0, y: 0 }, VIEWPORT).scale).toBe(MAX_ZOOM_SCALE);
});

test('returns to the fitted size from a smaller one', () => {
  expect(constrainZoom({ scale: 0.6, x: 20, y: 20 }, LANDSCAPE_PHOTO, VIEWPORT)).toEqual(NO_ZOOM);
});

test('stops a pan at the content’s edge', () => {
  expect(constrainZoom({ scale: 2, x: 900, y: 0 }, LANDSCAPE_PHOTO, VIEWPORT).x).toBe(200);
});

test('centers an axis on which the content is smaller than the viewport', () => {
  expect(constrainZoom({ scale: 2, x: 0, y: 80 }, LANDSCAPE_PHOTO, VIEWPORT).y).toBe(0);
});
