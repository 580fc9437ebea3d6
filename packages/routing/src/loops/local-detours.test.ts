import { getPointAtOffset, listPolylineMatches } from '@crosspaws/domain/walking/polyline';
import type { AvoidedPoint, Route } from '@crosspaws/domain/walking/route';
import { listViaPoints } from '@crosspaws/domain/walking/via-points';
import { range } from 'es-toolkit';
import {
  createGridMap,
  createStreetMap,
  formatPoint,
  formatPolyline,
  parsePoint,
} from '../test-support/test-map';

const START = '1530,1500';
const LENGTH_M = 3750;

const map = createGridMap(3000);
const loop = map.planLoop(START, LENGTH_M);

function getLoopPosition(offsetM: number): string {
  return formatPoint(getPointAtOffset(loop.polyline, offsetM));
}

function toAvoidedPoints(positions: string[]): AvoidedPoint[] {
  return positions
    .map(parsePoint)
    .map((point) => ({ point, courseDeg: 0, speedMPerS: 0, hasWarning: false }));
}

function isPassedWithin({ polyline }: Route, position: string, radiusM: number): boolean {
  return listPolylineMatches(polyline, parsePoint(position), { radiusM }).length > 0;
}

describe.each([
  [
    'a new loop',
    (dogs: string[]) => map.planLoop(START, LENGTH_M, { avoidedPoints: toAvoidedPoints(dogs) }),
  ],
  [
    'the rest of a loop',
    (dogs: string[]) =>
      map.planRoute(START, START, {
        avoidedPoints: toAvoidedPoints(dogs),
        viaPoints: listViaPoints(loop, 0, parsePoint(START)),
      }),
  ],
])('%s', (_description, planAround) => {
  test.each([600, 1500, 2800])('goes around a dog %d m along it', (offsetM) => {
    const dog = getLoopPosition(offsetM);

    expect(isPassedWithin(planAround([dog]), dog, 60)).toBe(false);
  });

  test('keeps its course away from the dog', () => {
    expect(isPassedWithin(planAround([getLoopPosition(600)]), getLoopPosition(2000), 1)).toBe(true);
  });

  test('is not cut short by dogs all along it', () => {
    const dogs = range(300, LENGTH_M, 300).map(getLoopPosition);

    expect(planAround(dogs).distanceM).toBeGreaterThan(0.8 * LENGTH_M);
  });

  test('is unchanged by a distant dog', () => {
    expect(planAround(['9000,9000']).distanceM).toBeCloseTo(loop.distanceM, 0);
  });
});

test('an out-and-back route keeps its turnaround despite a dog', () => {
  const route = createStreetMap('0,0 3000,0').planLoop('0,0', 600, {
    avoidedPoints: toAvoidedPoints(['250,0']),
  });

  expect(formatPolyline(route)).toBe('0,0 300,0 0,0');
});
