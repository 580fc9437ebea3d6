import { dogCollection, type Dog } from '@crosspaws/domain/dogs/dog';
import type { DocumentQuery, ListQuery } from '../firebase/live-query';

export function getOwnerDogsQuery(ownerId: string): ListQuery<Dog> {
  return {
    collection: dogCollection,
    filters: [['ownerId', '==', ownerId]],
    orderBy: ['createdAt', 'asc'],
    limit: 50,
    cacheKey: `dogs/${ownerId}`,
  };
}

export function getDogQuery(dogId: string): DocumentQuery<Dog> {
  return { collection: dogCollection, id: dogId };
}
