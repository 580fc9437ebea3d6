import { getBearingDeg, getDistanceM, movePoint, roundPoint } from './point';

const MONTEVIDEO = { lat: -34.9075, lng: -56.159 };

test('one degree of latitude measures 111.2 km', () => {
  expect(getDistanceM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })).toBeCloseTo(111_195, 0);
});

test('a moved point lies at the requested distance', () => {
  expect(getDistanceM(MONTEVIDEO, movePoint(MONTEVIDEO, 500, 70))).toBeCloseTo(500, 3);
});

test('a moved point lies on the requested bearing', () => {
  expect(getBearingDeg(MONTEVIDEO, movePoint(MONTEVIDEO, 500, 250))).toBeCloseTo(250, 3);
});

test('moving across the antimeridian wraps the longitude', () => {
  expect(movePoint({ lat: 0, lng: 179.999 }, 500, 90).lng).toBeCloseTo(-179.9965, 4);
});

test('rounding to 0.01° keeps two decimals', () => {
  expect(roundPoint(MONTEVIDEO, 0.01)).toEqual({ lat: -34.91, lng: -56.16 });
});
