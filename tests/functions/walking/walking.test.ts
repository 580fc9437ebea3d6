import { getDistanceM, movePoint } from '@crosspaws/domain/geo/point';
import {
  getNearbyParksContract,
  getRouteContract,
  MAX_AVOIDED_POINT_COUNT,
  type Park,
} from '@crosspaws/domain/walking/route';
import { listViaPoints } from '@crosspaws/domain/walking/via-points';
import { callFunction, callFunctionByName } from '../../../apps/mobile/lib/firebase/call-function';
import { createSignedOutClient } from '../../support/firebase-client';
import { createOwner, type TestOwner } from '../../support/owners';
import { buildAvoidedPoint } from '../../support/walking/builders';

const POCITOS = { lat: -34.9075, lng: -56.159 };
const RIO_DE_LA_PLATA = { lat: -34.925, lng: -56.13 };
const MADRID = { lat: 40.4168, lng: -3.7038 };
const SHORT_WALK = { origin: POCITOS, destination: movePoint(POCITOS, 1200, 0) };
const LOOP = { origin: POCITOS, loop: { lengthM: 2500 } };

let owner: TestOwner;

beforeAll(async () => {
  owner = await createOwner();
});

async function searchParks(searchText: string): Promise<Park[]> {
  const { parks } = await owner.call(getNearbyParksContract, { center: POCITOS, searchText });
  return parks;
}

describe('getRoute', () => {
  test('ends at the edge of a park', async () => {
    const [park] = await searchParks('Parque José Enrique Rodo');
    const endpoints = { origin: POCITOS, destination: { lat: park.lat, lng: park.lng } };
    const routeToCenter = await owner.call(getRouteContract, endpoints);

    const route = await owner.call(getRouteContract, { ...endpoints, parkId: park.id });

    expect(route.distanceM).toBeLessThan(routeToCenter.distanceM - 100);
  });

  test('names the streets of its turns', async () => {
    const [{ id: parkId, lat, lng }] = await searchParks('Parque José Enrique Rodo');

    const { turns } = await owner.call(getRouteContract, {
      origin: POCITOS,
      destination: { lat, lng },
      parkId,
    });

    expect(turns).toContainEqual(expect.objectContaining({ streetName: 'Libertad' }));
  });

  test('avoids a point on the shortest route', async () => {
    const { polyline } = await owner.call(getRouteContract, SHORT_WALK);
    const midpoint = polyline[Math.floor(polyline.length / 2)];

    const detour = await owner.call(getRouteContract, {
      ...SHORT_WALK,
      avoidedPoints: [buildAvoidedPoint(midpoint)],
    });

    const distancesM = detour.polyline.map((point) => getDistanceM(point, midpoint));
    expect(Math.min(...distancesM)).toBeGreaterThanOrEqual(100);
  });

  test('accepts 200 avoided points', async () => {
    const avoidedPoints = Array(MAX_AVOIDED_POINT_COUNT).fill(buildAvoidedPoint(POCITOS));

    const route = await owner.call(getRouteContract, { ...SHORT_WALK, avoidedPoints });

    expect(route.distanceM).toBeGreaterThan(0);
  });

  test.each([
    ['a latitude of 91', { origin: { lat: 91, lng: 0 } }, 'invalid-coordinates'],
    ['a coordinate as text', { destination: { lat: '1', lng: 0 } }, 'invalid-coordinates'],
    [
      'an incomplete avoided point',
      { avoidedPoints: [{ ...buildAvoidedPoint(POCITOS), point: { lat: 0 } }] },
      'invalid-coordinates',
    ],
    [
      '201 avoided points',
      { avoidedPoints: Array(201).fill(buildAvoidedPoint(POCITOS)) },
      'too-many-avoided-points',
    ],
    ['a destination over 25 km away', { destination: MADRID }, 'route-too-long'],
    ['an origin outside every region', { origin: MADRID }, 'outside-regions'],
    ['a destination in open water', { destination: RIO_DE_LA_PLATA }, 'no-nearby-street'],
  ])('rejects %s', async (_description, overrides, code) => {
    const input = { ...SHORT_WALK, ...overrides };

    const result = callFunctionByName(owner.firebase, getRouteContract.name, input, {
      group: getRouteContract.group,
    });

    await expect(result).rejects.toMatchObject({ code });
  });

  test('rejects a signed-out caller', async () => {
    const result = callFunction(createSignedOutClient(), getRouteContract, SHORT_WALK);

    await expect(result).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('getRoute for a loop', () => {
  test('returns one of the requested length', async () => {
    const { distanceM } = await owner.call(getRouteContract, LOOP);

    expect(Math.abs(distanceM - 2500)).toBeLessThanOrEqual(250);
  });

  test('returns another for the next variant', async () => {
    const firstLoop = await owner.call(getRouteContract, LOOP);

    const nextLoop = await owner.call(getRouteContract, {
      ...LOOP,
      loop: { ...LOOP.loop, variant: 1 },
    });

    expect(nextLoop.polyline).not.toEqual(firstLoop.polyline);
  });

  test('follows its via points', async () => {
    const loop = await owner.call(getRouteContract, LOOP);
    const viaPoints = listViaPoints(loop, 0, POCITOS);

    const route = await owner.call(getRouteContract, {
      origin: POCITOS,
      destination: POCITOS,
      viaPoints,
    });

    expect(route.distanceM / loop.distanceM).toBeCloseTo(1, 1);
  });

  test.each([
    ['no length', { loop: { lengthM: 0 } }],
    ['a length of 50 km', { loop: { lengthM: 50_000 } }],
    ['a negative variant', { loop: { lengthM: 2500, variant: -1 } }],
    ['a destination too', { ...LOOP, destination: POCITOS }],
    ['neither a loop nor a destination', {}],
    ['151 via points', { ...SHORT_WALK, viaPoints: Array(151).fill(POCITOS) }],
  ])('rejects a request with %s', async (_description, overrides) => {
    const input = { origin: POCITOS, ...overrides };

    const result = callFunctionByName(owner.firebase, getRouteContract.name, input, {
      group: getRouteContract.group,
    });

    await expect(result).rejects.toMatchObject({ code: 'invalid-input' });
  });
});

describe('getNearbyParks', () => {
  test('lists a large park before the small squares that are nearer', async () => {
    const [firstPark] = await searchParks('');

    expect(firstPark.name).toBe('Parque José Enrique Rodo');
  });

  test('finds a park by its other name', async () => {
    expect(await searchParks('Plaza Matriz')).toMatchObject([{ otherNames: ['Plaza Matriz'] }]);
  });

  test('finds a park by a name typed without accents', async () => {
    expect(await searchParks(' parque JOSE rodo')).toMatchObject([
      { name: 'Parque José Enrique Rodo' },
    ]);
  });

  test('distinguishes a search with no match from a missing region', async () => {
    const result = await owner.call(getNearbyParksContract, { center: POCITOS, searchText: 'zzz' });

    expect(result).toEqual({ isInRegion: true, parks: [] });
  });

  test('reports a centre outside every region', async () => {
    const result = await owner.call(getNearbyParksContract, { center: MADRID });

    expect(result).toEqual({ isInRegion: false, parks: [] });
  });
});
