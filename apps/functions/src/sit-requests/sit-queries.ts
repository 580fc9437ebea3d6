import { CallableError } from '@crosspaws/domain/core/errors';
import { sitOfferCollection } from '@crosspaws/domain/sit-requests/sit-offer';
import { sitRequestCollection, type SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getCollection, getDocumentRef, requireData } from '../core/firestore';

export function getSitRequestRef(db: Firestore, requestId: string) {
  return getDocumentRef(db, sitRequestCollection, requestId);
}

export function getSitOfferRef(db: Firestore, offerId: string) {
  return getDocumentRef(db, sitOfferCollection, offerId);
}

export function querySitRequests(db: Firestore, field: 'ownerId' | 'circleId', id: string) {
  return getCollection(db, sitRequestCollection).where(field, '==', id);
}

export function querySitOffers(db: Firestore, field: 'requestId' | 'helperId', id: string) {
  return getCollection(db, sitOfferCollection).where(field, '==', id);
}

export async function requireOwnSitRequest(
  { db, uid }: CallerContext,
  transaction: Transaction,
  requestId: string,
): Promise<SitRequest> {
  const request = requireData(
    await transaction.get(getDocumentRef(db, sitRequestCollection, requestId)),
  );
  if (request.ownerId !== uid) throw new CallableError('forbidden');
  return request;
}
