import { MAX_LISTING_RADIUS_M } from '../../lib/adoption/adoption-queries';
import { useNearbyListings } from './use-nearby-listings';

/** Counts the first page of available listings. */
export function useNearbyListingCount(): number {
  return useNearbyListings(MAX_LISTING_RADIUS_M, 'available').items.length;
}
