import { conversationCollection, getWalkConversationId } from '@crosspaws/domain/chat/conversation';
import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { getCollection, listData } from '@crosspaws/functions/core/firestore';
import { syncPlannedWalksDog } from '@crosspaws/functions/planned-walks/dog-references';
import { plannedWalksUserData } from '@crosspaws/functions/planned-walks/user-data';
import { getAdminDb, readDocument } from '../../support/admin';
import { listNotifiedUids } from '../../support/fixtures/notifications';
import { createPlannedWalk, createPlannedWalksData } from '../../support/fixtures/planned-walks';
import { createDog, createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

let owner: TestOwner;
let otherOwner: TestOwner;

beforeEach(async () => {
  [owner, otherOwner] = await Promise.all([createOwner(), createOwner()]);
});

it('exports the walks in which the user takes part', async () => {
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

  it('leaves the uid in no walk', async () => {
    const walks = listData(await getCollection(getAdminDb(), plannedWalkCollection).get());

    expect(JSON.stringify(walks)).not.toContain(owner.uid);
  });

  it('deletes the chat of a hosted walk', async () => {
    expect(
      await readDocument(conversationCollection, getWalkConversationId(hostedWalkId)),
    ).toBeUndefined();
  });

  it('notifies the participants of a hosted walk', async () => {
    expect(await listNotifiedUids(hostedWalkId, 'walk-cancelled')).toEqual([otherOwner.uid]);
  });
});

it('removes only a deleted dog from a walk', async () => {
  const [deletedDog, keptDog] = await Promise.all([createDog(owner), createDog(owner)]);
  const walk = await createPlannedWalk(owner, { dogIds: [deletedDog.id, keptDog.id] });
  await getCollection(getAdminDb(), dogCollection).doc(deletedDog.id).delete();

  for (const dogId of walk.dogIds) await syncPlannedWalksDog(createTestContext(), owner.uid, dogId);

  expect(await readDocument(plannedWalkCollection, walk.id)).toMatchObject({
    dogIds: [keptDog.id],
  });
});
