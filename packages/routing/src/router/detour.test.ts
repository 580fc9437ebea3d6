import type { AvoidedPoint, Route } from '@crosspaws/domain/walking/route';
import { omit } from 'es-toolkit';
import fc from 'fast-check';
import { buildAvoidedPoint } from '../../../../tests/support/walking/builders';
import { listLineSegments, locateOnSegment } from '../geometry/segment';
import {
  createStreetMap,
  formatPoint,
  formatPolyline,
  parsePoint,
  parsePosition,
  createGridMap,
} from '../test-support/test-map';

function buildDog(position: string, overrides?: Partial<AvoidedPoint>): AvoidedPoint {
  return buildAvoidedPoint(parsePoint(position), overrides);
}

function planGridRoute(dog: AvoidedPoint): Route {
  const map = createGridMap(1400);
  return map.planRoute('200,700', '1200,700', { avoidedPoints: [dog] });
}

function getClearanceM({ polyline }: Route, position: string): number {
  const segments = listLineSegments(polyline.map(formatPoint).map(parsePosition));
  return Math.min(
    ...segments.map((segment) => locateOnSegment(segment, parsePosition(position)).distanceM),
  );
}

test('a detour on a grid takes any stationary dog out of the 100 m corridor', () => {
  const coordinateArbitrary = fc.integer({ min: 400, max: 1000 });
  const property = fc.property(coordinateArbitrary, coordinateArbitrary, (x, y) => {
    const route = planGridRoute(buildDog(`${x},${y}`));

    expect(getClearanceM(route, `${x},${y}`)).toBeGreaterThan(100);
  });

  fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([
  ['is far from the route', buildDog('700,890')],
  ['is just behind the origin', buildDog('150,700')],
  ['will have left the route', buildDog('700,700', { courseDeg: 0, speedMPerS: 1.2 })],
])('a dog that %s causes no detour', (_description, dog) => {
  expect(planGridRoute(dog).distanceM).toBeCloseTo(1000, 0);
});

test('a detour leaves the street of an oncoming dog', () => {
  const route = planGridRoute(buildDog('380,700', { courseDeg: 270, speedMPerS: 1.2 }));

  expect(getClearanceM(route, '300,700')).toBeCloseTo(100, 0);
});

test.each([
  [180, '0,0 0,300 300,300 900,300'],
  [270, '0,0 300,0 300,300 900,300'],
])(
  'of two equal ways, takes the one that a dog on course %d will not cross',
  (courseDeg, expectedLine) => {
    const map = createStreetMap('0,0 0,300 300,300', '0,0 300,0 300,300', '300,300 900,300');
    const avoidedPoints = [buildDog('150,150', { courseDeg, speedMPerS: 1.2 })];

    expect(formatPolyline(map.planRoute('0,0', '900,300', { avoidedPoints }))).toBe(expectedLine);
  },
);

describe('an oncoming dog with a trail', () => {
  const map = createStreetMap('0,0 1000,0', '0,0 0,90 1000,90 1000,0');
  const currentRoute = {
    polyline: ['0,0', '1000,0'].map(parsePoint),
    hasStarted: true,
    changeCount: 0,
  };

  function planPastTrail(northM: number): Route {
    const trail = [380, 340, 300].map((eastM) => parsePoint(`${eastM},${northM}`));
    const dog = buildDog(`300,${northM}`, {
      courseDeg: 270,
      speedMPerS: 1.1,
      trail,
      hasWarning: false,
    });
    return map.planRoute('0,0', '1000,0', { avoidedPoints: [dog], currentRoute });
  }

  test("is avoided when its trail fits the user's street", () => {
    expect(planPastTrail(-70)).toMatchObject({
      distanceM: expect.closeTo(1180, 0),
      comparison: { isClearGain: true },
    });
  });

  test('causes no detour when its trail fits the other street', () => {
    expect(planPastTrail(130)).toMatchObject({
      distanceM: expect.closeTo(1000, 0),
      comparison: { isClearGain: false },
    });
  });

  test('adds only decisions to the reply', () => {
    expect(omit(planPastTrail(-70), ['polyline', 'distanceM', 'durationS', 'turns'])).toEqual({
      comparison: { isClearGain: true, avoidedIndexes: [0], unavoidedIndexes: [] },
    });
  });
});

test('an unavoidable dog is passed on the furthest street', () => {
  const map = createStreetMap('0,0 1000,0', '0,0 0,90 1000,90 1000,0');

  const route = map.planRoute('0,0', '1000,0', { avoidedPoints: [buildDog('500,0')] });

  expect(formatPolyline(route)).toBe('0,0 0,90 1000,90 1000,0');
});

test('a detour several times as long as the route is not taken', () => {
  const map = createStreetMap('0,0 1000,0', '0,0 0,1000 1000,1000 1000,0');
  const avoidedPoints = ['300,0', '500,0', '700,0'].map((position) => buildDog(position));

  expect(formatPolyline(map.planRoute('0,0', '1000,0', { avoidedPoints }))).toBe('0,0 1000,0');
});

test.each([
  [true, '0,0 0,300 500,300'],
  [false, '0,0 500,0'],
])(
  "a dog at a park's entrance with hasWarning %p gives the route %s",
  (hasWarning, expectedLine) => {
    const map = createStreetMap('0,0 600,0', '0,0 0,300 600,300');
    const parkId = map.addPark('500,-100 900,-100 900,400 500,400');
    const avoidedPoints = [buildDog('480,0', { hasWarning })];

    const route = map.planRoute('0,0', '700,150', { parkId, avoidedPoints });

    expect(formatPolyline(route)).toBe(expectedLine);
  },
);
