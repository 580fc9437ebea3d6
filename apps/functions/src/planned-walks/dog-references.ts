import { without } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { updateMatches } from '../core/update-matches';
import { readDog } from '../dogs/dog-queries';
import { queryJoinedWalks, writeWalkAndSummary } from './walk-documents';

/** Walks hold only dog ids, so only a deletion affects them. The walk itself still takes place. */
export async function syncPlannedWalksDog(
  context: ServerContext,
  ownerId: string,
  dogId: string,
): Promise<void> {
  if (await readDog(context.db, { ownerId, dogId })) return;

  await updateMatches(queryJoinedWalks(context.db, ownerId), (transaction, walk) => {
    const isHost = walk.hostId === ownerId;
    const savedDogIds = isHost ? walk.dogIds : walk.dogIdsByGuestId[ownerId];
    if (!savedDogIds?.includes(dogId)) return;

    const dogIds = without(savedDogIds, dogId);
    const changes = isHost
      ? { dogIds }
      : { dogIdsByGuestId: { ...walk.dogIdsByGuestId, [ownerId]: dogIds } };
    writeWalkAndSummary(context, transaction, { ...walk, ...changes });
  });
}
