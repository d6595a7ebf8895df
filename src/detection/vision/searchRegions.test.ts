import fc from 'fast-check';
import { getFaceSearchRegions, getHandSearchRegion } from './searchRegions';

const FRAME_SIZE = { width: 960, height: 1280 };

test('a distant face anywhere in the frame lies whole in one tile', () => {
  const sides = fc.integer({ min: 480, max: 4000 });
  const percents = fc.nat(100);
  const property = fc.property(
    sides,
    sides,
    percents,
    percents,
    (width, height, percentX, percentY) => {
      const faceSide = 0.05 * Math.max(width, height);
      const x = faceSide / 2 + ((width - faceSide) * percentX) / 100;
      const y = faceSide / 2 + ((height - faceSide) * percentY) / 100;
      const [, ...tiles] = getFaceSearchRegions({ width, height });

      return tiles.some(
        (tile) =>
          Math.max(Math.abs(tile.x - x), Math.abs(tile.y - y)) <=
          (tile.width - faceSide) / 2 + 1e-6,
      );
    },
  );

  fc.assert(property, { seed: 1 });
});

test('the hand search for a face in a corner stays inside the frame', () => {
  expect(getHandSearchRegion({ x: 20, y: 20 }, 40, 0, FRAME_SIZE)).toMatchObject({
    x: 140,
    y: 140,
    width: 280,
  });
});
