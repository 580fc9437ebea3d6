import { AVOIDANCE_RADIUS_M, type Route } from '@crosspaws/domain/walking/route';
import fc from 'fast-check';
import { listLineSegments, locateOnSegment } from '../geometry/segment';
import {
  createStreetMap,
  formatPoint,
  formatPolyline,
  parsePosition,
  TestMap,
} from '../test-support/test-map';

function planGridRoute(avoided: string[]): Route {
  const map = new TestMap();
  map.addGrid(1400);
  return map.planRoute('200,700', '1200,700', { avoided });
}

function getClearanceM({ polyline }: Route, position: string): number {
  const segments = listLineSegments(polyline.map(formatPoint).map(parsePosition));
  return Math.min(
    ...segments.map((segment) => locateOnSegment(segment, parsePosition(position)).distanceM),
  );
}

test('a detour on a grid keeps 180 m from any point between its ends', () => {
  const coordinateArbitrary = fc.integer({ min: 400, max: 1000 });
  const property = fc.property(coordinateArbitrary, coordinateArbitrary, (x, y) => {
    const route = planGridRoute([`${x},${y}`]);

    expect(getClearanceM(route, `${x},${y}`)).toBeGreaterThanOrEqual(AVOIDANCE_RADIUS_M);
  });

  fc.assert(property, { seed: 1, numRuns: 40 });
});

test('a detour is the shortest that keeps its distance', () => {
  expect(planGridRoute(['700,700']).distanceM).toBeCloseTo(1400, 0);
});

test('a point far from the route causes no detour', () => {
  expect(planGridRoute(['700,890']).distanceM).toBeCloseTo(1000, 0);
});

test('a point just behind the origin causes no detour', () => {
  expect(planGridRoute(['150,700']).distanceM).toBeCloseTo(1000, 0);
});

test.each([
  ['origin', '350,700'],
  ['destination', '1050,700'],
])('a detour goes no closer to a point than its %s is', (_description, position) => {
  expect(getClearanceM(planGridRoute([position]), position)).toBeCloseTo(150, 0);
});

test('only the points that the route passes are reported', () => {
  expect(planGridRoute(['700,700', '150,700', '700,100']).unavoidedIndexes).toEqual([1]);
});

test('a point on the only street is reported', () => {
  const route = createStreetMap('0,0 1000,0').planRoute('0,0', '1000,0', { avoided: ['500,50'] });

  expect(route.unavoidedIndexes).toEqual([0]);
});

test('an unavoidable point is passed on the furthest street', () => {
  const map = createStreetMap('0,0 1000,0', '0,0 0,150 1000,150 1000,0');

  const route = map.planRoute('0,0', '1000,0', { avoided: ['500,0'] });

  expect(formatPolyline(route)).toBe('0,0 0,150 1000,150 1000,0');
});

test('a detour several times as long as the route is not taken', () => {
  const map = createStreetMap('0,0 1000,0', '0,0 0,2000 1000,2000 1000,0');

  const route = map.planRoute('0,0', '1000,0', { avoided: ['300,0', '500,0', '700,0'] });

  expect(formatPolyline(route)).toBe('0,0 1000,0');
});

test('a detour to a park uses another entrance', () => {
  const map = createStreetMap('0,0 600,0', '0,0 0,300 600,300');
  const parkId = map.addPark('500,-100 900,-100 900,400 500,400');

  const route = map.planRoute('0,0', '700,150', { parkId, avoided: ['480,0'] });

  expect(formatPolyline(route)).toBe('0,0 0,300 500,300');
});
