import { CallableError } from '@crosspaws/domain/core/errors';
import { WALKING_SPEED_M_PER_S, type Route } from '@crosspaws/domain/walking/route';
import { range, uniq, windowed } from 'es-toolkit';
import { planRoute } from '../router/plan-route';
import {
  createGridMap,
  createStreetMap,
  formatPoint,
  formatPolyline,
  parsePoint,
} from '../test-support/test-map';

const START = '1030,1000';
const WEST_RING = '0,0 -300,0 -300,300 0,300 0,0';
const EAST_RING = '0,0 300,0 300,-300 0,-300 0,0';

function listSegments({ polyline }: Route): string[] {
  return windowed(polyline.map(formatPoint), 2).map((ends) => ends.sort().join(' '));
}

describe.each([1250, 2500, 5000])('a %d m loop on a grid', (lengthM) => {
  const loop = createGridMap(2000).planLoop(START, lengthM);

  test('is within 10% of that length', () => {
    expect(Math.abs(loop.distanceM / lengthM - 1)).toBeLessThanOrEqual(0.1);
  });

  test('ends where it starts', () => {
    expect(formatPolyline(loop)).toMatch(new RegExp(`^${START} .* ${START}$`));
  });

  test('walks no street twice', () => {
    expect(uniq(listSegments(loop))).toEqual(listSegments(loop));
  });

  test('is not marked as out and back', () => {
    expect(loop.isOutAndBack).toBe(false);
  });
});

test('each variant is another loop', () => {
  const map = createGridMap(2000);

  const loops = range(8).map((variant) => map.planLoop(START, 2500, { variant }));

  expect(uniq(loops.map((loop) => listSegments(loop).sort().join()))).toHaveLength(8);
});

test('an earlier loop does not affect a later one', () => {
  const region = createGridMap(2000).buildRegion();
  const origin = parsePoint(START);
  const request = { origin, parkId: null, avoidedPoints: [] };
  const planVariant = (variant: number) =>
    planRoute(region, { ...request, loop: { lengthM: 2500, variant } });
  const expectedLoop = planVariant(0);

  planVariant(5);

  expect(planVariant(0)).toEqual(expectedLoop);
});

test('the variants start over when no other loop is left', () => {
  const map = createStreetMap(WEST_RING, EAST_RING);

  expect(map.planLoop('0,0', 1250, { variant: 2 })).toEqual(map.planLoop('0,0', 1250));
});

test.each([
  [WEST_RING, EAST_RING],
  [EAST_RING, WEST_RING],
])('a loop prefers quiet streets to main roads', (quietRing, mainRing) => {
  const map = createStreetMap(quietRing);
  map.addStreet(mainRing, { highway: 'secondary' });

  expect(formatPolyline(map.planLoop('0,0', 1250))).toContain(quietRing.split(' ')[2]);
});

test('a loop goes through a park within its reach', () => {
  const map = createGridMap(2000);
  map.addPark('1300,1300 1600,1300 1600,1600 1300,1600');
  map.addWay('1300,1600 1450,1450 1600,1300', { highway: 'footway' });

  expect(formatPolyline(map.planLoop(START, 2500))).toContain('1450,1450');
});

test('a loop from a dead end repeats only that street', () => {
  const map = createStreetMap(WEST_RING, '0,0 200,0', '-300,300 -300,500');

  expect(map.planLoop('150,0', 1500).distanceM).toBeCloseTo(1500, 0);
});

test('the only ring is a loop even though it is much shorter', () => {
  expect(createStreetMap(WEST_RING).planLoop('-100,0', 2500)).toMatchObject({
    isOutAndBack: false,
    distanceM: expect.closeTo(1200, 0),
  });
});

describe('where the streets allow no loop', () => {
  test('the route goes out for half the length', () => {
    const route = createStreetMap('0,0 3000,0').planLoop('100,0', 2500);

    expect(formatPolyline(route)).toBe('100,0 1350,0 100,0');
  });

  test('the route is marked as out and back', () => {
    expect(createStreetMap('0,0 3000,0').planLoop('100,0', 2500).isOutAndBack).toBe(true);
  });

  test('the route says where to turn back', () => {
    expect(createStreetMap('0,0 3000,0').planLoop('100,0', 2500).turns).toMatchObject([
      { direction: 'u-turn', offsetM: expect.closeTo(1250, 0) },
    ]);
  });

  test('a short street gives its true time', () => {
    const route = createStreetMap('0,0 200,0 200,300').planLoop('0,0', 2500);

    expect(route.durationS).toBeCloseTo(1000 / WALKING_SPEED_M_PER_S, 0);
  });

  test('a ring of twice the length is not offered', () => {
    expect(createStreetMap(WEST_RING).planLoop('0,0', 600).distanceM).toBeCloseTo(600, 0);
  });
});

test('a start more than 500 m from a street is rejected', () => {
  expect(() => createStreetMap(WEST_RING).planLoop('900,0', 1250)).toThrow(
    new CallableError('no-nearby-street'),
  );
});
