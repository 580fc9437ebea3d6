import { setBlockContract } from '@crosspaws/domain/moderation/block';
import { findPresenceContract } from '@crosspaws/domain/presence/find-presence';
import { presenceCollection } from '@crosspaws/domain/presence/presence';
import { buildScope } from '@crosspaws/domain/presence/scope';
import { setPresenceContract } from '@crosspaws/domain/presence/sharing';
import { sharingPeriodCollection } from '@crosspaws/functions/presence/sharing-record';
import { presenceUserData } from '@crosspaws/functions/presence/user-data';
import { readDocument } from '../../support/admin';
import { changeFriendship } from '../../support/fixtures/friends';
import { blockOwner } from '../../support/fixtures/moderation';
import { createFriendship, createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';
import { createSharer, type Sharer } from './sharer';

let sharer: Sharer;
let friend: TestOwner;
let sharingId: string;

function narrowAudience() {
  const choice = { dogIds: [sharer.dog.id], visibility: 'friends' as const };
  return sharer.call(setPresenceContract, { action: 'change', sharingId, ...choice });
}

beforeEach(async () => {
  [sharer, friend] = await Promise.all([createSharer(), createOwner()]);
  await createFriendship(sharer, friend);
  ({ sharingId } = await sharer.startSharing());
});

test.each([
  ['a block', async () => blockOwner(sharer, await createOwner())],
  ["a friend's block", () => blockOwner(friend, sharer)],
  ['an ended friendship', () => changeFriendship(friend, 'remove', sharer)],
  ['a narrower audience', narrowAudience],
])('moves Presence to a new id after %s', async (_cause, revokeAccess) => {
  const { id, lat, lng, trail } = await sharer.requirePresence();

  await revokeAccess();

  expect(await readDocument(presenceCollection, id)).toBeUndefined();
  expect(await sharer.readPresence()).toMatchObject({ lat, lng, trail });
});

test.each([
  ['block', (other: TestOwner) => blockOwner(other, sharer)],
  ['removal', (other: TestOwner) => changeFriendship(other, 'remove', sharer)],
])("keeps everyone's marker through an unrelated owner's %s", async (_action, act) => {
  const { id } = await sharer.requirePresence();

  await act(await createOwner());

  expect(await sharer.readPresence()).toMatchObject({ id });
});

test('hides a blocker who shares publicly again from a viewer who searched before', async () => {
  expect(await sharer.isVisibleTo(friend)).toBe(true);
  await blockOwner(sharer, friend);

  await sharer.startSharing('public');

  expect(await sharer.isVisibleTo(friend)).toBe(false);
});

test('shows public Presence again after an unblock', async () => {
  await blockOwner(friend, sharer);
  expect(await sharer.isVisibleTo(friend)).toBe(false);

  await friend.call(setBlockContract, { ownerId: sharer.uid, isBlocked: false });

  expect(await sharer.isVisibleTo(friend)).toBe(true);
});

test('keeps the friends-only audience with the account of a blocker who is not sharing', async () => {
  await blockOwner(friend, sharer);

  const { sharing } = await friend.call(findPresenceContract, { scope: buildScope(friend.home) });

  expect(sharing).toEqual({ period: null, defaultVisibility: 'friends' });
});

test("removes a deleted account's uid from a friend's record", async () => {
  await presenceUserData.deleteData(createTestContext(), friend.uid);

  const record = await readDocument(sharingPeriodCollection, sharer.uid);

  expect(record?.relations.friendIds).toEqual([]);
});
