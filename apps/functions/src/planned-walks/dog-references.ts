import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { without } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { getDocumentRef, queryByField } from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import { readDog } from '../dogs/dog-queries';

/** Walks hold only dog ids, so only a deletion affects them. The walk itself still takes place. */
export async function syncPlannedWalksDog(
  { db }: ServerContext,
  ownerId: string,
  dogId: string,
): Promise<void> {
  if (await readDog(db, { ownerId, dogId })) return;

  const walksWithDog = queryByField(db, plannedWalkCollection, 'hostId', ownerId).where(
    'dogIds',
    'array-contains',
    dogId,
  );
  await updateMatches(walksWithDog, (transaction, walk) => {
    transaction.update(getDocumentRef(db, plannedWalkCollection, walk.id), {
      dogIds: without(walk.dogIds, dogId),
    });
  });
}
