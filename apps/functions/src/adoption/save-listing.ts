import {
  listingCollection,
  MAX_LISTING_PHOTO_COUNT,
  type createListingContract,
  type updateListingContract,
} from '@crosspaws/domain/adoption/listing';
import { applyChanges } from '@crosspaws/domain/core/changes';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { isEqual } from 'es-toolkit';
import { fetchDistrictLocation } from '../account/account-queries';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { createOnce } from '../core/write-receipts';
import { assertOwnMedia } from '../media/media-ownership';
import { requireOwnListing } from './adoption-queries';

export async function createListing(
  context: CallerContext,
  input: InputOf<typeof createListingContract>,
): Promise<void> {
  const { db, uid, now } = context;
  assertOwnMedia(context, input.photoUrls);
  const location = await fetchDistrictLocation(context);
  const target = { collection: listingCollection, id: input.id, ownerField: 'listerId' } as const;

  await createOnce(context, target, (transaction) => {
    transaction.create(getDocumentRef(db, listingCollection, input.id), {
      ...input,
      ...location,
      listerId: uid,
      status: 'available',
      createdAt: now,
    });
  });
}

/** The `removeListingFiles` trigger, which is retried, removes the files of replaced photos. */
export async function updateListing(
  context: CallerContext,
  { id, changes }: InputOf<typeof updateListingContract>,
): Promise<void> {
  assertOwnMedia(context, changes.photoUrls?.added ?? []);

  await context.db.runTransaction(async (transaction) => {
    const savedListing = await requireOwnListing(context, transaction, id);
    const listing = applyChanges(savedListing, changes);
    if (isEqual(listing, savedListing)) return;
    if (listing.status === 'adopted') throw new CallableError('listing-closed');
    if (listing.photoUrls.length === 0) throw new CallableError('last-photo');
    if (listing.photoUrls.length > MAX_LISTING_PHOTO_COUNT) {
      throw new CallableError('too-many-photos');
    }
    transaction.set(getDocumentRef(context.db, listingCollection, id), listing);
  });
}
