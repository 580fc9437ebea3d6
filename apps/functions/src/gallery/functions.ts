import { photoCollection } from '@crosspaws/domain/gallery/photo';
import { createWriteTrigger } from '../core/background';
import type { ServicesProvider } from '../core/services';
import { removeReplacedMedia } from '../dogs/owned-documents';

export function createGalleryFunctions(getServices: ServicesProvider) {
  return {
    removePhotoFile: createWriteTrigger(getServices, photoCollection, (context, change) =>
      removeReplacedMedia(context, photoCollection, change, (photo) => photo.url),
    ),
  };
}
