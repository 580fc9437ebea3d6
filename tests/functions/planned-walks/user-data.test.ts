import { conversationCollection, getWalkConversationId } from '@crosspaws/domain/chat/conversation';
import { plannedWalksUserData } from '@crosspaws/functions/planned-walks/user-data';
import { readDocument } from '../../support/admin';
import { dumpCollections } from '../../support/collection-dump';
import { listNotifiedUids } from '../../support/fixtures/notifications';
import { createPlannedWalksData } from '../../support/fixtures/planned-walks';
import { createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

let owner: TestOwner;
let otherOwner: TestOwner;

beforeEach(async () => {
  [owner, otherOwner] = await Promise.all([createOwner(), createOwner()]);
});

test('exports the walks in which the user takes part', async () => {
  const { hostedWalk, joinedWalk } = await createPlannedWalksData(owner, otherOwner);

  const data = await plannedWalksUserData.exportData(createTestContext(), owner.uid);

  expect(data).toMatchObject({
    plannedWalks: [{ id: hostedWalk.id }],
    joinedWalks: [{ id: joinedWalk.id }],
  });
});

describe('deleteData', () => {
  let hostedWalkId: string;

  beforeEach(async () => {
    hostedWalkId = (await createPlannedWalksData(owner, otherOwner)).hostedWalk.id;
    await plannedWalksUserData.deleteData(createTestContext(), owner.uid);
  });

  test('leaves the uid in no walk', async () => {
    expect(
      await dumpCollections(['plannedWalks', 'walkSummaries', 'walkInvitations']),
    ).not.toContain(owner.uid);
  });

  test('deletes the chat of a hosted walk', async () => {
    expect(
      await readDocument(conversationCollection, getWalkConversationId(hostedWalkId)),
    ).toBeUndefined();
  });

  test('notifies the participants of a hosted walk', async () => {
    expect(await listNotifiedUids(hostedWalkId, 'walk-cancelled')).toEqual([otherOwner.uid]);
  });
});
