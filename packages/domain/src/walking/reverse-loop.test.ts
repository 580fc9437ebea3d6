import {
  buildPoint,
  buildRoute,
  LOOP_DESTINATION,
  LOOP_ROUTE,
  OUT_AND_BACK_ROUTE,
} from '../../../../tests/support/walking/builders';
import type { Point } from '../geo/point';
import { findReversedLoop } from './reverse-loop';
import type { Route } from './route';
import { createWalk } from './walk';

function leaveRoute(route: Route, progressM: number, position: Point): Route | null {
  const walk = createWalk({ destination: LOOP_DESTINATION, routeErrorCode: null }, 0);
  const deviation = { fixCount: 3, initialDistanceM: 40, distanceM: 50 };
  return findReversedLoop({ ...walk, progressM, deviation }, route, position);
}

test('a reversed loop has mirrored turns onto the preceding streets', () => {
  const route = buildRoute(LOOP_ROUTE.polyline, {
    turns: [
      { direction: 'right', streetName: 'North Street', offsetM: 400 },
      { direction: 'right', streetName: 'East Street', offsetM: 800 },
      { direction: 'right', streetName: 'South Street', offsetM: 1200 },
    ],
  });

  expect(leaveRoute(route, 0, buildPoint(50, 0))?.turns).toEqual([
    { direction: 'left', streetName: 'East Street', offsetM: expect.closeTo(350, 0) },
    { direction: 'left', streetName: 'North Street', offsetM: expect.closeTo(750, 0) },
    { direction: 'left', streetName: null, offsetM: expect.closeTo(1150, 0) },
  ]);
});

test('a loop reverses at the end of a street that it uses both ways', () => {
  const start = buildPoint(-200, 0);
  const route = buildRoute([start, ...LOOP_ROUTE.polyline, start]);

  expect(leaveRoute(route, 200, buildPoint(50, 0))?.distanceM).toBeCloseTo(1750, -1);
});

test('a loop that reverses after a reroute ends at its original start', () => {
  const route = buildRoute([buildPoint(70, 0), ...LOOP_ROUTE.polyline]);

  expect(leaveRoute(route, 0, buildPoint(120, 0))?.distanceM).toBeCloseTo(1480, -1);
});

test.each([
  ['a street that is not on it', LOOP_ROUTE, 0, buildPoint(-60, 0)],
  ['a shortcut to its way back', LOOP_ROUTE, 300, buildPoint(200, 0)],
  ['an early return', OUT_AND_BACK_ROUTE, 200, buildPoint(0, 140)],
])('a loop does not reverse for %s', (_description, route, progressM, position) => {
  expect(leaveRoute(route, progressM, position)).toBeNull();
});
