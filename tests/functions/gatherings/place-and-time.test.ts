import { HOME_AREA_STEP_DEG } from '@crosspaws/domain/account/home-area';
import { DAY_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import { eventCollection, createEventContract } from '@crosspaws/domain/events/event';
import type { GatheringInput } from '@crosspaws/domain/gatherings/gathering';
import { roundPoint, toPoint } from '@crosspaws/domain/geo/point';
import {
  plannedWalkCollection,
  createPlannedWalkContract,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { readDocument } from '../../support/admin';
import { buildEventInput } from '../../support/fixtures/events';
import { buildGatheringInput } from '../../support/fixtures/gatherings';
import { buildWalkInput } from '../../support/fixtures/planned-walks';
import { createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

const POCITOS = { lat: -34.9103, lng: -56.1511 };
const { regions } = createTestContext();
const [park] = regions.listNearbyParks(POCITOS, 'Parque Villa Biarritz');

describe.each([
  {
    name: 'createPlannedWalk',
    saveGathering: (owner: TestOwner, input: GatheringInput) =>
      owner.call(
        createPlannedWalkContract,
        buildWalkInput(owner, { ...input, visibility: 'private' }),
      ),
    readGathering: (id: string) => readDocument(plannedWalkCollection, id),
  },
  {
    name: 'createEvent',
    saveGathering: (owner: TestOwner, input: GatheringInput) =>
      owner.call(createEventContract, buildEventInput(owner, input)),
    readGathering: (id: string) => readDocument(eventCollection, id),
  },
])('$name', ({ saveGathering, readGathering }) => {
  let host: TestOwner;

  beforeAll(async () => {
    host = await createOwner();
  });

  test('rejects a point inside the privacy zone of the host', async () => {
    const input = { ...buildGatheringInput(host), place: { ...host.home, parkId: null } };

    await expect(saveGathering(host, input)).rejects.toMatchObject({ code: 'inside-privacy-zone' });
  });

  test('rejects the home area of the host, where the pin starts without a position', async () => {
    const homeArea = roundPoint(host.home, HOME_AREA_STEP_DEG);
    const input = { ...buildGatheringInput(host), place: { ...homeArea, parkId: null } };

    await expect(saveGathering(host, input)).rejects.toMatchObject({ code: 'inside-privacy-zone' });
  });

  test('accepts a park inside the privacy zone of the host', async () => {
    const neighbour = await createOwner({ home: toPoint(park) });
    const input = {
      ...buildGatheringInput(neighbour),
      place: { ...toPoint(park), parkId: park.id },
    };

    await saveGathering(neighbour, input);

    expect(await readGathering(input.id)).toMatchObject({ placeName: 'Parque Villa Biarritz' });
  });

  test('takes the coordinates of a park from the map data', async () => {
    const input = { ...buildGatheringInput(host), place: { ...host.home, parkId: park.id } };

    await saveGathering(host, input);

    expect(await readGathering(input.id)).toMatchObject(toPoint(park));
  });

  test('names a point after the nearest street', async () => {
    const input = { ...buildGatheringInput(host), place: { ...POCITOS, parkId: null } };

    await saveGathering(host, input);

    expect((await readGathering(input.id))?.placeName).toBe(String(regions.getPlaceName(POCITOS)));
  });

  test.each([
    ['a start in the past', { startAt: Date.now() - MINUTE_MS }, 'start-in-past'],
    ['a start in 61 days', { startAt: Date.now() + 61 * DAY_MS }, 'start-too-late'],
    ['a duration of 9 minutes', { durationMin: 9 }, 'invalid-input'],
    ['a duration of 241 minutes', { durationMin: 241 }, 'invalid-input'],
    ['a note of 501 characters', { note: 'a'.repeat(501) }, 'invalid-input'],
    ['an unknown park', { place: { ...POCITOS, parkId: 'way-0' } }, 'not-found'],
    [
      'a place name from the client',
      { place: { ...POCITOS, parkId: null, name: 'Home' } },
      'invalid-input',
    ],
  ])('rejects %s', async (_description, overrides, code) => {
    const input = { ...buildGatheringInput(host), ...overrides };

    await expect(saveGathering(host, input)).rejects.toMatchObject({ code });
  });

  test('rejects an id that belongs to another host', async () => {
    const input = buildGatheringInput(host);
    await saveGathering(host, input);

    await expect(saveGathering(await createOwner(), input)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
