import {
  plannedWalkCollection,
  setWalkParticipationContract,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { readDocument } from '../../support/admin';
import { fetchDocumentAs } from '../../support/client-reads';
import { changeFriendship } from '../../support/fixtures/friends';
import { blockOwner } from '../../support/fixtures/moderation';
import { createPlannedWalk } from '../../support/fixtures/planned-walks';
import { createFriendship, createOwner, type TestOwner } from '../../support/owners';

let host: TestOwner;
let guest: TestOwner;

function readWalkAsGuest(walkId: string) {
  return fetchDocumentAs(guest, plannedWalkCollection.path, walkId);
}

beforeEach(async () => {
  [host, guest] = await Promise.all([createOwner(), createOwner()]);
});

describe('a friends-only walk', () => {
  test('is readable when the accept returns', async () => {
    const { id: walkId } = await createPlannedWalk(host, { visibility: 'friends' });
    await changeFriendship(host, 'request', guest);

    await changeFriendship(guest, 'accept', host);

    expect((await readWalkAsGuest(walkId)).exists()).toBe(true);
  });

  test('is readable after the retry of an accept that stopped after its commit', async () => {
    const { id: walkId } = await createPlannedWalk(host, { visibility: 'friends' });
    await createFriendship(host, guest);

    await changeFriendship(guest, 'accept', host);

    expect((await readWalkAsGuest(walkId)).exists()).toBe(true);
  });

  test('is unreadable when the removal returns', async () => {
    await createFriendship(host, guest);
    const { id: walkId } = await createPlannedWalk(host, { visibility: 'friends' });

    await changeFriendship(host, 'remove', guest);

    await expect(readWalkAsGuest(walkId)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

test.each([
  { blocker: 'host', applyBlock: () => blockOwner(host, guest) },
  { blocker: 'participant', applyBlock: () => blockOwner(guest, host) },
])(
  'removes the participant from a public walk on a block by the $blocker',
  async ({ applyBlock }) => {
    const { id: walkId } = await createPlannedWalk(host, { visibility: 'public' });
    await guest.call(setWalkParticipationContract, { walkId, isGoing: true });

    await applyBlock();

    expect(await readDocument(plannedWalkCollection, walkId)).toMatchObject({
      participantIds: [host.uid],
    });
  },
);
