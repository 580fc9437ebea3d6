import { range } from 'es-toolkit/math/range';
import {
  buildActiveDog,
  buildAvoidedPoint,
  buildDetourRequest,
  buildMovingDog,
  buildPoint,
  buildRoute,
  ORIGIN,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import { HOUR_MS } from '../core/time';
import { toPoint } from '../geo/point';
import { getAvoidance, type Avoidance } from './avoidance';
import {
  evaluateDetour,
  getCurrentRoute,
  isDetourWorthRequesting,
  listAvoidedPoints,
  reviewRoute,
} from './detour';

const REACTIVE_DOG = buildActiveDog('Rex', buildPoint(0, 300), ['reactive']);
const FRIENDLY_DOG = buildActiveDog('Miso', buildPoint(0, 500));
const SOLITARY_DOG = buildActiveDog('Zeus', buildPoint(0, 700), ['not-with-dogs']);
const DOGS = [REACTIVE_DOG, FRIENDLY_DOG, SOLITARY_DOG];
const REQUEST = buildDetourRequest(STRAIGHT_ROUTE);
/** Parallel to `STRAIGHT_ROUTE`, 200 m east. */
const SIDE_ROUTE = buildRoute([
  ORIGIN,
  buildPoint(200, 0),
  buildPoint(200, 1000),
  buildPoint(0, 1000),
]);

function listPoints(avoidance: Avoidance) {
  return listAvoidedPoints({ ...REQUEST, avoidance }, DOGS).map(({ point }) => point);
}

describe('the avoided points', () => {
  test('are the dogs with a warning temperament', () => {
    expect(listPoints(getAvoidance([FRIENDLY_DOG], []))).toEqual(
      [REACTIVE_DOG, SOLITARY_DOG].map(toPoint),
    );
  });

  test('include a marked dog', () => {
    expect(listPoints(getAvoidance([], [FRIENDLY_DOG.id]))).toEqual(DOGS.map(toPoint));
  });

  test.each([REACTIVE_DOG, SOLITARY_DOG])(
    "are all dogs when the user's is $temperament",
    (ownDog) => {
      expect(listPoints(getAvoidance([ownDog], []))).toEqual(DOGS.map(toPoint));
    },
  );

  test('keep the dogs on the route when more than 200 qualify', () => {
    const offRouteDogs = range(250).map((index) =>
      buildActiveDog(`Dog-${index}`, buildPoint(300, 0), ['reactive']),
    );

    const points = listAvoidedPoints(REQUEST, [...offRouteDogs, SOLITARY_DOG]);

    expect(points).toHaveLength(200);
    expect(points).toContainEqual(buildAvoidedPoint(toPoint(SOLITARY_DOG)));
  });
});

test.each([
  ['stands on the route', REACTIVE_DOG, true],
  ['will have left the route', buildMovingDog(SOLITARY_DOG, 90), false],
  [
    'is heading for the route',
    buildMovingDog({ ...REACTIVE_DOG, ...buildPoint(130, 150) }, 270),
    true,
  ],
  ['is friendly', FRIENDLY_DOG, false],
])('whether to request a detour for a dog that %s', (_description, dog, isExpected) => {
  expect(isDetourWorthRequesting(REQUEST, [dog])).toBe(isExpected);
});

test('a detour names the dogs that it avoids', () => {
  expect(evaluateDetour(REQUEST, DOGS, SIDE_ROUTE)?.avoidedDogs).toEqual([
    REACTIVE_DOG,
    SOLITARY_DOG,
  ]);
});

test.each([60, 100, 149])('a detour that starts %d m from a dog still avoids it', (distanceM) => {
  const dog = { ...REACTIVE_DOG, ...buildPoint(0, distanceM) };

  expect(evaluateDetour(REQUEST, [dog], SIDE_ROUTE)?.avoidedDogs).toEqual([dog]);
});

test('the extra time is counted against the remaining route', () => {
  const route = buildRoute([buildPoint(0, -500), ...STRAIGHT_ROUTE.polyline]);

  const detour = evaluateDetour({ ...REQUEST, route, progressM: 500 }, DOGS, SIDE_ROUTE);

  expect(detour?.extraDurationS).toBeCloseTo(288, 0);
});

test('a longer route that passes another dog instead is no detour', () => {
  const otherDog = buildActiveDog('Thor', buildPoint(200, 200), ['reactive']);

  expect(evaluateDetour(REQUEST, [REACTIVE_DOG, otherDog], SIDE_ROUTE)).toBeNull();
});

test('a small gain does not pay for a long detour', () => {
  expect(
    evaluateDetour(REQUEST, [{ ...REACTIVE_DOG, ...buildPoint(-140, 300) }], SIDE_ROUTE),
  ).toBeNull();
});

test("the router's rejection overrides a gain by straight-line prediction", () => {
  const comparison = { isClearGain: false, avoidedIndexes: [], unavoidedIndexes: [] };

  expect(evaluateDetour(REQUEST, DOGS, { ...SIDE_ROUTE, comparison })).toBeNull();
});

test("the router's indexes count only the dogs to avoid", () => {
  const comparison = { isClearGain: true, avoidedIndexes: [1], unavoidedIndexes: [0] };

  expect(reviewRoute(REQUEST, DOGS, { ...SIDE_ROUTE, comparison })).toMatchObject({
    avoidedDogs: [SOLITARY_DOG],
    unavoidedDogs: [REACTIVE_DOG],
  });
});

test('the current route omits an off-street last stretch', () => {
  const route = { ...STRAIGHT_ROUTE, lastStretchM: 600 };

  expect(getCurrentRoute({ ...REQUEST, route }).polyline.at(-1)).toEqual(buildPoint(0, 400));
});

describe('after many route changes', () => {
  const dogs = [{ ...REACTIVE_DOG, ...buildPoint(-55, 300) }];

  test('a moderate gain is refused', () => {
    const changeTimes = Array(8).fill(REQUEST.now);

    expect(evaluateDetour({ ...REQUEST, changeTimes }, dogs, SIDE_ROUTE)).toBeNull();
  });

  test('the same gain is accepted an hour later', () => {
    const changeTimes = Array(8).fill(REQUEST.now - HOUR_MS);

    expect(evaluateDetour({ ...REQUEST, changeTimes }, dogs, SIDE_ROUTE)).not.toBeNull();
  });
});

test('only a dog that the route passes closely is unavoided', () => {
  const distantDog = { ...SOLITARY_DOG, ...buildPoint(170, 0) };

  const review = reviewRoute(REQUEST, [REACTIVE_DOG, FRIENDLY_DOG, distantDog], STRAIGHT_ROUTE);

  expect(review.unavoidedDogs).toEqual([REACTIVE_DOG]);
});

test('a dog that only the rejected route passes is not unavoided', () => {
  const dog = { ...REACTIVE_DOG, ...buildPoint(200, 500) };

  expect(reviewRoute(REQUEST, [dog], SIDE_ROUTE).unavoidedDogs).toEqual([]);
});

test('a dog that a detour avoids by one street is not also unavoided', () => {
  const route = buildRoute([ORIGIN, buildPoint(90, 0), buildPoint(90, 1000), buildPoint(0, 1000)]);

  expect(reviewRoute(REQUEST, [REACTIVE_DOG], route)).toMatchObject({
    avoidedDogs: [REACTIVE_DOG],
    unavoidedDogs: [],
  });
});
