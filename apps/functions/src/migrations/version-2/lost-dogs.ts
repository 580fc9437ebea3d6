import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import {
  sightingCollection,
  sightingReporterCollection,
} from '@crosspaws/domain/lost-dogs/sighting';
import { blockCollection } from '@crosspaws/domain/moderation/block';
import { fetchByIds } from '../../core/firestore';
import { syncLostDogsDog } from '../../lost-dogs/dog-references';
import { dismissSightingsBetween } from '../../lost-dogs/remove-sighting';
import { fetchSightingLocation } from '../../lost-dogs/sighting-location';
import type { Migration } from '../migration';

/** Version 1 published the exact point and street of a sighting at its reporter's home. */
const sightingAreaMigration: Migration = {
  id: 'version-2-sighting-areas',
  collectionPath: sightingCollection.path,
  migrateDocument: (context, { id, ref }) =>
    context.db.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(ref);
      const [reporter] = await fetchByIds(context.db, sightingReporterCollection, [id]);
      if (!snapshot.exists || snapshot.get('isArea') === true || !reporter) return;
      const sighting = sightingCollection.schema.parse(snapshot.data());
      transaction.update(ref, await fetchSightingLocation(context, reporter.reporterId, sighting));
    }),
};

/** Version 1 hid a blocked reporter's sightings only in the app of the dog's owner. */
const blockedSightingMigration: Migration = {
  id: 'version-2-blocked-sightings',
  collectionPath: blockCollection.path,
  migrateDocument(context, snapshot) {
    const { blockerId, blockedId } = blockCollection.schema.parse(snapshot.data());
    return dismissSightingsBetween(context, blockerId, blockedId);
  },
};

/** Version 1 copied neither the dog's size nor its sex into a report. */
const reportDogMigration: Migration = {
  id: 'version-2-report-dogs',
  collectionPath: lostReportCollection.path,
  migrateDocument(context, snapshot) {
    const { ownerId, dog } = lostReportCollection.schema.parse(snapshot.data());
    return syncLostDogsDog(context, ownerId, dog.id);
  },
};

export const LOST_DOG_MIGRATIONS = [
  reportDogMigration,
  sightingAreaMigration,
  blockedSightingMigration,
];
