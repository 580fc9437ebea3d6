import { buildPoint, ORIGIN, STRAIGHT_ROUTE } from '../../../../tests/support/walking/builders';
import { isClearGain } from './route-gain';

const { polyline } = STRAIGHT_ROUTE;
/** 100 m longer than `STRAIGHT_ROUTE`. */
const U_TURN_POLYLINE = [ORIGIN, buildPoint(0, -50), buildPoint(0, 1000)];

test.each([
  ['a small gain before the walk', 220, false, true],
  ['a small gain during the walk', 220, true, false],
  ['a large gain during the walk', 500, true, true],
])('whether to turn back for %s', (_description, exposureM, hasStarted, isExpected) => {
  const exposures = { currentM: exposureM, nextM: 0 };

  expect(isClearGain({ polyline, hasStarted, changeCount: 0 }, U_TURN_POLYLINE, exposures)).toBe(
    isExpected,
  );
});
