import { CallableError } from '@crosspaws/domain/core/errors';
import type { Route } from '@crosspaws/domain/walking/route';
import { listViaPoints } from '@crosspaws/domain/walking/via-points';
import {
  createStreetMap,
  formatPolyline,
  parsePoint,
  type TestMap,
} from '../test-support/test-map';

const RING = '0,0 200,0 600,0 600,200 600,600 0,600 0,0';
const LOOP: Route = {
  polyline: RING.split(' ').map(parsePoint),
  distanceM: 2400,
  durationS: 1728,
  turns: [],
};

function rejoinRoute(map: TestMap, route: Route, progressM: number, position: string): string {
  const viaPoints = listViaPoints(route, progressM, parsePoint(position));
  return formatPolyline(map.planRoute(position, '0,0', { viaPoints }));
}

test('a loop that is requested again at its start stays whole', () => {
  expect(rejoinRoute(createStreetMap(RING), LOOP, 0, '0,0')).toBe(RING);
});

test('a wrong turn leads back to the rest of the loop instead of home', () => {
  const map = createStreetMap(RING, '200,0 200,-100 0,0');

  expect(rejoinRoute(map, LOOP, 200, '200,-80')).toBe(
    '200,-80 200,0 600,0 600,200 600,600 0,600 0,0',
  );
});

test('a walker who has cut a corner rejoins the loop ahead', () => {
  const map = createStreetMap(RING, '200,0 200,200 600,200');

  expect(rejoinRoute(map, LOOP, 200, '520,200')).toBe('520,200 600,200 600,600 0,600 0,0');
});

test('a route does not double back to its first via point', () => {
  const map = createStreetMap(RING, '100,60 200,60 200,0');

  expect(rejoinRoute(map, LOOP, 100, '100,60')).toMatch(/^100,60 200,60 200,0 600,0 /);
});

test('a via point in a tunnel does not snap to the street above', () => {
  const map = createStreetMap('600,0 600,200 600,600 0,600 0,0 200,0', '200,0 400,5');
  map.addWay('200,0 600,0', { highway: 'footway', tunnel: 'yes' });

  expect(rejoinRoute(map, LOOP, 0, '0,0')).toBe(RING);
});

test.each([
  ['on its way out', 200, '200,80 200,0 600,0 200,0 0,0'],
  ['on its way back', 1000, '200,80 200,0 0,0'],
])('a wrong turn rejoins an out-and-back route %s', (_description, progressM, expectedLine) => {
  const map = createStreetMap('0,0 200,0 3000,0', '200,0 200,100');

  expect(rejoinRoute(map, map.planLoop('0,0', 1200), progressM, '200,80')).toBe(expectedLine);
});

test.each([
  ['far from every street', '100,0 100,900', 'no-route'],
  ['that add up to over 25 km', '9000,0 0,0 9000,0', 'route-too-long'],
] as const)('via points %s are rejected', (_description, line, errorCode) => {
  const viaPoints = line.split(' ').map(parsePoint);

  expect(() => createStreetMap('0,0 9000,0').planRoute('0,0', '0,0', { viaPoints })).toThrow(
    new CallableError(errorCode),
  );
});
