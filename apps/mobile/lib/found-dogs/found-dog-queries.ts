import { foundDogCollection, type FoundDog } from '@crosspaws/domain/found-dogs/found-dog';
import type { Area } from '@crosspaws/domain/geo/tiles';
import type { DocumentQuery, ListQuery } from '../firebase/live-query';
import { getNearbyReportsQuery } from '../lost-dogs/lost-dog-queries';

const PAGE_SIZE = 100;

export function getFoundDogsQuery(areas: Area[]): ListQuery<FoundDog> {
  return {
    ...getNearbyReportsQuery(foundDogCollection, 'found', areas),
    filters: [['status', '==', 'open']],
    orderBy: ['createdAt', 'desc'],
  };
}

export function getOwnFoundDogsQuery(uid: string): ListQuery<FoundDog> {
  return {
    collection: foundDogCollection,
    filters: [
      ['finderId', '==', uid],
      ['status', '==', 'open'],
    ],
    limit: PAGE_SIZE,
    cacheKey: 'found-dogs/own',
  };
}

export function getFoundDogQuery(foundDogId: string): DocumentQuery<FoundDog> {
  return { collection: foundDogCollection, id: foundDogId };
}
