import {
  buildPoint,
  buildRoute,
  ORIGIN,
  OUT_AND_BACK_ROUTE,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import { getRouteGuidance, matchProgress } from './progress';

const ROUTE_WITH_TURNS = buildRoute(STRAIGHT_ROUTE.polyline, {
  turns: [
    { direction: 'left', streetName: 'Obligado', offsetM: 200 },
    { direction: 'right', streetName: 'Libertad', offsetM: 540 },
  ],
});

test('stays on the outward leg when the return leg is nearer', () => {
  const route = buildRoute([ORIGIN, buildPoint(0, 400), buildPoint(20, 400), buildPoint(20, 0)]);

  expect(matchProgress(route, 98, buildPoint(18, 100), 1)).toBeCloseTo(100, 1);
});

test('chooses the return leg after a gap that spans the turnaround', () => {
  expect(matchProgress(OUT_AND_BACK_ROUTE, 300, buildPoint(0, 330), 120)).toBeCloseTo(470, 1);
});

test('stays at the start of a loop after a long gap there', () => {
  expect(matchProgress(OUT_AND_BACK_ROUTE, 0, ORIGIN, 900)).toBeCloseTo(0);
});

test('never moves backwards', () => {
  expect(matchProgress(STRAIGHT_ROUTE, 100, buildPoint(0, 85), 1)).toBe(100);
});

test('does not match a position more than 40 m from the route', () => {
  expect(matchProgress(STRAIGHT_ROUTE, 100, buildPoint(41, 100), 1)).toBeNull();
});

test('gives guidance from the progress', () => {
  expect(getRouteGuidance(ROUTE_WITH_TURNS, 500)).toMatchObject({
    remainingM: expect.closeTo(500),
    remainingS: expect.closeTo(360),
    nextTurn: { streetName: 'Libertad', distanceM: 40 },
  });
});

test('has no next turn after the last one', () => {
  expect(getRouteGuidance(ROUTE_WITH_TURNS, 541).nextTurn).toBeNull();
});
