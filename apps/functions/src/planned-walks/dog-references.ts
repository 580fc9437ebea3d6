import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { without } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import { getWalkRef, queryHostedWalks } from './walk-documents';

/** Walks hold only dog ids, so only a deletion affects them. The walk itself still takes place. */
export async function syncPlannedWalksDog(
  { db }: ServerContext,
  ownerId: string,
  dogId: string,
): Promise<void> {
  const { exists } = await getCollection(db, dogCollection).doc(dogId).get();
  if (exists) return;

  const walksWithDog = queryHostedWalks(db, ownerId).where('dogIds', 'array-contains', dogId);
  await updateMatches(walksWithDog, (transaction, walk) => {
    transaction.update(getWalkRef(db, walk.id), { dogIds: without(walk.dogIds, dogId) });
  });
}
