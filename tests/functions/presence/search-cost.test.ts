import { movePoint } from '@crosspaws/domain/geo/point';
import { isInArea } from '@crosspaws/domain/geo/tiles';
import type { Presence } from '@crosspaws/domain/presence/presence';
import { buildScope, type PresenceScope } from '@crosspaws/domain/presence/scope';
import { countDogsInPark, getParkArea } from '@crosspaws/domain/walking/park-dogs';
import type { Park } from '@crosspaws/domain/walking/route';
import { findPresence } from '@crosspaws/functions/presence/find-presence';
import { range } from 'es-toolkit';
import { DEMO_POSITION } from '../../../dev/seed/logins';
import { recordOperations } from '../../support/firestore-operations';
import { isolateDatabase } from '../../support/isolated-database';
import { buildDogPresence, writePresences } from '../../support/presence';
import { createSeededRandom, getRandomPoint } from '../../support/random';
import { createCallerContext, createTestContext } from '../../support/server-context';

const OWNER_COUNT = 300;
const POPULATED_AREA = { center: DEMO_POSITION, radiusM: 2500 };

isolateDatabase();

let parks: Park[];
let presences: Presence[];

/** Counts a repeated search, because the first one also records its areas. */
async function measureSearch(scope: PresenceScope, countedParks: Park[] = []) {
  const context = createCallerContext('viewer');
  const request = { scope, parkIds: countedParks.map(({ id }) => id) };
  await findPresence(context, request);
  const recording = recordOperations();
  const reply = await findPresence(context, request).finally(recording.stopRecording);
  return { ...reply, readCount: await recording.countReads() };
}

beforeAll(async () => {
  const random = createSeededRandom(1);
  parks = createTestContext().regions.listNearbyParks(DEMO_POSITION, '');
  const points = range(OWNER_COUNT).map(() => getRandomPoint(POPULATED_AREA, random));
  presences = [...points, ...parks].map((point) => buildDogPresence(point));
  await writePresences(presences);
});

describe('a search of the park list', () => {
  let result: Awaited<ReturnType<typeof measureSearch>>;

  beforeAll(async () => {
    result = await measureSearch(buildScope(DEMO_POSITION), parks);
  });

  test('counts the dogs of every park', () => {
    const expectedCounts = parks.map((park) => [park.id, countDogsInPark(park, presences)]);

    expect(result.dogCountByParkId).toEqual(Object.fromEntries(expectedCounts));
  });

  test("costs at most 1.4 reads per owner in the parks' areas", () => {
    const areas = parks.map(getParkArea);
    const matches = presences.filter((presence) => areas.some((area) => isInArea(presence, area)));

    expect(result.readCount / matches.length).toBeLessThanOrEqual(1.4);
  });
});

test('a search of an empty circle costs the sharing record, the revocation and one query', async () => {
  const scope = buildScope(movePoint(DEMO_POSITION, 20_000, 180), { radiusM: 250 });

  expect((await measureSearch(scope)).readCount).toBe(3);
});
