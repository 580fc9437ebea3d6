import { DAY_MS } from '@crosspaws/domain/core/time';
import { setFriendship } from '@crosspaws/functions/friends/set-friendship';
import { refreshWalkViewers } from '@crosspaws/functions/planned-walks/walk-viewers';
import {
  createPlannedWalk,
  inviteFriend,
  joinPlannedWalk,
} from '../../support/fixtures/planned-walks';
import { createFriendship, createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext, createTestContext } from '../../support/server-context';
import { listWalkRoles } from './walk-access';

let host: TestOwner;
let guest: TestOwner;

beforeEach(async () => {
  [host, guest] = await Promise.all([createOwner(), createOwner()]);
});

function removeFriendship(): Promise<void> {
  return setFriendship(createCallerContext(guest.uid), { ownerId: host.uid, action: 'remove' });
}

test.each([
  ['friends', ['viewer']],
  ['private', []],
] as const)(
  'gives a new friend, on an existing %s walk, the roles %j',
  async (visibility, expectedRoles) => {
    const walk = await createPlannedWalk(host, { visibility });
    await createFriendship(host, guest);

    await refreshWalkViewers(createTestContext(), host.uid);

    expect(await listWalkRoles(guest, walk.id)).toEqual(expectedRoles);
  },
);

test.each([
  ['friends', []],
  ['private', []],
  ['public', ['viewer', 'participant', 'chatMember']],
] as const)(
  'leaves a removed friend who joined a %s walk the roles %j',
  async (visibility, expectedRoles) => {
    await createFriendship(host, guest);
    const walk = await createPlannedWalk(host, { visibility });
    await inviteFriend(host, guest, walk.id);
    await joinPlannedWalk(guest, walk.id);

    await removeFriendship();

    expect(await listWalkRoles(guest, walk.id)).toEqual(expectedRoles);
  },
);

test('hides a finished walk from a removed friend', async () => {
  await createFriendship(host, guest);
  const walk = await createPlannedWalk(host, {
    visibility: 'friends',
    startAt: Date.now() - DAY_MS,
  });

  await removeFriendship();

  expect(await listWalkRoles(guest, walk.id)).toEqual([]);
});
