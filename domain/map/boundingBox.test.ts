import * as fc from 'fast-check';

import {expandViewportToGrid} from 'domain/map/boundingBox';

it('expands a viewport to the grid', () => {
  expect(expandViewportToGrid({west: -10.21, south: 37.2, east: -8.07, north: 40.2})).toEqual({
    west: -10.5,
    south: 37,
    east: -8,
    north: 40.5,
  });
});

it('wraps a viewport that crosses the antimeridian', () => {
  expect(expandViewportToGrid({west: 177.8, south: -20, east: 182.1, north: -13})).toEqual({west: 177, south: -20, east: -177, north: -13});
});

it('limits a viewport that is wider than the world', () => {
  expect(expandViewportToGrid({west: -100, south: -85, east: 300, north: 85})).toEqual({west: -180, south: -90, east: 180, north: 90});
});

it('contains every longitude of the viewport, in any copy of the world', () => {
  const createRangeArbitrary = (min, max) => fc.integer({min: min * 16, max: max * 16}).map(value => value / 16);
  const property = fc.property(
    createRangeArbitrary(-900, 900),
    createRangeArbitrary(1, 400),
    createRangeArbitrary(0, 1),
    (west, width, fraction) => {
      const box = expandViewportToGrid({west, south: 0, east: west + width, north: 1});
      const lon = ((west + fraction * width + 1260) % 360) - 180;

      expect(box.west <= box.east ? box.west <= lon && lon <= box.east : box.west <= lon || lon <= box.east).toBe(true);
    },
  );

  fc.assert(property, {seed: 1, numRuns: 500});
});
