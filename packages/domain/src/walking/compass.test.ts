import { ORIGIN } from '../../../../tests/support/walking/builders';
import { movePoint } from '../geo/point';
import { getCompassDirection } from './compass';

test.each([
  [350, 'north'],
  [23, 'north-east'],
  [225, 'south-west'],
])('calls a bearing of %i° %s', (bearingDeg, direction) => {
  expect(getCompassDirection(ORIGIN, movePoint(ORIGIN, 500, bearingDeg))).toBe(direction);
});
