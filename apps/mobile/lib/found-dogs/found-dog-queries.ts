import { DAY_MS } from '@crosspaws/domain/core/time';
import { foundDogCollection, type FoundDog } from '@crosspaws/domain/found-dogs/found-dog';
import type { Area } from '@crosspaws/domain/geo/tiles';
import type { DocumentQuery, ListQuery } from '../firebase/live-query';

const PAGE_SIZE = 100;
const LISTING_DURATION_MS = 30 * DAY_MS;

/** The open posts of the last 30 days. The bound is rounded down to the day. */
export function getFoundDogsQuery(areas: Area[], now: number): ListQuery<FoundDog> {
  return {
    collection: foundDogCollection,
    filters: [
      ['status', '==', 'open'],
      ['createdAt', '>=', now - (now % DAY_MS) - LISTING_DURATION_MS],
    ],
    areas,
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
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
