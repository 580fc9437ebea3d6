import { careCardCollection } from '@crosspaws/domain/care/care-card';
import { careGrantCollection } from '@crosspaws/domain/care/care-grant';
import { medicationCollection } from '@crosspaws/domain/care/medication';
import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import { photoCollection } from '@crosspaws/domain/gallery/photo';
import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { vaccinationCollection } from '@crosspaws/domain/health/vaccination';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import {
  plannedWalkCollection,
  walkSummaryCollection,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { presenceCollection } from '@crosspaws/domain/presence/presence';
import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import { walkRecordCollection } from '@crosspaws/domain/walk-history/walk-record';
import type { ServerContext } from '../core/context';
import { deleteMatches } from '../core/firestore';
import { vaccinationReminderCollection } from '../health/vaccination-reminders';
import { syncLostDogsDog } from '../lost-dogs/dog-references';
import { deleteMatchesWithMedia } from '../media/document-media';
import { syncPlannedWalksDog } from '../planned-walks/dog-references';
import { refreshPresenceDogs } from '../presence/refresh-presence';
import { sharingPeriodCollection } from '../presence/sharing-record';
import { syncSitRequestsDog } from '../sit-requests/dog-references';
import { removeDogFromWalkRecords } from '../walk-history/dog-references';
import { queryDogRecords, readDog, type DogKey } from './dog-queries';

interface DogCascadeStep {
  /** The collections that the step changes. A test fails for one with a dog that no step names. */
  collections: { path: string }[];
  isDeletionOnly?: boolean;
  /** Must read the dog's current state, because triggers are repeated and unordered. */
  syncDog(context: ServerContext, ownerId: string, dogId: string): Promise<void>;
}

/** Deletes a deleted dog's records in `collection`, with the file that `getMediaUrl` names. */
function createDeletionStep<T extends StoredDocument & DogKey>(
  collection: Collection<T>,
  getMediaUrl?: (record: T) => string | null,
): DogCascadeStep {
  return {
    collections: [collection],
    isDeletionOnly: true,
    async syncDog(context, ownerId, dogId) {
      if (await readDog(context.db, { ownerId, dogId })) return;
      const records = queryDogRecords(context.db, collection, { ownerId, dogId });
      await (getMediaUrl
        ? deleteMatchesWithMedia(context, records, getMediaUrl)
        : deleteMatches(records));
    },
  };
}

export const DOG_CASCADE: DogCascadeStep[] = [
  { collections: [presenceCollection, sharingPeriodCollection], syncDog: refreshPresenceDogs },
  { collections: [lostReportCollection], syncDog: syncLostDogsDog },
  { collections: [plannedWalkCollection, walkSummaryCollection], syncDog: syncPlannedWalksDog },
  { collections: [sitRequestCollection, careGrantCollection], syncDog: syncSitRequestsDog },
  { collections: [walkRecordCollection], isDeletionOnly: true, syncDog: removeDogFromWalkRecords },
  createDeletionStep(medicationCollection),
  createDeletionStep(careCardCollection),
  createDeletionStep(vaccinationCollection),
  createDeletionStep(vaccinationReminderCollection),
  createDeletionStep(photoCollection, (photo) => photo.url),
  createDeletionStep(healthRecordCollection, (record) => record.attachmentUrl),
];
