import { savedPlaceCollection, type SavedPlace } from '@crosspaws/domain/saved-places/saved-place';
import { getSavedPlacesQuery } from '../../lib/saved-places/saved-place-queries';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

export function useSavedPlaces() {
  return useLiveList(getSavedPlacesQuery(useSession().uid));
}

/** Prefers the persisted list, so that a place opens offline too. */
export function useSavedPlace(placeId: string | undefined): LiveDocument<SavedPlace> {
  const places = useSavedPlaces();
  const listedPlace = places.items.find(({ id }) => id === placeId);
  const unlistedPlace = useLiveDocument(
    placeId && !listedPlace ? { collection: savedPlaceCollection, id: placeId } : null,
  );
  return listedPlace ? { ...places, document: listedPlace } : unlistedPlace;
}
