import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useEffect, useState } from 'react';
import {
  createParkOption,
  createPlaceOption,
  createRecentOption,
  searchOptions,
  searchParks,
} from '../../lib/walking/destinations';
import type { RecentDestination } from '../../lib/walking/recent-destinations';
import { useNearbyCenter } from '../map/use-nearby-center';
import { useUserPosition } from '../map/use-user-position';
import { useParkDogCounts } from '../presence/use-park-dog-counts';
import { useSavedPlaces } from '../saved-places/use-saved-places';
import { useNearbyParks } from './use-nearby-parks';

const SEARCH_DEBOUNCE_MS = 300;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

export function useDestinationOptions(searchText: string, recentDestinations: RecentDestination[]) {
  const center = useNearbyCenter();
  const position = useUserPosition();
  const savedPlaces = useSavedPlaces();
  // The loaded parks are filtered at once and offline; the server's search adds more distant ones.
  const nearest = useNearbyParks(center);
  const requestedText = useDebouncedText(searchText);
  const search = useNearbyParks(center, requestedText.trim());
  const parks = uniqBy([...nearest.parks, ...search.parks], ({ id }) => id);
  const parkIds = parks.map(({ id }) => id);
  const dogCounts = useParkDogCounts(center, parkIds);

  const placeOptions = savedPlaces.items.map((place) => createPlaceOption(place, position));
  const parkOptions = searchParks(parks, position, searchText).map((park) =>
    createParkOption(park, position, dogCounts[park.id]),
  );
  return {
    recentOptions: recentDestinations.map((recent) =>
      createRecentOption(recent, position, [...placeOptions, ...parkOptions]),
    ),
    placeOptions: searchOptions(placeOptions, searchText),
    parkOptions,
    parksState: { ...search, status: requestedText === searchText ? search.status : 'loading' },
  };
}
