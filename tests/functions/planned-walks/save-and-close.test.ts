import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import {
  cancelPlannedWalkContract,
  createPlannedWalkContract,
  plannedWalkCollection,
  updatePlannedWalkContract,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { closeEndedWalks } from '@crosspaws/functions/planned-walks/close-walk';
import { getAdminDb, readDocument } from '../../support/admin';
import { dumpCollections } from '../../support/collection-dump';
import { listNotifications, listNotifiedUids } from '../../support/fixtures/notifications';
import {
  buildWalkInput,
  createPlannedWalk,
  inviteFriend,
  joinPlannedWalk,
} from '../../support/fixtures/planned-walks';
import { createDog, createFriendship, createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

let host: TestOwner;
let nearbyFriend: TestOwner;
let nearbyNonFriend: TestOwner;

beforeAll(async () => {
  host = await createOwner();
  nearbyFriend = await createOwner({ home: host.home });
  nearbyNonFriend = await createOwner({ home: host.home });
  const distantFriend = await createOwner();
  await createFriendship(host, nearbyFriend);
  await createFriendship(host, distantFriend);
});

describe('a new walk', () => {
  test('notifies every nearby owner when public', async () => {
    const walk = await createPlannedWalk(host, { visibility: 'public' });

    const notifiedUids = await listNotifiedUids(walk.id, 'walk-nearby');
    expect(notifiedUids.sort()).toEqual([nearbyFriend.uid, nearbyNonFriend.uid].sort());
  });

  test('notifies only nearby friends when friends-only', async () => {
    const walk = await createPlannedWalk(host, { visibility: 'friends' });

    expect(await listNotifiedUids(walk.id, 'walk-nearby')).toEqual([nearbyFriend.uid]);
  });

  test('leaves the inboxes of nearby owners at its start', async () => {
    const walk = await createPlannedWalk(host);
    const [{ id }] = await listNotifications(walk.id);

    const record = await getAdminDb().doc(`notifications/${id}`).get();

    expect(record.get('deleteAt').toMillis()).toBe(walk.startAt);
  });

  test('notifies nobody when private', async () => {
    const walk = await createPlannedWalk(host, { visibility: 'private' });

    expect(await listNotifiedUids(walk.id, 'walk-nearby')).toEqual([]);
  });

  test("rejects another owner's dog", async () => {
    const dog = await createDog(nearbyFriend);

    await expect(createPlannedWalk(host, { dogIds: [dog.id] })).rejects.toMatchObject({
      code: 'dog-not-found',
    });
  });

  test('accepts a retry after the walk has ended', async () => {
    const walk = await createPlannedWalk(host, { startAt: Date.now() - DAY_MS });

    await expect(host.call(createPlannedWalkContract, walk)).resolves.toBeUndefined();
  });
});

describe('an edit', () => {
  test('notifies a participant once when it is retried', async () => {
    const walk = await createPlannedWalk(host);
    await joinPlannedWalk(nearbyFriend, walk.id);
    const edit = { id: walk.id, changes: { startAt: walk.startAt + HOUR_MS } };

    await host.call(updatePlannedWalkContract, edit);
    await host.call(updatePlannedWalkContract, edit);

    expect(await listNotifiedUids(walk.id, 'walk-edited')).toEqual([nearbyFriend.uid]);
  });

  test('notifies an owner once, however often the walk moves into their area', async () => {
    const [traveller, resident] = await Promise.all([createOwner(), createOwner()]);
    const walk = await createPlannedWalk(traveller);
    const residentPlace = buildWalkInput(resident).place;

    for (const place of [residentPlace, walk.place, residentPlace]) {
      await traveller.call(updatePlannedWalkContract, { id: walk.id, changes: { place } });
    }

    expect(await listNotifiedUids(walk.id, 'walk-nearby')).toEqual([resident.uid]);
  });

  test('extends a walk in progress', async () => {
    const walk = await createPlannedWalk(host, { startAt: Date.now() - MINUTE_MS });

    await host.call(updatePlannedWalkContract, { id: walk.id, changes: { durationMin: 120 } });

    expect(await readDocument(plannedWalkCollection, walk.id)).toMatchObject({
      endAt: walk.startAt + 2 * HOUR_MS,
    });
  });

  test('is rejected once the walk has ended', async () => {
    const walk = await createPlannedWalk(host, { startAt: Date.now() - DAY_MS });

    const edit = host.call(updatePlannedWalkContract, {
      id: walk.id,
      changes: { startAt: Date.now() + DAY_MS },
    });

    await expect(edit).rejects.toMatchObject({ code: 'walk-closed' });
  });
});

describe('an edit from public to friends-only', () => {
  let walkId: string;

  beforeAll(async () => {
    const walk = await createPlannedWalk(host);
    walkId = walk.id;
    await joinPlannedWalk(nearbyNonFriend, walkId);
    await host.call(updatePlannedWalkContract, { id: walk.id, changes: { visibility: 'friends' } });
  });

  test('removes a participant who is not a friend', async () => {
    expect(await readDocument(plannedWalkCollection, walkId)).toMatchObject({
      participantIds: [host.uid],
    });
  });

  test('tells the removed participant so', async () => {
    expect(await listNotifiedUids(host.uid, 'walk-removed')).toEqual([nearbyNonFriend.uid]);
  });

  test('announces no cancellation', async () => {
    expect(await listNotifiedUids(walkId, 'walk-cancelled')).toEqual([]);
  });
});

describe('cancelPlannedWalk', () => {
  test('notifies a participant once when it is retried', async () => {
    const { id: walkId } = await createPlannedWalk(host);
    await joinPlannedWalk(nearbyFriend, walkId);

    await host.call(cancelPlannedWalkContract, { walkId });
    await host.call(cancelPlannedWalkContract, { walkId });

    expect(await listNotifiedUids(walkId, 'walk-cancelled')).toEqual([nearbyFriend.uid]);
  });

  test('closes the walk to joins', async () => {
    const { id: walkId } = await createPlannedWalk(host);

    await host.call(cancelPlannedWalkContract, { walkId });

    await expect(joinPlannedWalk(nearbyFriend, walkId)).rejects.toMatchObject({
      code: 'walk-closed',
    });
  });

  test('rejects a caller who is not the host', async () => {
    const { id: walkId } = await createPlannedWalk(host);

    await expect(nearbyFriend.call(cancelPlannedWalkContract, { walkId })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('closeEndedWalks', () => {
  test('deletes the summary of an ended walk with its invitations', async () => {
    const walk = await createPlannedWalk(host, { startAt: Date.now() - 30 * MINUTE_MS });
    await inviteFriend(host, nearbyFriend, walk.id);
    await host.call(updatePlannedWalkContract, { id: walk.id, changes: { durationMin: 10 } });

    await closeEndedWalks(createTestContext());

    expect(await dumpCollections(['walkSummaries', 'walkInvitations'])).not.toContain(walk.id);
  });

  test.each([
    [61, 'done'],
    [30, 'planned'],
  ])(
    'gives a 60-minute walk that started %i minutes ago the status %s',
    async (elapsedMin, status) => {
      const walk = await createPlannedWalk(host, { startAt: Date.now() - elapsedMin * MINUTE_MS });

      await closeEndedWalks(createTestContext());

      expect(await readDocument(plannedWalkCollection, walk.id)).toMatchObject({ status });
    },
  );
});
