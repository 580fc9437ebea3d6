import { profileCollection } from '@crosspaws/domain/account/profile';
import { listingCollection } from '@crosspaws/domain/adoption/listing';
import { messageCollection } from '@crosspaws/domain/chat/message';
import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { foundDogCollection } from '@crosspaws/domain/found-dogs/found-dog';
import { photoCollection } from '@crosspaws/domain/gallery/photo';
import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { sightingReporterCollection } from '@crosspaws/domain/lost-dogs/sighting';
import { postCollection } from '@crosspaws/domain/posts/post';
import type { Firestore } from 'firebase-admin/firestore';

function defineMediaField<T extends StoredDocument>(
  { path }: Collection<T>,
  field: keyof T & string,
  operator: '==' | 'array-contains' = '==',
) {
  return { path, field, operator };
}

/**
 * Every field whose document keeps a file in storage. The sweep removes an upload that none of
 * them holds, so a test fails for a stored URL field that is missing here.
 */
export const MEDIA_FIELDS = [
  defineMediaField(messageCollection, 'photoUrl'),
  defineMediaField(photoCollection, 'url'),
  defineMediaField(postCollection, 'photoUrl'),
  defineMediaField(dogCollection, 'photoUrl'),
  defineMediaField(profileCollection, 'avatarUrl'),
  defineMediaField(healthRecordCollection, 'attachmentUrl'),
  defineMediaField(listingCollection, 'photoUrls', 'array-contains'),
  defineMediaField(foundDogCollection, 'photoUrl'),
  defineMediaField(sightingReporterCollection, 'photoUrl'),
];

export async function isMediaReferenced(db: Firestore, url: string): Promise<boolean> {
  for (const { path, field, operator } of MEDIA_FIELDS) {
    const matches = await db.collection(path).where(field, operator, url).limit(1).get();
    if (!matches.empty) return true;
  }
  return false;
}
