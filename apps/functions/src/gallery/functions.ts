import { photoCollection, type Photo } from '@crosspaws/domain/gallery/photo';
import { createWriteTrigger, type DocumentChange } from '../core/background';
import type { ServerContext } from '../core/context';
import type { ServicesProvider } from '../core/services';
import { removeReplacedMedia } from '../media/document-media';

function removePhotoFile(context: ServerContext, change: DocumentChange<Photo>): Promise<void> {
  return removeReplacedMedia(context, photoCollection, change, (photo) => ({
    ownerId: photo.ownerId,
    urls: [photo.url],
  }));
}

export function createGalleryFunctions(getServices: ServicesProvider) {
  return {
    removePhotoFile: createWriteTrigger(getServices, photoCollection, removePhotoFile),
  };
}
