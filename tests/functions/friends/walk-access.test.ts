import { DAY_MS } from '@crosspaws/domain/core/time';
import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { changeFriendship } from '../../support/fixtures/friends';
import { blockOwner } from '../../support/fixtures/moderation';
import { listNotifiedUids } from '../../support/fixtures/notifications';
import {
  createPlannedWalk,
  inviteFriend,
  joinPlannedWalk,
} from '../../support/fixtures/planned-walks';
import { createFriendship, createOwner, type TestOwner } from '../../support/owners';
import { listWalkRoles } from '../planned-walks/walk-access';

let host: TestOwner;
let guest: TestOwner;

async function createJoinedWalk(visibility: PlannedWalk['visibility']): Promise<string> {
  await createFriendship(host, guest);
  const { id } = await createPlannedWalk(host, { visibility });
  await inviteFriend(host, guest, id);
  await joinPlannedWalk(guest, id);
  return id;
}

beforeEach(async () => {
  [host, guest] = await Promise.all([createOwner(), createOwner()]);
});

test.each([
  [{ visibility: 'friends' }, ['viewer']],
  [{ visibility: 'private' }, []],
  [{ visibility: 'friends', startAt: Date.now() - DAY_MS }, []],
] as const)(
  'gives a new friend, on an existing walk with %j, the roles %j',
  async (fields, expectedRoles) => {
    const walk = await createPlannedWalk(host, fields);
    await changeFriendship(host, 'request', guest);

    await changeFriendship(guest, 'accept', host);

    expect(await listWalkRoles(guest, walk.id)).toEqual(expectedRoles);
  },
);

describe('removing a friend', () => {
  test.each([
    ['friends', []],
    ['private', []],
    ['public', ['viewer', 'participant', 'chatMember']],
  ] as const)('who joined a %s walk leaves the roles %j', async (visibility, expectedRoles) => {
    const walkId = await createJoinedWalk(visibility);

    await changeFriendship(guest, 'remove', host);

    expect(await listWalkRoles(guest, walkId)).toEqual(expectedRoles);
  });

  test('withdraws their invitations', async () => {
    await createFriendship(host, guest);
    const walk = await createPlannedWalk(host, { visibility: 'private' });
    await inviteFriend(host, guest, walk.id);

    await changeFriendship(host, 'remove', guest);

    expect(await listWalkRoles(guest, walk.id)).toEqual([]);
  });

  test('tells the guest about a joined walk, once when it is retried', async () => {
    await createJoinedWalk('friends');

    await changeFriendship(guest, 'remove', host);
    await changeFriendship(guest, 'remove', host);

    expect(await listNotifiedUids(host.uid, 'walk-removed')).toEqual([guest.uid]);
  });

  test('tells the host about a joined walk', async () => {
    const walkId = await createJoinedWalk('friends');

    await changeFriendship(host, 'remove', guest);

    expect(await listNotifiedUids(walkId, 'walk-guest-removed')).toEqual([host.uid]);
  });
});

test.each([
  { blocker: 'host', applyBlock: () => blockOwner(host, guest) },
  { blocker: 'participant', applyBlock: () => blockOwner(guest, host) },
])('a block by the $blocker leaves no role in a public walk', async ({ applyBlock }) => {
  const walkId = await createJoinedWalk('public');

  await applyBlock();

  expect(await listWalkRoles(guest, walkId)).toEqual([]);
});
