import type { Collection } from '@crosspaws/domain/core/collection';
import type { Dog } from '@crosspaws/domain/dogs/dog';
import type { DogRecord } from '@crosspaws/domain/dogs/dog-record';
import { randomUUID } from 'expo-crypto';
import { getServerNow } from '../clock/server-clock';
import type { ListQuery } from '../firebase/live-query';

export type DogKey = Pick<Dog, 'id' | 'ownerId'>;

export function getDogRecordsQuery<T extends DogRecord>(
  collection: Collection<T>,
  dog: DogKey,
  paging: Pick<ListQuery<T>, 'orderBy' | 'limit'>,
): ListQuery<T> {
  return {
    ...paging,
    collection,
    filters: [
      ['ownerId', '==', dog.ownerId],
      ['dogId', '==', dog.id],
    ],
    cacheKey: `${collection.path}/${dog.id}`,
  };
}

export function createDogRecord({ id: dogId, ownerId }: DogKey): DogRecord {
  return { id: randomUUID(), ownerId, dogId, createdAt: getServerNow() };
}
