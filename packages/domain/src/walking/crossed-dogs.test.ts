import {
  buildActiveDog,
  buildPoint,
  buildRoute,
  ORIGIN,
  OUT_AND_BACK_ROUTE,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import type { ActiveDog } from '../presence/presence';
import { listCrossedDogs, listDogsByDistance } from './crossed-dogs';
import { getPointAtOffset } from './polyline';
import type { Route } from './route';

const REX = buildActiveDog('Rex', buildPoint(50, 250));

function listDogsAt(progressM: number, dogs: ActiveDog[], route: Route = STRAIGHT_ROUTE) {
  return listCrossedDogs(route, dogs, {
    progressM,
    position: getPointAtOffset(route.polyline, progressM),
  });
}

test('lists only the dogs within 100 m of the route', () => {
  const dogs = [
    buildActiveDog('Inside', buildPoint(99, 500)),
    buildActiveDog('Outside', buildPoint(101, 500)),
  ];

  expect(listCrossedDogs(STRAIGHT_ROUTE, dogs)).toMatchObject([{ dog: { name: 'Inside' } }]);
});

test('gives the walking time to the nearest point of the route', () => {
  expect(listCrossedDogs(STRAIGHT_ROUTE, [REX])[0].timeToReachS).toBeCloseTo(180, 1);
});

test('sorts by distance along the route, not in a straight line', () => {
  const route = buildRoute([ORIGIN, buildPoint(0, 500), buildPoint(300, 500), buildPoint(300, 0)]);
  const dogs = [
    buildActiveDog('Last', buildPoint(300, 0)),
    buildActiveDog('First', buildPoint(0, 450)),
  ];

  expect(listCrossedDogs(route, dogs).map(({ dog }) => dog.name)).toEqual(['First', 'Last']);
});

test("counts from the user's progress", () => {
  expect(listDogsAt(100, [REX])[0].distanceM).toBeCloseTo(150, 1);
});

test('lists a passed dog after the dogs ahead', () => {
  expect(listDogsAt(385, [REX, buildActiveDog('Luna', buildPoint(0, 900))])).toMatchObject([
    { dog: { name: 'Luna' }, isPassed: false },
    { dog: { name: 'Rex' }, isPassed: true },
  ]);
});

test('drops a passed dog that is more than 150 m away', () => {
  expect(listDogsAt(395, [REX])).toEqual([]);
});

test('does not list a close dog that the route never passes', () => {
  expect(listDogsAt(250, [buildActiveDog('Aside', buildPoint(120, 240))])).toEqual([]);
});

test('times a dog at its first crossing on a route that doubles back', () => {
  expect(listDogsAt(0, [REX], OUT_AND_BACK_ROUTE)[0].distanceM).toBeCloseTo(250, 1);
});

test('times a passed dog at its second crossing on a route that doubles back', () => {
  expect(listDogsAt(300, [REX], OUT_AND_BACK_ROUTE)).toMatchObject([
    { distanceM: expect.closeTo(250, 1), isPassed: false },
  ]);
});

test('accepts a route of zero length', () => {
  const dogs = [buildActiveDog('Rex', buildPoint(30, 0))];

  expect(listCrossedDogs(buildRoute([ORIGIN, ORIGIN]), dogs)).toMatchObject([{ timeToReachS: 0 }]);
});

test('finds a dog across the antimeridian', () => {
  const route = buildRoute([
    { lat: 0, lng: 179.999 },
    { lat: 0, lng: -179.997 },
  ]);
  const dogs = [buildActiveDog('Rex', { lat: 0.0005, lng: -179.999 })];

  expect(listCrossedDogs(route, dogs)[0].distanceM).toBeCloseTo(222.4, 0);
});

test('lists the dogs within 1 km by distance when there is no route', () => {
  const dogs = [
    buildActiveDog('Far', buildPoint(0, 1010)),
    REX,
    buildActiveDog('Near', buildPoint(-80, 0)),
  ];

  expect(listDogsByDistance(ORIGIN, dogs).map(({ dog }) => dog.name)).toEqual(['Near', 'Rex']);
});
