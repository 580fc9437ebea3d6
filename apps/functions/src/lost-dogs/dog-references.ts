import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { toLostDog } from '@crosspaws/domain/lost-dogs/lost-report';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { queryOwnerReports } from './lost-dog-queries';
import { removeLostReport } from './remove-lost-report';

/** Refreshes the dog's copy in its reports, or removes them when the dog was deleted. */
export async function syncLostDogsDog(
  context: ServerContext,
  ownerId: string,
  dogId: string,
): Promise<void> {
  const { db } = context;
  const orphanedReports = await db.runTransaction(async (transaction) => {
    const reports = await transaction.get(
      queryOwnerReports(db, ownerId).where('dog.id', '==', dogId),
    );
    const dog = (await transaction.get(getCollection(db, dogCollection).doc(dogId))).data();
    if (dog?.ownerId !== ownerId) return reports.docs;
    for (const { ref } of reports.docs) transaction.update(ref, { dog: toLostDog(dog) });
    return [];
  });
  for (const { id } of orphanedReports) await removeLostReport(context, id);
}
