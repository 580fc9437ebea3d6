import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { DEFAULT_LISTING_FILTERS, matchesListingFilters } from '../../lib/adoption/listing-filters';
import { mergeLiveLists } from '../core/use-live-list';
import { useNearbyListings } from './use-nearby-listings';

export function useAdoptionViewModel() {
  const [filters, setFilters] = useState(DEFAULT_LISTING_FILTERS);
  const availableListings = useNearbyListings(filters.radiusM, 'available');
  const pendingListings = useNearbyListings(filters.radiusM, 'pending');
  const list = mergeLiveLists([availableListings, pendingListings]);
  const items = list.items.filter((listing) => matchesListingFilters(listing, filters));

  return {
    listings: { ...list, items },
    filters,
    setFilters,
    isFiltered: !isEqual(filters, DEFAULT_LISTING_FILTERS),
    clearFilters: () => setFilters(DEFAULT_LISTING_FILTERS),
  };
}
