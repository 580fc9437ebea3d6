import { dogCollection, type Dog } from '@crosspaws/domain/dogs/dog';
import { photoCollection } from '@crosspaws/domain/gallery/photo';
import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { vaccinationCollection } from '@crosspaws/domain/health/vaccination';
import type { DocumentChange } from '../core/background';
import type { ServerContext } from '../core/context';
import { deleteMatches } from '../core/firestore';
import { vaccinationReminderCollection } from '../health/vaccination-reminders';
import { syncLostDogsDog } from '../lost-dogs/dog-references';
import { deleteMatchesWithMedia, removeReplacedMedia } from '../media/document-media';
import { syncPlannedWalksDog } from '../planned-walks/dog-references';
import { refreshPresenceDogs } from '../presence/refresh-presence';
import { syncSitRequestsDog } from '../sit-requests/dog-references';
import { queryDogRecords, readDog } from './dog-queries';

async function deleteOrphanedRecords(
  context: ServerContext,
  ownerId: string,
  dogId: string,
): Promise<void> {
  const { db } = context;
  const dogKey = { ownerId, dogId };
  if (await readDog(db, dogKey)) return;

  const photos = queryDogRecords(db, photoCollection, dogKey);
  const healthRecords = queryDogRecords(db, healthRecordCollection, dogKey);
  await deleteMatches(queryDogRecords(db, vaccinationCollection, dogKey));
  await deleteMatches(queryDogRecords(db, vaccinationReminderCollection, dogKey));
  await deleteMatchesWithMedia(context, photos, (photo) => photo.url);
  await deleteMatchesWithMedia(context, healthRecords, (record) => record.attachmentUrl);
}

/** Propagates an edit or a deletion. Every step reads current state, so a retry resumes safely. */
export async function syncDog(context: ServerContext, change: DocumentChange<Dog>): Promise<void> {
  if (!change.before) return;
  const { id: dogId, ownerId } = change.before;

  await refreshPresenceDogs(context, ownerId);
  await syncLostDogsDog(context, ownerId, dogId);
  await syncPlannedWalksDog(context, ownerId, dogId);
  await syncSitRequestsDog(context, ownerId, dogId);
  if (!change.after) await deleteOrphanedRecords(context, ownerId, dogId);
  await removeReplacedMedia(context, dogCollection, change, (dog) => ({
    ownerId: dog.ownerId,
    urls: [dog.photoUrl],
  }));
}
