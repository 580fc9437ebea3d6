import {
  listingCollection,
  type Listing,
  type saveListingContract,
} from '@crosspaws/domain/adoption/listing';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { isEqual } from 'es-toolkit';
import { fetchDistrictLocation } from '../account/account-queries';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { assertOwnMedia } from '../media/media-ownership';

/** The `removeListingFiles` trigger, which is retried, removes the files of replaced photos. */
export async function saveListing(
  context: CallerContext,
  input: InputOf<typeof saveListingContract>,
): Promise<void> {
  const { db, uid, now } = context;
  assertOwnMedia(context, input.photoUrls);
  const location = await fetchDistrictLocation(context);
  const listingRef = getDocumentRef(db, listingCollection, input.id);

  await db.runTransaction(async (transaction) => {
    const savedListing = (await transaction.get(listingRef)).data();
    if (savedListing && savedListing.listerId !== uid) throw new CallableError('forbidden');
    const listing: Listing = {
      ...location,
      listerId: uid,
      status: 'available',
      createdAt: now,
      ...savedListing,
      ...input,
    };
    if (isEqual(listing, savedListing)) return;
    if (listing.status === 'adopted') throw new CallableError('listing-closed');
    transaction.set(listingRef, listing);
  });
}
