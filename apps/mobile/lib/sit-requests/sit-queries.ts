import type { Area } from '@crosspaws/domain/geo/tiles';
import { sitOfferCollection, type SitOffer } from '@crosspaws/domain/sit-requests/sit-offer';
import { sitRequestCollection, type SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { migratedSitRequestSchema } from '@crosspaws/domain/sit-requests/version-1';
import { joinIds } from '@crosspaws/domain/core/fields';
import type { DocumentQuery, ListQuery } from '../firebase/live-query';

const PAGE_SIZE = 30;

/** Also parses the lists that version 1 persisted. */
const persistedRequestCollection = { ...sitRequestCollection, schema: migratedSitRequestSchema };

export function getOpenSitRequestsQuery(circleId: string | null): ListQuery<SitRequest> {
  return {
    collection: persistedRequestCollection,
    filters: [
      ['circleId', '==', circleId],
      ['status', '==', 'open'],
    ],
    orderBy: ['fromDate', 'asc'],
    limit: PAGE_SIZE,
  };
}

export function getNearbySitRequestsQuery(areas: Area[]): ListQuery<SitRequest> {
  return { ...getOpenSitRequestsQuery(null), areas, cacheKey: 'sit-requests/nearby' };
}

export function getOwnSitRequestsQuery(uid: string): ListQuery<SitRequest> {
  return {
    collection: persistedRequestCollection,
    filters: [['ownerId', '==', uid]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
    cacheKey: 'sit-requests/own',
  };
}

export function getSitRequestQuery(requestId: string): DocumentQuery<SitRequest> {
  return { collection: sitRequestCollection, id: requestId };
}

export function getReceivedSitOffersQuery({ id, ownerId }: SitRequest): ListQuery<SitOffer> {
  return {
    collection: sitOfferCollection,
    filters: [
      ['ownerId', '==', ownerId],
      ['requestId', '==', id],
    ],
    orderBy: ['createdAt', 'asc'],
    limit: PAGE_SIZE,
  };
}

export function getOwnSitOffersQuery(uid: string): ListQuery<SitOffer> {
  return {
    collection: sitOfferCollection,
    filters: [['helperId', '==', uid]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

export function getOwnSitOfferQuery(requestId: string, uid: string): DocumentQuery<SitOffer> {
  return { collection: sitOfferCollection, id: joinIds(requestId, uid) };
}
