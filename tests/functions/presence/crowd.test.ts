import { getDistanceM, movePoint, type Point } from '@crosspaws/domain/geo/point';
import { buildScope, type PresenceScope } from '@crosspaws/domain/presence/scope';
import { hasWarningTemperament } from '@crosspaws/domain/walking/avoidance';
import { findPresence } from '@crosspaws/functions/presence/find-presence';
import { range } from 'es-toolkit';
import { DEMO_POSITION } from '../../../dev/seed/logins';
import { isolateDatabase } from '../../support/isolated-database';
import { buildDogPresence, writePresences } from '../../support/presence';
import { createCallerContext, createTestContext } from '../../support/server-context';
import { PARK_NAME } from '../../support/walking/park-walker';

const PARK_DOG_COUNT = 203;
const REACTIVE_DOG_COUNT = 31;
const OTHER_DOG_COUNT = 766;

isolateDatabase();

let park: Point & { id: string };
let center: Point;

async function searchCrowd(options?: Partial<PresenceScope>) {
  const scope = buildScope(center, { radiusM: 5000, ...options });
  return findPresence(createCallerContext('viewer'), { scope, parkIds: [park.id] });
}

beforeAll(async () => {
  [park] = createTestContext().regions.listNearbyParks(DEMO_POSITION, PARK_NAME);
  center = movePoint(park, 2000, 0);
  await writePresences([
    ...range(PARK_DOG_COUNT).map(() => buildDogPresence(park)),
    buildDogPresence(park, {}, { isPublic: false }),
    ...range(REACTIVE_DOG_COUNT).map(() =>
      buildDogPresence(movePoint(center, 4000, 0), { temperament: ['reactive'] }),
    ),
    ...range(OTHER_DOG_COUNT).map((index) => buildDogPresence(movePoint(center, 300 + index, 90))),
  ]);
});

describe('with 1,000 owners nearby', () => {
  test('returns every reactive dog', async () => {
    const { presences } = (await searchCrowd()).nearby;

    const reactiveDogs = presences.flatMap(({ dogs }) => dogs).filter(hasWarningTemperament);

    expect(reactiveDogs).toHaveLength(REACTIVE_DOG_COUNT);
  });

  test('counts every visible dog in a park', async () => {
    expect((await searchCrowd()).dogCountByParkId).toEqual({ [park.id]: PARK_DOG_COUNT });
  });

  test('fills the limit with the nearest owners', async () => {
    const { presences } = (await searchCrowd()).nearby;

    const distancesM = presences.map((presence) => Math.round(getDistanceM(center, presence)));

    expect(distancesM.slice(0, -REACTIVE_DOG_COUNT)).toEqual(range(300, 500 - REACTIVE_DOG_COUNT));
  });

  test('says that the list is cut', async () => {
    expect((await searchCrowd()).nearby.isTruncated).toBe(true);
  });

  test('returns every dog on the route', async () => {
    const { presences } = (await searchCrowd({ routes: [[center, park]] })).nearby;

    expect(presences).toHaveLength(PARK_DOG_COUNT + REACTIVE_DOG_COUNT);
  });

  test('returns every dog that could cause an alert', async () => {
    const { presences } = (await searchCrowd({ center: park, radiusM: 500 })).nearby;

    expect(presences).toHaveLength(PARK_DOG_COUNT);
  });
});
