import type { Listing } from '@crosspaws/domain/adoption/listing';
import { getNearbyListingsQuery } from '../../lib/adoption/adoption-queries';
import { useLiveList } from '../core/use-live-list';
import { useNearbyCenter } from '../map/use-nearby-center';
import { useBlockedUids } from '../moderation/use-blocked-uids';

export function useNearbyListings(radiusM: number, status: Listing['status']) {
  const center = useNearbyCenter();
  const blockedUids = useBlockedUids();
  const listings = useLiveList(getNearbyListingsQuery({ center, radiusM }, status));
  return {
    ...listings,
    items: listings.items.filter(({ listerId }) => !blockedUids.has(listerId)),
  };
}
