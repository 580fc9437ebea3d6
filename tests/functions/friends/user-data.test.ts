import { getFriendshipRef, queryFriendships } from '@crosspaws/functions/friends/friend-queries';
import { friendsUserData } from '@crosspaws/functions/friends/user-data';
import { getAdminDb } from '../../support/admin';
import { createFriendsData } from '../../support/fixtures/friends';
import { createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';
import { createSharer } from '../presence/sharer';

let owner: TestOwner;
let friend: Awaited<ReturnType<typeof createSharer>>;

beforeEach(async () => {
  [owner, friend] = await Promise.all([createOwner(), createSharer()]);
  await createFriendsData(owner, friend);
});

test('exports friendships of every status', async () => {
  const { friendships } = await friendsUserData.exportData(createTestContext(), owner.uid);

  expect(friendships).toHaveLength(3);
});

test('deletes friendships of every status', async () => {
  await friendsUserData.deleteData(createTestContext(), owner.uid);

  expect((await queryFriendships(getAdminDb(), owner.uid).get()).size).toBe(0);
});

test("removes the uid from a friend's Presence when the deletion resumes", async () => {
  await friend.startSharing('friends');
  await getFriendshipRef(getAdminDb(), owner.uid, friend.uid).delete();

  await friendsUserData.deleteData(createTestContext(), owner.uid);

  expect((await friend.requirePresence()).viewerIds).not.toContain(owner.uid);
});
