import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';
import fc from 'fast-check';
import { movePoint } from './point';
import { getCoveringTileIds, getMixedZoomTileIds, toLocated, type Area } from './tiles';

const areaArbitrary = fc.record({
  center: fc.record({
    lat: fc.integer({ min: -80_000, max: 80_000 }).map((value) => value / 1000),
    lng: fc.integer({ min: -180_000, max: 180_000 }).map((value) => value / 1000),
  }),
  radiusM: fc.integer({ min: 100, max: 25_000 }),
});

describe.each([
  ['one zoom', getCoveringTileIds],
  ['mixed zooms', (areas: Area[]) => getMixedZoomTileIds(areas, 19)],
])('a cover of %s', (_kind, getTileIds) => {
  test("matches every point just inside the area's edge", () => {
    const property = fc.property(areaArbitrary, fc.nat(359), (area, bearingDeg) => {
      const { tileIds } = toLocated(movePoint(area.center, area.radiusM * 0.999, bearingDeg), 19);

      const matches = getTileIds([area]).filter((tileId) => tileIds.includes(tileId));

      expect(matches).toHaveLength(1);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('fits the 30 values of one Firestore filter', () => {
    const property = fc.property(areaArbitrary, (area) => {
      expect(getTileIds([area]).length).toBeLessThanOrEqual(30);
    });
    fc.assert(property, { seed: 2 });
  });
});

test('an area too large for one query is rejected', () => {
  const continent = { center: { lat: 0, lng: 0 }, radiusM: 2_000_000 };

  expect(() => getCoveringTileIds([continent])).toThrow(RangeError);
});

test('a second query makes the cover of a route at least 15% smaller', () => {
  const origin = { lat: -34.9, lng: -56.16 };
  const areas = [
    { center: origin, radiusM: 500 },
    ...range(0, 1400, 65).map((offsetM) => ({
      center: movePoint(origin, offsetM, 30),
      radiusM: 162,
    })),
  ];
  const getCoverSize = (queryCount: number) =>
    sumBy(getMixedZoomTileIds(areas, 19, queryCount), (tileId) => 4 ** -tileId.length);

  expect(getCoverSize(2) / getCoverSize(1)).toBeLessThan(0.85);
});

test('a mixed cover of scattered areas matches the edge of each', () => {
  const areas = range(30).map((index) => ({
    center: movePoint({ lat: -34.9, lng: -56.16 }, 100 * index, 70 * index),
    radiusM: 80 + 20 * index,
  }));
  const coverTileIds = new Set(getMixedZoomTileIds(areas, 19, 8));

  const missedPoints = areas
    .flatMap(({ center, radiusM }) =>
      range(0, 360, 10).map((bearingDeg) => movePoint(center, radiusM * 0.999, bearingDeg)),
    )
    .filter((point) => !toLocated(point, 19).tileIds.some((tileId) => coverTileIds.has(tileId)));

  expect(missedPoints).toEqual([]);
});
