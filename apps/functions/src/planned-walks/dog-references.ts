import { without } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { updateMatches } from '../core/update-matches';
import { readDog } from '../dogs/dog-queries';
import { getWalkRef, queryHostedWalks } from './walk-documents';

/** Walks hold only dog ids, so only a deletion affects them. The walk itself still takes place. */
export async function syncPlannedWalksDog(
  { db }: ServerContext,
  ownerId: string,
  dogId: string,
): Promise<void> {
  if (await readDog(db, { ownerId, dogId })) return;

  const walksWithDog = queryHostedWalks(db, ownerId).where('dogIds', 'array-contains', dogId);
  await updateMatches(walksWithDog, (transaction, walk) => {
    transaction.update(getWalkRef(db, walk.id), { dogIds: without(walk.dogIds, dogId) });
  });
}
