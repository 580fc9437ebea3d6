import { DAY_MS } from '@crosspaws/domain/core/time';
import { buildFriendRequest, MAX_FRIEND_COUNT } from '@crosspaws/domain/friends/friendship';
import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { getDocumentRef, requireData } from '@crosspaws/functions/core/firestore';
import { getFriendshipRef } from '@crosspaws/functions/friends/friend-queries';
import { getAdminDb } from '../../support/admin';
import { recordOperations } from '../../support/firestore-operations';
import { changeFriendship } from '../../support/fixtures/friends';
import { createPlannedWalk } from '../../support/fixtures/planned-walks';
import { createId } from '../../support/ids';
import { isolateDatabase } from '../../support/isolated-database';
import { createOwner } from '../../support/owners';

isolateDatabase();

async function createHost(friendCount: number, pastWalkCount: number) {
  const db = getAdminDb();
  const host = await createOwner();
  const pastWalk = await createPlannedWalk(host, {
    visibility: 'friends',
    startAt: Date.now() - DAY_MS,
  });
  const storedWalk = requireData(
    await getDocumentRef(db, plannedWalkCollection, pastWalk.id).get(),
  );

  const batch = db.batch();
  for (const friendId of Array.from({ length: friendCount }, createId)) {
    const request = buildFriendRequest(host.uid, friendId, Date.now());
    batch.create(getFriendshipRef(db, host.uid, friendId), { ...request, status: 'accepted' });
  }
  for (const id of Array.from({ length: pastWalkCount - 1 }, createId)) {
    batch.create(getDocumentRef(db, plannedWalkCollection, id), { ...storedWalk, id });
  }
  await batch.commit();
  await createPlannedWalk(host, { visibility: 'friends' });
  return host;
}

async function measureAccept(friendCount: number, pastWalkCount: number) {
  const host = await createHost(friendCount, pastWalkCount);
  const requester = await createOwner();
  await changeFriendship(requester, 'request', host);

  const operations = recordOperations();
  await changeFriendship(host, 'accept', requester);
  const cost = {
    readCount: await operations.countReads(),
    writeCount: operations.listWrittenPaths().length,
  };
  operations.stopRecording();
  return cost;
}

test('accepting a friend costs the same with 498 friends and 200 past walks as with one of each', async () => {
  const baseCost = await measureAccept(1, 1);

  expect(baseCost.writeCount).toBeGreaterThan(0);
  expect(await measureAccept(MAX_FRIEND_COUNT - 2, 200)).toEqual(baseCost);
});
