import { getPairId } from '@crosspaws/domain/core/fields';
import {
  buildFriendRequest,
  friendshipCollection,
  MAX_FRIEND_COUNT,
  setFriendshipContract,
} from '@crosspaws/domain/friends/friendship';
import { getFriendshipRef } from '@crosspaws/functions/friends/friend-queries';
import { setFriendship } from '@crosspaws/functions/friends/set-friendship';
import { getAdminDb, readDocument } from '../../support/admin';
import { changeFriendship } from '../../support/fixtures/friends';
import { createId } from '../../support/ids';
import { createFriendship, createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext } from '../../support/server-context';
import { waitUntil } from '../../support/wait-until';
import { createSharer } from '../presence/sharer';

let ana: Awaited<ReturnType<typeof createSharer>>;
let bruno: TestOwner;

function readFriendship() {
  return readDocument(friendshipCollection, getPairId(ana.uid, bruno.uid));
}

/** Waits until every job that `actor` queued has been processed. */
async function listCausedNotifications(actor: TestOwner) {
  const queryByActor = (path: string) =>
    getAdminDb().collection(path).where('actorId', '==', actor.uid).get();
  await waitUntil(async () => (await queryByActor('notificationJobs')).empty);
  return (await queryByActor('notifications')).docs.map((document) => document.data());
}

async function fillFriendList({ uid }: TestOwner): Promise<void> {
  const batch = getAdminDb().batch();
  for (let friendCount = 0; friendCount < MAX_FRIEND_COUNT; friendCount += 1) {
    const request = buildFriendRequest(uid, createId(), 0);
    const friendshipRef = getFriendshipRef(getAdminDb(), uid, request.addresseeId);
    batch.set(friendshipRef, { ...request, status: 'accepted' });
  }
  await batch.commit();
}

beforeEach(async () => {
  [ana, bruno] = await Promise.all([createSharer(), createOwner()]);
});

describe('request', () => {
  test('stores a pending friendship', async () => {
    await ana.call(setFriendshipContract, { ownerId: bruno.uid, action: 'request' });

    expect(await readFriendship()).toMatchObject({
      requesterId: ana.uid,
      addresseeId: bruno.uid,
      status: 'pending',
    });
  });

  test('stays pending when it is retried', async () => {
    await changeFriendship(ana, 'request', bruno);

    await changeFriendship(ana, 'request', bruno);

    expect(await readFriendship()).toMatchObject({ status: 'pending' });
  });

  test('makes one friendship from two crossing requests', async () => {
    await Promise.all([
      changeFriendship(ana, 'request', bruno),
      changeFriendship(bruno, 'request', ana),
    ]);

    expect(await readFriendship()).toMatchObject({ status: 'accepted' });
  });

  test('notifies the addressee once when it is sent again after a cancellation', async () => {
    const context = createCallerContext(ana.uid);
    await setFriendship(context, { ownerId: bruno.uid, action: 'request' });
    await setFriendship(context, { ownerId: bruno.uid, action: 'cancel' });

    await setFriendship(context, { ownerId: bruno.uid, action: 'request' });

    expect(await listCausedNotifications(ana)).toMatchObject([
      { type: 'friend-request', recipientId: bruno.uid },
    ]);
  });

  test("rejects the caller's own uid", async () => {
    await expect(changeFriendship(ana, 'request', ana)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test('rejects a uid without a profile', async () => {
    await expect(changeFriendship(ana, 'request', { uid: createId() })).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});

describe('a pending request', () => {
  beforeEach(() => changeFriendship(ana, 'request', bruno));

  test('becomes a friendship when the addressee accepts', async () => {
    await changeFriendship(bruno, 'accept', ana);

    expect(await readFriendship()).toMatchObject({ status: 'accepted' });
  });

  test('notifies the requester once when the accept is retried', async () => {
    await changeFriendship(bruno, 'accept', ana);

    await changeFriendship(bruno, 'accept', ana);

    expect(await listCausedNotifications(bruno)).toMatchObject([
      { type: 'friend-accepted', recipientId: ana.uid },
    ]);
  });

  test('cannot be accepted by its requester', async () => {
    await expect(changeFriendship(ana, 'accept', bruno)).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test("cannot be accepted once the requester's list is full", async () => {
    await fillFriendList(ana);

    await expect(changeFriendship(bruno, 'accept', ana)).rejects.toMatchObject({
      code: 'friend-limit',
    });
  });

  test('is deleted when the addressee declines', async () => {
    await changeFriendship(bruno, 'decline', ana);

    expect(await readFriendship()).toBeUndefined();
  });

  test('is deleted when the requester cancels', async () => {
    await changeFriendship(ana, 'cancel', bruno);

    expect(await readFriendship()).toBeUndefined();
  });

  test('outlasts a stale removal of an earlier friendship', async () => {
    await changeFriendship(bruno, 'remove', ana);

    expect(await readFriendship()).toMatchObject({ status: 'pending' });
  });
});

describe('a stale retry', () => {
  beforeEach(() => createFriendship(ana, bruno));

  test('of an accept creates no request after a removal', async () => {
    await changeFriendship(ana, 'remove', bruno);

    await expect(changeFriendship(bruno, 'accept', ana)).rejects.toMatchObject({
      code: 'not-found',
    });

    expect(await readFriendship()).toBeUndefined();
  });

  test.each(['decline', 'cancel'] as const)('of a %s keeps a later friendship', async (action) => {
    await expect(changeFriendship(bruno, action, ana)).rejects.toMatchObject({
      code: 'already-accepted',
    });

    expect(await readFriendship()).toMatchObject({ status: 'accepted' });
  });
});

describe('friends-only Presence', () => {
  test('excludes a pending requester', async () => {
    await ana.startSharing('friends');

    await changeFriendship(bruno, 'request', ana);

    expect(await ana.isVisibleTo(bruno)).toBe(false);
  });

  test('includes the new friend when the accept returns', async () => {
    await ana.startSharing('friends');
    await changeFriendship(ana, 'request', bruno);
    expect(await ana.isVisibleTo(bruno)).toBe(false);

    await changeFriendship(bruno, 'accept', ana);

    expect(await ana.isVisibleTo(bruno)).toBe(true);
  });

  test('excludes the former friend when the removal returns', async () => {
    await createFriendship(ana, bruno);
    await ana.startSharing('friends');

    await changeFriendship(ana, 'remove', bruno);

    expect(await ana.isVisibleTo(bruno)).toBe(false);
  });

  test('is repaired by the retry of a removal that stopped after its commit', async () => {
    await createFriendship(ana, bruno);
    await ana.startSharing('friends');
    await getFriendshipRef(getAdminDb(), ana.uid, bruno.uid).delete();

    await changeFriendship(bruno, 'remove', ana);

    expect(await ana.isVisibleTo(bruno)).toBe(false);
  });
});
