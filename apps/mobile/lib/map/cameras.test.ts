import type { Point } from '@crosspaws/domain/geo/point';
import { buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import { getAreaCamera, getMetresPerPt, getStableHeadingDeg } from './cameras';

const WIDTH_PT = 400;

function getVisibleRadiusM(dogs: Point[]): number {
  const camera = getAreaCamera({ center: ORIGIN, radiusM: 1000 }, dogs, WIDTH_PT);
  if (camera.type !== 'center') throw new Error(`Unexpected camera type "${camera.type}"`);
  return (getMetresPerPt(camera) * WIDTH_PT) / 2;
}

test('shows the inner part of the area when a dog is in it', () => {
  expect(getVisibleRadiusM([buildPoint(200, 0), buildPoint(950, 0)])).toBeCloseTo(650, -1);
});

test('zooms out when the only dog is at the edge of the area', () => {
  expect(getVisibleRadiusM([buildPoint(950, 0)])).toBeGreaterThan(1000);
});

test.each([
  ['an unknown course', null, 350],
  ['noise across north', 5, 350],
  ['a turn', 80, 80],
])('from a heading of 350°, %s (%p) gives %p°', (_description, courseDeg, expectedDeg) => {
  expect(getStableHeadingDeg(350, courseDeg)).toBe(expectedDeg);
});
