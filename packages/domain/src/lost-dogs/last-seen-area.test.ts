import fc from 'fast-check';
import { getDistanceM, movePoint } from '../geo/point';
import { LAST_SEEN_RADIUS_M, snapLastSeenPoint } from './last-seen-area';

const OPTIONS = { seed: 1, numRuns: 1000 };

const anyPoint = fc.record({
  lat: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
  lng: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
});

test('keeps the exact point inside the drawn area', () => {
  const property = fc.property(anyPoint, (point) => {
    expect(getDistanceM(point, snapLastSeenPoint(point))).toBeLessThanOrEqual(LAST_SEEN_RADIUS_M);
  });

  fc.assert(property, OPTIONS);
});

test('does not move a snapped point', () => {
  const property = fc.property(anyPoint.map(snapLastSeenPoint), (snappedPoint) => {
    expect(snapLastSeenPoint(snappedPoint)).toEqual(snappedPoint);
  });

  fc.assert(property, OPTIONS);
});

test.each([0, -34.9, 69.6])('has cells at least 190 m wide at latitude %d', (lat) => {
  const center = snapLastSeenPoint({ lat, lng: 18.9 });

  const edgePoints = [0, 90, 180, 270].map((bearingDeg) => movePoint(center, 95, bearingDeg));

  expect(edgePoints.map(snapLastSeenPoint)).toEqual([center, center, center, center]);
});
