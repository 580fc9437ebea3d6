import type { Collection, OwnedDocument } from '@crosspaws/domain/core/collection';
import type { Dog, DogSummary } from '@crosspaws/domain/dogs/dog';
import type { Firestore } from 'firebase-admin/firestore';
import { queryByField } from '../core/firestore';
import { readDog, type DogKey } from './dog-queries';

/**
 * Refreshes the `dog` field of the owner's documents in `collection`. When the dog was deleted, it
 * changes nothing and returns those documents' ids as `orphanedIds`.
 */
export function refreshEmbeddedDog<T extends OwnedDocument & { dog: DogSummary }>(
  db: Firestore,
  collection: Collection<T>,
  dogKey: DogKey,
  toEmbeddedDog: (dog: Dog) => T['dog'],
): Promise<{ orphanedIds: string[] }> {
  const ownedDocuments = queryByField(db, collection, 'ownerId', dogKey.ownerId);
  return db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(ownedDocuments.where('dog.id', '==', dogKey.dogId));
    const dog = await readDog(db, dogKey, transaction);
    if (!dog) return { orphanedIds: docs.map(({ id }) => id) };
    for (const { ref } of docs) transaction.update(ref, 'dog', toEmbeddedDog(dog));
    return { orphanedIds: [] };
  });
}
