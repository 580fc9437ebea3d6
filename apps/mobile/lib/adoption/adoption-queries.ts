import { applicationCollection, type Application } from '@crosspaws/domain/adoption/application';
import { listingCollection, type Listing } from '@crosspaws/domain/adoption/listing';
import { joinIds } from '@crosspaws/domain/core/fields';
import type { Area } from '@crosspaws/domain/geo/tiles';
import type { DocumentQuery, ListQuery } from '../firebase/live-query';

const PAGE_SIZE = 40;

export const MAX_LISTING_RADIUS_M = 25_000;

export function getNearbyListingsQuery(area: Area, status: Listing['status']): ListQuery<Listing> {
  return {
    collection: listingCollection,
    filters: [['status', '==', status]],
    areas: [area],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

export function getOwnListingsQuery(uid: string): ListQuery<Listing> {
  return {
    collection: listingCollection,
    filters: [['listerId', '==', uid]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
    cacheKey: 'listings/own',
  };
}

export function getListingQuery(listingId: string): DocumentQuery<Listing> {
  return { collection: listingCollection, id: listingId };
}

export function getOwnApplicationsQuery(uid: string): ListQuery<Application> {
  return {
    collection: applicationCollection,
    filters: [['applicantId', '==', uid]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
    cacheKey: 'applications/own',
  };
}

export function getOwnApplicationQuery(listingId: string, uid: string): DocumentQuery<Application> {
  return { collection: applicationCollection, id: joinIds(listingId, uid) };
}

export function getListingApplicationsQuery(
  listingId: string,
  listerId: string,
): ListQuery<Application> {
  return {
    collection: applicationCollection,
    filters: [
      ['listerId', '==', listerId],
      ['listingId', '==', listingId],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
    cacheKey: `applications/listing/${listingId}`,
  };
}

export function getUnansweredApplicationsQuery(listerId: string): ListQuery<Application> {
  return {
    collection: applicationCollection,
    filters: [
      ['listerId', '==', listerId],
      ['status', '==', 'submitted'],
    ],
    limit: 100,
  };
}
