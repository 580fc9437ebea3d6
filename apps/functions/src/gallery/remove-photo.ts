import { photoCollection } from '@crosspaws/domain/gallery/photo';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';

/** The `removePhotoFile` trigger removes the file. */
export async function removePhoto({ db }: ServerContext, photoId: string): Promise<void> {
  await getDocumentRef(db, photoCollection, photoId).delete();
}
