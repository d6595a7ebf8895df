import { chooseFaceFilters, getFaceSearchFilters } from './brightness';
import { createSquare } from './region';

const FRAME_BRIGHTNESS = { dim: 0.2, normal: 0.5 };
const DARK_FACE_LEVEL = 51;

function chooseFiltersForDarkFace(brightness) {
  const image = { crop: (_, size) => new Uint8Array(4 * size ** 2).fill(DARK_FACE_LEVEL) };
  return chooseFaceFilters(image, createSquare({ x: 50, y: 50 }, 100), brightness);
}

describe('chooseFaceFilters', () => {
  test('only brightens a backlit face', () => {
    expect(chooseFiltersForDarkFace(FRAME_BRIGHTNESS.normal)).toEqual({ gain: expect.closeTo(2) });
  });

  test('brightens a face more in a dim frame', () => {
    expect(chooseFiltersForDarkFace(FRAME_BRIGHTNESS.dim).gain).toBeGreaterThan(
      chooseFiltersForDarkFace(FRAME_BRIGHTNESS.normal).gain,
    );
  });

  test('gives a face in a dim frame a warm tint', () => {
    const { tint } = chooseFiltersForDarkFace(FRAME_BRIGHTNESS.dim);

    expect(tint.red).toBeGreaterThan(tint.blue);
  });
});

describe('getFaceSearchFilters', () => {
  test('does not filter a normally lit frame', () => {
    expect(getFaceSearchFilters(FRAME_BRIGHTNESS.normal)).toEqual({});
  });

  test('blurs a dim frame', () => {
    expect(getFaceSearchFilters(FRAME_BRIGHTNESS.dim).blurSigma).toBeGreaterThan(0);
  });

  test('brightens a dim frame', () => {
    expect(getFaceSearchFilters(FRAME_BRIGHTNESS.dim).gain).toBeCloseTo(2);
  });
});
