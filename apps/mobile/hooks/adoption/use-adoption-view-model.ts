import { getCurrentAgeMonths } from '@crosspaws/domain/adoption/listing';
import { useState } from 'react';
import {
  DEFAULT_LISTING_FILTERS,
  matchesListingFilters,
  countActiveFilters,
} from '../../lib/adoption/listing-filters';
import { useSessionStore } from '../../stores/session-store';
import { mergeLiveLists } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useNearbyListings } from './use-nearby-listings';

export function useAdoptionViewModel() {
  const [filters, setFilters] = useState(DEFAULT_LISTING_FILTERS);
  const availableListings = useNearbyListings(filters.radiusM, 'available');
  const pendingListings = useNearbyListings(filters.radiusM, 'pending');
  const list = mergeLiveLists([availableListings, pendingListings]);
  const now = useNow();
  const items = list.items.filter((listing) =>
    matchesListingFilters({ ...listing, ageMonths: getCurrentAgeMonths(listing, now) }, filters),
  );
  const isOnline = useSessionStore((state) => state.isOnline);
  // A larger page first arrives from the SDK's memory, which holds only the earlier pages.
  const isSearching = list.items.length > 0 && items.length === 0 && list.isStale && isOnline;

  return {
    listings: { ...list, items, isLoadingMore: list.isLoadingMore || isSearching },
    filters,
    setFilters,
    activeFilterCount: countActiveFilters(filters),
    clearFilters: () => setFilters(DEFAULT_LISTING_FILTERS),
  };
}

export type AdoptionViewModel = ReturnType<typeof useAdoptionViewModel>;
