import { dogCollection, toDogSummary } from '@crosspaws/domain/dogs/dog';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { removeSitRequest } from './close-sit-request';
import { querySitRequests } from './sit-queries';

/** Refreshes the dog's copy in its requests, or removes them when the dog was deleted. */
export async function syncSitRequestsDog(
  context: ServerContext,
  ownerId: string,
  dogId: string,
): Promise<void> {
  const { db } = context;
  const requestsQuery = querySitRequests(db, 'ownerId', ownerId).where('dog.id', '==', dogId);
  const orphanedRequests = await db.runTransaction(async (transaction) => {
    const requests = await transaction.get(requestsQuery);
    const dog = (await transaction.get(getCollection(db, dogCollection).doc(dogId))).data();
    if (dog?.ownerId !== ownerId) return requests.docs;
    for (const { ref } of requests.docs) transaction.update(ref, { dog: toDogSummary(dog) });
    return [];
  });
  for (const { id } of orphanedRequests) await removeSitRequest(context, id);
}
