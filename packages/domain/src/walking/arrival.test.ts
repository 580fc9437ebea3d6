import {
  buildDestination,
  buildPoint,
  buildRoute,
  LOOP_DESTINATION,
  LOOP_ROUTE,
  ORIGIN,
  PARK_DESTINATION,
  PARK_ROUTE,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import {
  addLastStretch,
  hasLeftDestination,
  hasReachedDestination,
  isAlreadyAtDestination,
} from './arrival';

describe('addLastStretch', () => {
  test('extends a route to a place 110 m off the streets', () => {
    expect(addLastStretch(STRAIGHT_ROUTE, buildPoint(110, 1000))).toMatchObject({
      polyline: [...STRAIGHT_ROUTE.polyline, buildPoint(110, 1000)],
      distanceM: expect.closeTo(1110),
      lastStretchM: expect.closeTo(110),
    });
  });

  test('adds nothing for a place beside the street', () => {
    expect(addLastStretch(STRAIGHT_ROUTE, buildPoint(15, 1000))).toBe(STRAIGHT_ROUTE);
  });

  test('adds nothing to a route that meets its park', () => {
    expect(addLastStretch(PARK_ROUTE, PARK_DESTINATION)).toBe(PARK_ROUTE);
  });

  test('ends at the outline of a park that no street meets', () => {
    const route = buildRoute([ORIGIN, buildPoint(0, 900)], { parkOutline: PARK_ROUTE.parkOutline });

    expect(addLastStretch(route, PARK_DESTINATION).lastStretchM).toBeCloseTo(100, 0);
  });
});

describe('hasReachedDestination', () => {
  test('is true inside the park, far from the route', () => {
    const legPosition = { position: buildPoint(250, 1500), progressM: 0, isOnRoute: false };

    expect(hasReachedDestination(PARK_DESTINATION, PARK_ROUTE, legPosition)).toBe(true);
  });

  test.each([
    [100, false],
    [1200, true],
  ])('at the start of a loop that was left after %i m, is %s', (progressM, expected) => {
    const legPosition = { position: ORIGIN, progressM, isOnRoute: false };

    expect(hasReachedDestination(LOOP_DESTINATION, LOOP_ROUTE, legPosition)).toBe(expected);
  });
});

describe('isAlreadyAtDestination', () => {
  test('is true inside the park', () => {
    expect(isAlreadyAtDestination(PARK_DESTINATION, PARK_ROUTE, buildPoint(200, 1100))).toBe(true);
  });

  test('is false across a fence from the destination', () => {
    const route = buildRoute([ORIGIN, buildPoint(0, 300), buildPoint(10, 0)]);

    expect(isAlreadyAtDestination(buildDestination(route), route, ORIGIN)).toBe(false);
  });

  test('is false for a loop', () => {
    expect(isAlreadyAtDestination(LOOP_DESTINATION, null, ORIGIN)).toBe(false);
  });
});

test.each([
  ['in the far corner of the park', buildPoint(290, 1590), false],
  ['just outside the park', buildPoint(350, 1590), false],
  ['200 m from the park', buildPoint(0, 800), true],
])('hasLeftDestination %s', (_description, position, expected) => {
  expect(hasLeftDestination(PARK_DESTINATION, PARK_ROUTE, position)).toBe(expected);
});
