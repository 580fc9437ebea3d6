import { lostReportCollection, toLostDog } from '@crosspaws/domain/lost-dogs/lost-report';
import type { ServerContext } from '../core/context';
import { refreshEmbeddedDog } from '../dogs/embedded-dog';
import { removeLostReport } from './remove-lost-report';

/** Refreshes the dog's copy in its reports, or removes them when the dog was deleted. */
export async function syncLostDogsDog(
  context: ServerContext,
  ownerId: string,
  dogId: string,
): Promise<void> {
  const { orphanedIds } = await refreshEmbeddedDog(
    context.db,
    lostReportCollection,
    { ownerId, dogId },
    toLostDog,
  );
  for (const id of orphanedIds) await removeLostReport(context, id);
}
