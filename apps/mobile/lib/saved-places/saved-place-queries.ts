import { savedPlaceCollection, type SavedPlace } from '@crosspaws/domain/saved-places/saved-place';
import type { ListQuery } from '../firebase/live-query';

export function getSavedPlacesQuery(ownerId: string): ListQuery<SavedPlace> {
  return {
    collection: savedPlaceCollection,
    filters: [['ownerId', '==', ownerId]],
    limit: 200,
    cacheKey: 'saved-places',
  };
}
