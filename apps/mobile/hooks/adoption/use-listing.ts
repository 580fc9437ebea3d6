import type { Listing } from '@crosspaws/domain/adoption/listing';
import { getListingQuery, getOwnListingsQuery } from '../../lib/adoption/adoption-queries';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useBlockedUids } from '../moderation/use-blocked-uids';

export function useOwnListings() {
  return useLiveList(getOwnListingsQuery(useSession().uid));
}

/** Own listings come from their persisted list, so that they open offline too. */
export function useListing(listingId: string | undefined): LiveDocument<Listing> {
  const blockedUids = useBlockedUids();
  const ownListings = useOwnListings();
  const ownListing = ownListings.items.find(({ id }) => id === listingId);
  const otherListing = useLiveDocument(
    listingId && !ownListing ? getListingQuery(listingId) : null,
  );

  if (ownListing) return { ...ownListings, document: ownListing };
  const isBlocked = otherListing.document && blockedUids.has(otherListing.document.listerId);
  return isBlocked ? { ...otherListing, document: null } : otherListing;
}
