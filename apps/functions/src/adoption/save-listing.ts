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
import { getDocumentRef, queryByField } from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import { createOnce } from '../core/write-receipts';
import { assertOwnMedia } from '../media/media-ownership';
import { reviseNotifications } from '../notifications/sync-notifications';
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
      ageEditedAt: null,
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
    if (changes.ageMonths !== undefined) listing.ageEditedAt = context.now;
    if (isEqual(listing, savedListing)) return;
    if (listing.status === 'adopted') throw new CallableError('listing-closed');
    if (listing.photoUrls.length === 0) throw new CallableError('last-photo');
    if (listing.photoUrls.length > MAX_LISTING_PHOTO_COUNT) {
      throw new CallableError('too-many-photos');
    }
    transaction.set(getDocumentRef(context.db, listingCollection, id), listing);
  });
  if (changes.name === undefined) return;
  const target = { type: 'listing', id } as const;
  await reviseNotifications(context, { target }, { dogName: changes.name });
}

/** Moves the caller's listings to their current district. */
export async function relocateListings(context: CallerContext): Promise<void> {
  const { db, uid } = context;
  const location = await fetchDistrictLocation(context);
  await updateMatches(queryByField(db, listingCollection, 'listerId', uid), (transaction, { id }) =>
    transaction.update(getDocumentRef(db, listingCollection, id), location),
  );
}
