import { applicationCollection } from '@crosspaws/domain/adoption/application';
import { listingCollection, type Listing } from '@crosspaws/domain/adoption/listing';
import { CallableError } from '@crosspaws/domain/core/errors';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getCollection, getDocumentRef, queryByField, requireData } from '../core/firestore';

export function getListingRef(db: Firestore, listingId: string) {
  return getDocumentRef(db, listingCollection, listingId);
}

export function getApplicationRef(db: Firestore, applicationId: string) {
  return getDocumentRef(db, applicationCollection, applicationId);
}

export function queryListerListings(db: Firestore, listerId: string) {
  return queryByField(db, listingCollection, 'listerId', listerId);
}

export function queryApplications(db: Firestore, field: 'listingId' | 'applicantId', id: string) {
  return getCollection(db, applicationCollection).where(field, '==', id);
}

/** Every answer reads the listing in its transaction, which serialises simultaneous answers. */
export async function requireOwnListing(
  { db, uid }: CallerContext,
  transaction: Transaction,
  listingId: string,
): Promise<Listing> {
  const listing = requireData(
    await transaction.get(getDocumentRef(db, listingCollection, listingId)),
  );
  if (listing.listerId !== uid) throw new CallableError('forbidden');
  return listing;
}
