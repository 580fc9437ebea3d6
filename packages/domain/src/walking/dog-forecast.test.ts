import {
  buildActiveDog,
  buildDetourRequest,
  buildMovingDog,
  buildPoint,
  buildRoute,
  ORIGIN,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import type { ActiveDog } from '../presence/presence';
import { forecastNearbyDogs, forecastRouteDogs } from './dog-forecast';
import { STATIONARY } from './motion';

function buildWalker(eastM: number, northM: number, courseDeg: number, name = 'Rex'): ActiveDog {
  return buildMovingDog(buildActiveDog(name, buildPoint(eastM, northM)), courseDeg);
}

function forecastDogs(dogs: ActiveDog[], route = STRAIGHT_ROUTE) {
  return forecastRouteDogs(buildDetourRequest(route), dogs);
}

describe('a dog within 100 m of the route', () => {
  test.each([
    [180, 'approaching'],
    [0, 'same-way'],
    [90, 'leaving'],
  ])('on course %d is %s', (courseDeg, relation) => {
    expect(forecastDogs([buildWalker(40, 300, courseDeg)]).listedDogs).toMatchObject([
      { relation },
    ]);
  });

  test.each([
    [STATIONARY, 'staying'],
    [null, null],
  ])('with motion %j has the relation %p', (motion, relation) => {
    const dog = { ...buildWalker(40, 300, 0), motion };

    expect(forecastDogs([dog]).listedDogs).toMatchObject([{ relation, meetingS: null }]);
  });

  test('is met at the sum of both speeds when it is oncoming', () => {
    const [{ meetingS }] = forecastDogs([buildWalker(0, 450, 180)]).listedDogs;

    expect(meetingS).toBeCloseTo(200, -1);
  });

  test('is oncoming around a corner', () => {
    const route = buildRoute([ORIGIN, buildPoint(0, 400), buildPoint(600, 400)]);

    expect(forecastDogs([buildWalker(200, 400, 270)], route).listedDogs).toMatchObject([
      { relation: 'approaching', meetingS: expect.closeTo(260, -2) },
    ]);
  });

  test('has no meeting time beyond the horizon', () => {
    const route = buildRoute([ORIGIN, buildPoint(0, 3000)]);

    expect(forecastDogs([buildWalker(0, 2500, 180)], route).listedDogs).toMatchObject([
      { relation: 'approaching', meetingS: null },
    ]);
  });

  test('is leaving once it has gone past', () => {
    const situation = buildDetourRequest(STRAIGHT_ROUTE, {
      position: buildPoint(0, 300),
      progressM: 300,
    });

    expect(forecastRouteDogs(situation, [buildWalker(20, 240, 180)]).listedDogs).toMatchObject([
      { relation: 'leaving', isPassed: true },
    ]);
  });

  test('is sorted by time to reach, even if a later dog is met first', () => {
    const dogs = [buildWalker(0, 300, 0, 'Near'), buildWalker(0, 400, 180, 'Far')];

    expect(forecastDogs(dogs).listedDogs.map(({ dog }) => dog)).toEqual(dogs);
  });
});

describe('a dog outside the corridor', () => {
  test.each([
    [250, 270, 'right'],
    [-250, 90, 'left'],
  ])('%d m east on course %d may cross from the %s', (eastM, courseDeg, side) => {
    expect(forecastDogs([buildWalker(eastM, 290, courseDeg)]).mayCrossDogs).toMatchObject([
      { side, meetingS: expect.closeTo(240, -2) },
    ]);
  });

  test.each([
    ['walks away from the route', buildWalker(250, 290, 90)],
    ['crosses long before the user arrives', buildWalker(150, 900, 270)],
    ['stands 200 m from it', buildActiveDog('Rex', buildPoint(200, 300))],
  ])('is not listed when it %s', (_description, dog) => {
    expect(forecastDogs([dog])).toEqual({ listedDogs: [], mayCrossDogs: [] });
  });

  test('is listed when its offset alone may have put it outside', () => {
    const dog = buildActiveDog('Rex', buildPoint(115, 300));

    expect(forecastDogs([dog]).mayCrossDogs).toMatchObject([{ side: null }]);
  });
});

test.each([
  [null, 180, 'approaching'],
  [null, 0, 'leaving'],
  [0, 0, 'same-way'],
])(
  'without a route, heading %p, a dog to the north on course %d is %s',
  (headingDeg, courseDeg, relation) => {
    const walker = { position: ORIGIN, paceMPerS: 1.2, now: Date.now(), headingDeg };

    expect(forecastNearbyDogs(walker, [buildWalker(0, 200, courseDeg)]).listedDogs).toMatchObject([
      { relation },
    ]);
  },
);
