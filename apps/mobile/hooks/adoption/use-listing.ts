import type { Listing } from '@crosspaws/domain/adoption/listing';
import { getListingQuery, getOwnListingsQuery } from '../../lib/adoption/adoption-queries';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

export function useOwnListings() {
  return useLiveList(getOwnListingsQuery(useSession().uid));
}

/** Own listings come from their persisted list, so that they open offline too. */
export function useListing(listingId: string | undefined): LiveDocument<Listing> {
  const ownListings = useOwnListings();
  const ownListing = ownListings.items.find(({ id }) => id === listingId);
  const otherListing = useLiveDocument(
    listingId && !ownListing ? getListingQuery(listingId) : null,
  );

  return ownListing ? { ...ownListings, document: ownListing } : otherListing;
}
