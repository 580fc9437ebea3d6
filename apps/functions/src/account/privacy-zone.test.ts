import { getDistanceM, movePoint, roundPoint } from '@crosspaws/domain/geo/point';
import fc from 'fast-check';
import { choosePrivacyZoneCenter, isNearHome } from './privacy-zone';

const CELL_CORNER = { lat: -34.90499, lng: -56.15499 };
const homeArea = roundPoint(CELL_CORNER, 0.01);

test('a home in the corner of its cell is hidden within 200 m, for any random sample', () => {
  const sampleArbitrary = fc.nat(999).map((value) => value / 1000);
  const property = fc.property(sampleArbitrary, fc.nat(359), (sample, bearingDeg) => {
    const privacyZoneCenter = choosePrivacyZoneCenter(CELL_CORNER, undefined, () => sample);
    const point = movePoint(CELL_CORNER, 200, bearingDeg);

    expect(isNearHome(point, { privacyZoneCenter, homeArea })).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a point within 200 m of the rounded home area is hidden', () => {
  const point = movePoint(homeArea, 190, 45);

  expect(isNearHome(point, { privacyZoneCenter: CELL_CORNER, homeArea })).toBe(true);
});

test('the zone is kept when the new point is within 100 m of its centre', () => {
  const selectedPoint = movePoint(CELL_CORNER, 90, 0);

  expect(choosePrivacyZoneCenter(selectedPoint, CELL_CORNER, () => 0.5)).toBe(CELL_CORNER);
});

test('the zone follows a move to another home', () => {
  const selectedPoint = movePoint(CELL_CORNER, 2000, 0);

  const center = choosePrivacyZoneCenter(selectedPoint, CELL_CORNER, () => 0.5);

  expect(getDistanceM(center, selectedPoint)).toBeLessThanOrEqual(100);
});
