import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { createOwnedDataHandler } from '../core/user-data';

export const dogsUserData = createOwnedDataHandler(dogCollection);
