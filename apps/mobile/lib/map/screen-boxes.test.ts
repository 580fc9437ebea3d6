import { buildPoint, ORIGIN, STRAIGHT_ROUTE } from '../../../../tests/support/walking/builders';
import { createBox, overlapsPolyline } from './screen-boxes';

const EAST_UP_VIEWPORT = { center: ORIGIN, zoom: 16, headingDeg: 90 };
const SIZE = { width: 120, height: 20 };

test('puts a point along the heading above the centre', () => {
  const { x, y } = createBox(EAST_UP_VIEWPORT, buildPoint(100, 0), SIZE);

  expect(x).toBeCloseTo(0);
  expect(y).toBeCloseTo(-100, -1);
});

test.each([
  [0, true],
  [90, false],
])('at heading %p°, a wide box beside a northward line overlaps it: %p', (headingDeg, expected) => {
  const viewport = { ...EAST_UP_VIEWPORT, headingDeg };
  const box = createBox(viewport, buildPoint(45, 200), SIZE);

  expect(overlapsPolyline(box, STRAIGHT_ROUTE.polyline, viewport)).toBe(expected);
});
