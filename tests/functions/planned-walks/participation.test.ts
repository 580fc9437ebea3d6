import { DAY_MS } from '@crosspaws/domain/core/time';
import {
  declineWalkInvitationContract,
  MAX_WALK_PARTICIPANT_COUNT,
  plannedWalkCollection,
  setWalkInvitationContract,
  setWalkParticipationContract,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { MAX_DAILY_REPEAT_COUNT } from '@crosspaws/functions/notifications/repeatable-notification';
import { getAdminDb } from '../../support/admin';
import { listNotifiedUids } from '../../support/fixtures/notifications';
import {
  createPlannedWalk,
  inviteFriend,
  joinPlannedWalk,
} from '../../support/fixtures/planned-walks';
import { createId } from '../../support/ids';
import { createBlock, createFriendship, createOwner, type TestOwner } from '../../support/owners';
import { listWalkRoles } from './walk-access';

let host: TestOwner;
let friend: TestOwner;
let unrelatedOwner: TestOwner;

beforeAll(async () => {
  [host, friend, unrelatedOwner] = await Promise.all([createOwner(), createOwner(), createOwner()]);
  await createFriendship(host, friend);
});

describe('a join', () => {
  test('admits an unrelated owner to a public walk', async () => {
    const { id: walkId } = await createPlannedWalk(host);

    await unrelatedOwner.call(setWalkParticipationContract, { walkId, isGoing: true });

    expect(await listWalkRoles(unrelatedOwner, walkId)).toEqual([
      'viewer',
      'participant',
      'chatMember',
    ]);
  });

  test('notifies the host once when it is retried', async () => {
    const walk = await createPlannedWalk(host);

    await joinPlannedWalk(friend, walk.id);
    await joinPlannedWalk(friend, walk.id);

    expect(await listNotifiedUids(walk.id, 'walk-joined')).toEqual([host.uid]);
  });

  test('hides a friends-only walk from an unrelated owner', async () => {
    const walk = await createPlannedWalk(host, { visibility: 'friends' });

    await expect(joinPlannedWalk(unrelatedOwner, walk.id)).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('hides a private walk from an uninvited friend', async () => {
    const walk = await createPlannedWalk(host, { visibility: 'private' });

    await expect(joinPlannedWalk(friend, walk.id)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('rejects a blocked owner', async () => {
    const walk = await createPlannedWalk(host);
    const blockedOwner = await createOwner();
    await createBlock(host, blockedOwner);

    await expect(joinPlannedWalk(blockedOwner, walk.id)).rejects.toMatchObject({ code: 'blocked' });
  });

  test('rejects a walk that has ended', async () => {
    const walk = await createPlannedWalk(host, { startAt: Date.now() - DAY_MS });

    await expect(joinPlannedWalk(friend, walk.id)).rejects.toMatchObject({ code: 'walk-closed' });
  });

  test('rejects a full walk', async () => {
    const walk = await createPlannedWalk(host);
    const participantIds = Array.from({ length: MAX_WALK_PARTICIPANT_COUNT }, createId);
    await getDocumentRef(getAdminDb(), plannedWalkCollection, walk.id).update({ participantIds });

    await expect(joinPlannedWalk(friend, walk.id)).rejects.toMatchObject({ code: 'walk-full' });
  });
});

describe('leaving', () => {
  test('keeps a friend only as a viewer of a friends-only walk', async () => {
    const { id: walkId } = await createPlannedWalk(host, { visibility: 'friends' });
    await joinPlannedWalk(friend, walkId);

    await friend.call(setWalkParticipationContract, { walkId, isGoing: false });

    expect(await listWalkRoles(friend, walkId)).toEqual(['viewer']);
  });

  test('is rejected for the host', async () => {
    const { id: walkId } = await createPlannedWalk(host);

    await expect(
      host.call(setWalkParticipationContract, { walkId, isGoing: false }),
    ).rejects.toMatchObject({ code: 'host-cannot-leave' });
  });
});

describe('an invitation to a private walk', () => {
  /** Keeps every invitation in one daily window. */
  const invitedAt = Date.now();
  let walkId: string;

  beforeEach(async () => {
    walkId = (await createPlannedWalk(host, { visibility: 'private' })).id;
    await inviteFriend(host, friend, walkId, invitedAt);
  });

  test('lets the friend read the walk without its chat', async () => {
    expect(await listWalkRoles(friend, walkId)).toEqual(['viewer', 'invitee']);
  });

  test('notifies the friend', async () => {
    expect(await listNotifiedUids(walkId, 'walk-invited')).toEqual([friend.uid]);
  });

  test.each([
    [MAX_DAILY_REPEAT_COUNT - 1, 1],
    [MAX_DAILY_REPEAT_COUNT, 0],
  ])(
    'renewed %i times after a decline, leaves %i notifications',
    async (renewalCount, expectedCount) => {
      for (let index = 0; index < renewalCount; index += 1) {
        await friend.call(declineWalkInvitationContract, { walkId });
        await inviteFriend(host, friend, walkId, invitedAt);
      }

      expect(await listNotifiedUids(walkId, 'walk-invited')).toHaveLength(expectedCount);
    },
  );

  test('lets the friend join', async () => {
    await joinPlannedWalk(friend, walkId);

    expect(await listWalkRoles(friend, walkId)).toEqual(['viewer', 'participant', 'chatMember']);
  });

  test('grants nothing once declined', async () => {
    await friend.call(declineWalkInvitationContract, { walkId });

    expect(await listWalkRoles(friend, walkId)).toEqual([]);
  });

  test('grants nothing once withdrawn', async () => {
    await host.call(setWalkInvitationContract, { walkId, friendId: friend.uid, isInvited: false });

    expect(await listWalkRoles(friend, walkId)).toEqual([]);
  });

  test('cannot be declined once accepted', async () => {
    await joinPlannedWalk(friend, walkId);

    const decline = friend.call(declineWalkInvitationContract, { walkId });

    await expect(decline).rejects.toMatchObject({ code: 'already-accepted' });
  });

  test('cannot be withdrawn once accepted', async () => {
    await joinPlannedWalk(friend, walkId);

    const withdrawal = host.call(setWalkInvitationContract, {
      walkId,
      friendId: friend.uid,
      isInvited: false,
    });

    await expect(withdrawal).rejects.toMatchObject({ code: 'already-accepted' });
  });

  test('cannot go to an unrelated owner', async () => {
    await expect(inviteFriend(host, unrelatedOwner, walkId)).rejects.toMatchObject({
      code: 'not-friends',
    });
  });

  test('cannot come from an invitee', async () => {
    await expect(inviteFriend(friend, unrelatedOwner, walkId)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
