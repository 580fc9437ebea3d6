import { range } from 'es-toolkit/math/range';
import { buildPoint, ORIGIN, STRAIGHT_ROUTE } from '../../../../tests/support/walking/builders';
import { movePoint, type Point } from '../geo/point';
import { isInArea } from '../geo/tiles';
import { getPointAtOffset, splitPolyline } from '../walking/polyline';
import {
  buildScope,
  containsScope,
  isInScope,
  listScopeAreas,
  mergeScopes,
  presenceScopeSchema,
} from './scope';

const SCOPE = buildScope(ORIGIN, { radiusM: 400, routes: [STRAIGHT_ROUTE.polyline] });

test.each([
  ['within the radius', buildPoint(-390, 0), true],
  ['beside the route', buildPoint(120, 900), true],
  ['outside both', buildPoint(200, 900), false],
])('classifies a point %s', (_location, point, isExpected) => {
  expect(isInScope({ ...point, isFriend: false }, SCOPE)).toBe(isExpected);
});

test.each([
  ['a smaller radius', { radiusM: 250 }],
  ['a centre 90 m further on', { center: buildPoint(0, 90) }],
  ['the remaining route', { routes: [splitPolyline(STRAIGHT_ROUTE.polyline, 600).remaining] }],
])('contains the same scope with %s', (_change, overrides) => {
  expect(containsScope(SCOPE, { ...SCOPE, ...overrides })).toBe(true);
});

test.each([
  ['a larger radius', { radiusM: 1000 }],
  ['a centre 110 m further on', { center: buildPoint(0, 110) }],
  ['another route', { routes: [[ORIGIN, buildPoint(50, 1000)]] }],
  ['a wider route margin', { routeMarginM: 600 }],
  ['distant friends', { includesFriends: true }],
])('does not contain the same scope with %s', (_change, overrides) => {
  expect(containsScope(SCOPE, { ...SCOPE, ...overrides })).toBe(false);
});

describe('the areas of a route with a corner', () => {
  const polyline = [ORIGIN, buildPoint(0, 305), buildPoint(305, 305)];
  const areas = listScopeAreas(buildScope(ORIGIN, { routes: [polyline], routeMarginM: 130 }));
  const isCovered = (point: Point) => areas.some((area) => isInArea(point, area));

  test('contain every point at the margin', () => {
    const points = range(0, 611, 5).flatMap((offsetM) =>
      range(0, 360, 45).map((bearingDeg) =>
        movePoint(getPointAtOffset(polyline, offsetM), 130, bearingDeg),
      ),
    );

    expect(points.filter((point) => !isCovered(point))).toEqual([]);
  });

  test('contain no point 10 m beyond the margin', () => {
    const points = range(0, 305, 5).map((northM) => buildPoint(-140, northM));

    expect(points.filter(isCovered)).toEqual([]);
  });
});

test('merges two scopes into one that contains each', () => {
  const browsingScope = buildScope(ORIGIN, { radiusM: 3000, includesFriends: true });

  const mergedScope = mergeScopes(SCOPE, browsingScope);

  expect([SCOPE, browsingScope].every((scope) => containsScope(mergedScope, scope))).toBe(true);
});

test.each([
  ['a radius over 5 km', { radiusM: 5001 }],
  ['a route that nobody can walk', { routes: [[ORIGIN, buildPoint(0, 40_000)]] }],
  ['a route of one point', { routes: [[ORIGIN]] }],
])('rejects %s', (_fault, overrides) => {
  expect(presenceScopeSchema.safeParse({ ...SCOPE, ...overrides }).success).toBe(false);
});
