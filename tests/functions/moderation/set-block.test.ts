import { getPairId, joinIds } from '@crosspaws/domain/core/fields';
import { friendshipCollection } from '@crosspaws/domain/friends/friendship';
import { blockCollection, setBlockContract } from '@crosspaws/domain/moderation/block';
import { getAdminDb, readDocument } from '../../support/admin';
import { changeFriendship } from '../../support/fixtures/friends';
import { blockOwner } from '../../support/fixtures/moderation';
import { createBlock, createFriendship, createOwner, type TestOwner } from '../../support/owners';
import { createSharer } from '../presence/sharer';

let ana: Awaited<ReturnType<typeof createSharer>>;
let bruno: TestOwner;

function readFriendship() {
  return readDocument(friendshipCollection, getPairId(ana.uid, bruno.uid));
}

function readBlock() {
  return readDocument(blockCollection, joinIds(ana.uid, bruno.uid));
}

beforeEach(async () => {
  [ana, bruno] = await Promise.all([createSharer(), createOwner()]);
});

describe('a block', () => {
  test('succeeds against an owner whose profile is invalid', async () => {
    await getAdminDb().doc(`profiles/${bruno.uid}`).update({ createdAt: -1 });

    await blockOwner(ana, bruno);

    expect(await readBlock()).toMatchObject({ blockedId: bruno.uid });
  });

  test('ends the friendship', async () => {
    await createFriendship(ana, bruno);

    await ana.call(setBlockContract, { ownerId: bruno.uid, isBlocked: true });

    expect(await readFriendship()).toBeUndefined();
  });

  test("hides the blocker's public Presence from a former friend", async () => {
    await createFriendship(ana, bruno);
    await ana.startSharing('public');

    await blockOwner(ana, bruno);

    expect(await ana.isVisibleTo(bruno)).toBe(false);
  });

  test("removes the blocker from the blocked owner's friends-only Presence", async () => {
    await createFriendship(ana, bruno);
    await ana.startSharing('friends');

    await blockOwner(bruno, ana);

    expect(await ana.isVisibleTo(bruno)).toBe(false);
  });

  test('restricts sharing on the retry of a call that stopped after its commit', async () => {
    await ana.startSharing('public');
    await createBlock(ana, bruno);

    await blockOwner(ana, bruno);

    expect(await ana.requirePresence()).toMatchObject({ isPublic: false });
  });

  test('rejects a friend request from the blocked owner', async () => {
    await blockOwner(ana, bruno);

    await expect(changeFriendship(bruno, 'request', ana)).rejects.toMatchObject({
      code: 'blocked',
    });
  });

  test('rejects a friend request from the blocker', async () => {
    await blockOwner(ana, bruno);

    await expect(changeFriendship(ana, 'request', bruno)).rejects.toMatchObject({
      code: 'blocked',
    });
  });

  test('leaves no friend request that raced it', async () => {
    await Promise.allSettled([blockOwner(ana, bruno), changeFriendship(bruno, 'request', ana)]);

    expect(await readFriendship()).toBeUndefined();
  });

  test("rejects the caller's own uid", async () => {
    await expect(blockOwner(ana, ana)).rejects.toMatchObject({ code: 'invalid-input' });
  });
});

describe('an unblock', () => {
  beforeEach(() => blockOwner(ana, bruno));

  test("deletes the caller's block", async () => {
    await ana.call(setBlockContract, { ownerId: bruno.uid, isBlocked: false });

    expect(await readBlock()).toBeUndefined();
  });

  test("keeps the other owner's block", async () => {
    await bruno.call(setBlockContract, { ownerId: ana.uid, isBlocked: false });

    expect(await readBlock()).toMatchObject({ blockerId: ana.uid, blockedId: bruno.uid });
  });
});
