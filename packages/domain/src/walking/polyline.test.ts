import fc from 'fast-check';
import { buildPoint, STRAIGHT_ROUTE } from '../../../../tests/support/walking/builders';
import { getDistanceM, movePoint } from '../geo/point';
import { isInArea } from '../geo/tiles';
import {
  getCorridorAreas,
  getPointAtOffset,
  getPolylineLengthM,
  listPolylineMatches,
  splitPolyline,
} from './polyline';

const coordinateArbitrary = fc.integer({ min: -1000, max: 1000 });
const pointArbitrary = fc
  .tuple(coordinateArbitrary, coordinateArbitrary)
  .map((metres) => buildPoint(...metres));

/** A polyline with a point less than 100 m from it. */
const nearPointArbitrary = fc
  .tuple(fc.array(pointArbitrary, { minLength: 2 }), fc.nat(100), fc.nat(99), fc.nat(359))
  .map(([polyline, percentage, distanceM, bearingDeg]) => {
    const offsetM = (getPolylineLengthM(polyline) * percentage) / 100;
    return {
      polyline,
      point: movePoint(getPointAtOffset(polyline, offsetM), distanceM, bearingDeg),
    };
  });

test('covers every point within the margin with the corridor areas', () => {
  fc.assert(
    fc.property(nearPointArbitrary, ({ polyline, point }) => {
      expect(getCorridorAreas(polyline, 100).some((area) => isInArea(point, area))).toBe(true);
    }),
    { seed: 1 },
  );
});

test('matches a near point at its haversine distance', () => {
  fc.assert(
    fc.property(nearPointArbitrary, ({ polyline, point }) => {
      const [{ offsetM, distanceM }] = listPolylineMatches(polyline, point, { radiusM: 100 });
      expect(distanceM).toBeCloseTo(getDistanceM(point, getPointAtOffset(polyline, offsetM)), 0);
    }),
    { seed: 1 },
  );
});

test.each([0, 250, 400, 1000])('splits 1 km at %i m', (offsetM) => {
  const { walked, remaining } = splitPolyline(STRAIGHT_ROUTE.polyline, offsetM);

  expect(getPolylineLengthM(walked)).toBeCloseTo(offsetM);
  expect(getPolylineLengthM(remaining)).toBeCloseTo(1000 - offsetM);
});
