import type { Listing, saveListingContract } from '@crosspaws/domain/adoption/listing';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { difference, isEqual } from 'es-toolkit';
import { requireHome } from '../account/account-queries';
import type { CallerContext } from '../core/context';
import { assertOwnMedia, removeOwnedMedia } from '../media/media-ownership';
import { getListingRef } from './adoption-queries';

export async function saveListing(
  context: CallerContext,
  input: InputOf<typeof saveListingContract>,
): Promise<void> {
  const { db, uid, now } = context;
  assertOwnMedia(context, input.photoUrls);
  const { district } = await requireHome(db, uid);
  const listingRef = getListingRef(db, input.id);

  const previousPhotoUrls = await db.runTransaction(async (transaction) => {
    const savedListing = (await transaction.get(listingRef)).data();
    if (savedListing && savedListing.listerId !== uid) throw new CallableError('forbidden');
    const listing: Listing = {
      ...toLocated(district.center),
      listerId: uid,
      districtName: district.name,
      status: 'available',
      createdAt: now,
      ...savedListing,
      ...input,
    };
    if (isEqual(listing, savedListing)) return [];
    if (listing.status === 'adopted') throw new CallableError('listing-closed');
    transaction.set(listingRef, listing);
    return savedListing?.photoUrls ?? [];
  });
  await removeOwnedMedia(context, uid, difference(previousPhotoUrls, input.photoUrls));
}
