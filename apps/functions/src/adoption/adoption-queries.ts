import { applicationCollection } from '@crosspaws/domain/adoption/application';
import { listingCollection, type Listing } from '@crosspaws/domain/adoption/listing';
import { CallableError } from '@crosspaws/domain/core/errors';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';

export function getListingRef(db: Firestore, listingId: string) {
  return getCollection(db, listingCollection).doc(listingId);
}

export function getApplicationRef(db: Firestore, applicationId: string) {
  return getCollection(db, applicationCollection).doc(applicationId);
}

export function queryListerListings(db: Firestore, listerId: string) {
  return getCollection(db, listingCollection).where('listerId', '==', listerId);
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
  const listing = requireData(await transaction.get(getListingRef(db, listingId)));
  if (listing.listerId !== uid) throw new CallableError('forbidden');
  return listing;
}
