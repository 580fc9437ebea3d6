import { toDogSummary } from '@crosspaws/domain/dogs/dog';
import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import type { ServerContext } from '../core/context';
import { refreshEmbeddedDog } from '../dogs/embedded-dog';
import { removeSitRequest } from './close-sit-request';

/** Refreshes the dog's copy in its requests, or removes them when the dog was deleted. */
export async function syncSitRequestsDog(
  context: ServerContext,
  ownerId: string,
  dogId: string,
): Promise<void> {
  const { orphanedIds } = await refreshEmbeddedDog(
    context.db,
    sitRequestCollection,
    { ownerId, dogId },
    toDogSummary,
  );
  for (const id of orphanedIds) await removeSitRequest(context, id);
}
