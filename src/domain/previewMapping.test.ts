import { getContentRotation, mapBoxToPreview } from './previewMapping';

const PORTRAIT = { width: 300, height: 400 };
const LANDSCAPE = { width: 400, height: 300 };
/** In the top left quadrant of the frame. In a mirror, the user sees it at the top right. */
const TOP_LEFT_QUADRANT = { x: 0, y: 0, width: 0.5, height: 0.5 };

test.each([
  [0, PORTRAIT],
  [90, LANDSCAPE],
  [180, PORTRAIT],
  [270, LANDSCAPE],
] as const)('only mirrors a box when the interface follows the phone to %i°', (rotation, size) => {
  const box = mapBoxToPreview(
    TOP_LEFT_QUADRANT,
    size,
    size,
    getContentRotation(rotation, rotation),
  );

  expect(box).toEqual({ x: size.width / 2, y: 0, width: size.width / 2, height: size.height / 2 });
});

// Turned clockwise, the phone's top left corner is at the user's top right, and so on.
test.each([
  [90, LANDSCAPE, { x: 0, y: 0 }],
  [180, PORTRAIT, { x: 0, y: 200 }],
  [270, LANDSCAPE, { x: 150, y: 200 }],
] as const)(
  'rotates a box when the phone is at %i° under rotation lock',
  (rotation, frameSize, expectedOrigin) => {
    const box = mapBoxToPreview(
      TOP_LEFT_QUADRANT,
      frameSize,
      PORTRAIT,
      getContentRotation(rotation, 0),
    );

    expect(box).toEqual({ ...expectedOrigin, width: 150, height: 200 });
  },
);

test('crops the sides of a frame that is wider than the view', () => {
  const box = mapBoxToPreview(
    { x: 0, y: 0, width: 1, height: 1 },
    PORTRAIT,
    { width: 400, height: 800 },
    0,
  );

  expect(box).toEqual({ x: -100, y: 0, width: 600, height: 800 });
});
