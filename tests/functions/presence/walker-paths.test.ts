import { HOME_AREA_STEP_DEG } from '@crosspaws/domain/account/home-area';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { getDistanceM, movePoint, roundPoint } from '@crosspaws/domain/geo/point';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { MAX_OFFSET_M } from '@crosspaws/domain/presence/sharing';
import { listCrossedDogs, listDogsByDistance } from '@crosspaws/domain/walking/crossed-dogs';
import { evaluateDetour, listAvoidedPoints } from '@crosspaws/domain/walking/detour';
import { countDogsInPark } from '@crosspaws/domain/walking/park-dogs';
import { getPointAtOffset, listPolylineMatches } from '@crosspaws/domain/walking/polyline';
import { PROXIMITY_RADIUS_M } from '@crosspaws/domain/walking/proximity';
import { WALKING_SPEED_M_PER_S, type AvoidedPoint } from '@crosspaws/domain/walking/route';
import { sampleOffset } from '@crosspaws/functions/presence/offset';
import { range } from 'es-toolkit';
import { DEMO_POSITION } from '../../../dev/seed/logins';
import { getWalkerFix, listWalkerPaths } from '../../../dev/walkers/walker-paths';
import { createSeededRandom } from '../../support/random';
import { createTestContext } from '../../support/server-context';
import { buildActiveDog, buildDetourRequest } from '../../support/walking/builders';

const { regions } = createTestContext();
const paths = listWalkerPaths(regions);
const [park] = regions.listNearbyParks(DEMO_POSITION, 'Parque José Enrique Rodo');

function findParkRoute(avoidedPoints: AvoidedPoint[] = []) {
  return regions.findRoute({
    origin: DEMO_POSITION,
    destination: park,
    parkId: park.id,
    avoidedPoints,
  });
}

/** The dogs at a random time, each owner with a random offset. */
function sampleActiveDogs(seed: number): ActiveDog[] {
  const random = createSeededRandom(seed);
  const timestamp = DAY_MS * random();
  return paths.flatMap(({ owner, polyline }) => {
    const { distanceM, bearingDeg } = sampleOffset(360 * random(), random);
    const sharedPoint = movePoint(getWalkerFix(polyline, timestamp), distanceM, bearingDeg);
    return owner.dogs.map(({ name, temperament }) =>
      buildActiveDog(name, sharedPoint, temperament),
    );
  });
}

const samples = range(200).map(sampleActiveDogs);
const route = findParkRoute();

test('keeps every walker out of their privacy zone', () => {
  const hiddenPaths = paths.filter(({ owner: { home }, polyline }) => {
    const zoneMatches = listPolylineMatches(polyline, home, { radiusM: 400 + MAX_OFFSET_M });
    const homeAreaMatches = listPolylineMatches(polyline, roundPoint(home, HOME_AREA_STEP_DEG), {
      radiusM: 200 + MAX_OFFSET_M,
    });
    return zoneMatches.length + homeAreaMatches.length > 0;
  });

  expect(hiddenPaths.map(({ owner }) => owner.uid)).toEqual([]);
});

test('always has 8 or more dogs within 1 km of DEMO_POSITION', () => {
  for (const dogs of samples)
    expect(listDogsByDistance(DEMO_POSITION, dogs).length).toBeGreaterThanOrEqual(8);
});

test('always has dogs in 3 or more parks', () => {
  const parks = regions.listNearbyParks(DEMO_POSITION, '');

  for (const dogs of samples) {
    expect(
      parks.filter((nearbyPark) => countDogsInPark(nearbyPark, dogs) > 0).length,
    ).toBeGreaterThanOrEqual(3);
  }
});

describe('the walk to Parque Rodó', () => {
  test('always crosses 3 or more dogs', () => {
    for (const dogs of samples)
      expect(listCrossedDogs(route, dogs).length).toBeGreaterThanOrEqual(3);
  });

  test('always comes close to a dog within two minutes', () => {
    const position = getPointAtOffset(route.polyline, 120 * WALKING_SPEED_M_PER_S);

    for (const dogs of samples) {
      expect(Math.min(...dogs.map((dog) => getDistanceM(position, dog)))).toBeLessThan(
        PROXIMITY_RADIUS_M,
      );
    }
  });

  test('always has a detour around a reactive dog', () => {
    const request = buildDetourRequest(route);

    for (const dogs of samples) {
      const detour = evaluateDetour(request, dogs, findParkRoute(listAvoidedPoints(request, dogs)));

      expect(detour?.avoidedDogs[0].name).toBe('Rocco');
    }
  });
});
