import { photoCollection } from '@crosspaws/domain/gallery/photo';
import { createOwnedDataHandler } from '../core/user-data';

export const galleryUserData = createOwnedDataHandler(photoCollection);
