import { savedPlaceCollection } from '@crosspaws/domain/saved-places/saved-place';
import { createOwnedDataHandler } from '../core/user-data';

export const savedPlacesUserData = createOwnedDataHandler(savedPlaceCollection);
