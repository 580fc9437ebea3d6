import { queryFriendships } from '@crosspaws/functions/friends/friend-queries';
import { friendsUserData } from '@crosspaws/functions/friends/user-data';
import { getAdminDb } from '../../support/admin';
import { createFriendsData } from '../../support/fixtures/friends';
import { createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

let owner: TestOwner;

beforeEach(async () => {
  owner = await createOwner();
  await createFriendsData(owner, await createOwner());
});

test('exports friendships of every status', async () => {
  const { friendships } = await friendsUserData.exportData(createTestContext(), owner.uid);

  expect(friendships).toHaveLength(3);
});

test('deletes friendships of every status', async () => {
  await friendsUserData.deleteData(createTestContext(), owner.uid);

  expect((await queryFriendships(getAdminDb(), owner.uid).get()).size).toBe(0);
});
