import { CallableError } from '@crosspaws/domain/core/errors';
import { dogCollection, type Dog } from '@crosspaws/domain/dogs/dog';
import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';

/** Throws `dog-not-found` unless the dog exists and belongs to the caller. */
export async function requireOwnDog({ db, uid }: CallerContext, dogId: string): Promise<Dog> {
  const snapshot = await getCollection(db, dogCollection).doc(dogId).get();
  const dog = snapshot.data();
  if (dog?.ownerId !== uid) throw new CallableError('dog-not-found');
  return dog;
}
