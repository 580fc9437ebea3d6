import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import { CallableError } from '@crosspaws/domain/core/errors';
import { dogCollection, type Dog } from '@crosspaws/domain/dogs/dog';
import type { DogRecord } from '@crosspaws/domain/dogs/dog-record';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef, queryByField } from '../core/firestore';

/** `dogId` alone is ambiguous, because another user can reuse the id of a deleted dog. */
export type DogKey = Pick<DogRecord, 'ownerId' | 'dogId'>;

export function queryDogRecords<T extends StoredDocument & DogKey>(
  db: Firestore,
  collection: Collection<T>,
  { ownerId, dogId }: DogKey,
) {
  return queryByField(db, collection, 'ownerId', ownerId).where('dogId', '==', dogId);
}

/** Undefined when the dog is absent or belongs to another user. */
export async function readDog(
  db: Firestore,
  { ownerId, dogId }: DogKey,
  transaction?: Transaction,
): Promise<Dog | undefined> {
  const dogRef = getDocumentRef(db, dogCollection, dogId);
  const snapshot = await (transaction ? transaction.get(dogRef) : dogRef.get());
  const dog = snapshot.data();
  return dog?.ownerId === ownerId ? dog : undefined;
}

/** Throws `dog-not-found`. No deletion can commit between the check and the transaction's writes. */
export async function requireOwnDog(
  { db, uid }: CallerContext,
  transaction: Transaction,
  dogId: string,
): Promise<Dog> {
  const dog = await readDog(db, { ownerId: uid, dogId }, transaction);
  if (!dog) throw new CallableError('dog-not-found');
  return dog;
}
