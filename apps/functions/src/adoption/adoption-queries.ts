import { listingCollection, type Listing } from '@crosspaws/domain/adoption/listing';
import { CallableError } from '@crosspaws/domain/core/errors';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';

/** Every answer reads the listing in its transaction, which serialises simultaneous answers. */
export async function requireOwnListing(
  { db, uid }: CallerContext,
  transaction: Transaction,
  listingId: string,
): Promise<Listing> {
  const listingRef = getDocumentRef(db, listingCollection, listingId);
  const listing = requireData(await transaction.get(listingRef));
  if (listing.listerId !== uid) throw new CallableError('forbidden');
  return listing;
}
