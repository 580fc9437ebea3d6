import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { syncPlannedWalksDog } from '@crosspaws/functions/planned-walks/dog-references';
import { getAdminDb, readDocument } from '../../support/admin';
import { createPlannedWalk } from '../../support/fixtures/planned-walks';
import { createDog, createOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

test('removes only a deleted dog from a walk', async () => {
  const owner = await createOwner();
  const [deletedDog, keptDog] = await Promise.all([createDog(owner), createDog(owner)]);
  const walk = await createPlannedWalk(owner, { dogIds: [deletedDog.id, keptDog.id] });
  await getDocumentRef(getAdminDb(), dogCollection, deletedDog.id).delete();

  for (const dogId of walk.dogIds) await syncPlannedWalksDog(createTestContext(), owner.uid, dogId);

  expect(await readDocument(plannedWalkCollection, walk.id)).toMatchObject({
    dogIds: [keptDog.id],
  });
});
