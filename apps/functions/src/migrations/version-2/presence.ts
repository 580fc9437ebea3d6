import { pointSchema } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { FINEST_PRESENCE_ZOOM, presenceCollection } from '@crosspaws/domain/presence/presence';
import { PRESENCE_LIFETIME_MS } from '@crosspaws/domain/presence/sharing';
import { z } from 'zod';
import { homeCollection } from '../../account/privacy-zone';
import { getDocumentRef } from '../../core/firestore';
import { readRelations } from '../../presence/relations';
import { createPresenceId, getSweepSlot } from '../../presence/sharing-period';
import {
  runSharingTransaction,
  sharingPeriodCollection,
  writeRecord,
} from '../../presence/sharing-record';
import { createUpdateTokenKey } from '../../presence/update-token';
import type { Migration } from '../migration';

const oldPeriodSchema = z.looseObject({
  visibility: z.string(),
  lastFixAt: z.number(),
  expiresAt: z.number(),
});

/** A running period continues, with its Presence moved from the owner's uid to a random id. */
const sharingPeriodsMigration: Migration = {
  id: 'version-2-sharing-periods',
  collectionPath: sharingPeriodCollection.path,
  migrateDocument: ({ db }, { id: uid, ref }) =>
    db.runTransaction(async (transaction) => {
      const [record, oldPresence, home] = await transaction.getAll(
        ref,
        db.collection(presenceCollection.path).doc(uid),
        db.collection(homeCollection.path).doc(uid),
      );
      const oldPeriod = oldPeriodSchema.safeParse(record.get('period')).data;
      if (!oldPeriod) return;
      const { visibility, lastFixAt, expiresAt } = oldPeriod;
      const updatedAt = expiresAt - PRESENCE_LIFETIME_MS;
      const fixAt = Math.min(lastFixAt, updatedAt);
      const presenceId = oldPresence.exists ? createPresenceId() : null;
      const sweepSlot = getSweepSlot(expiresAt);
      const updateTokenKey = createUpdateTokenKey();
      const newRecord = sharingPeriodCollection.schema.parse({
        ...record.data(),
        period: { ...oldPeriod, presenceId, home: home.data(), fixAt, sweepSlot, updateTokenKey },
        defaultVisibility: visibility,
        relations: await readRelations(db, transaction, uid),
      });
      transaction.set(ref, newRecord);
      if (!presenceId) return;

      const point = pointSchema.parse(oldPresence.data());
      const presence = presenceCollection.schema.parse({
        ...oldPresence.data(),
        ...toLocated(point, FINEST_PRESENCE_ZOOM),
        id: presenceId,
        ownerId: uid,
        trail: [{ ...point, recordedAt: updatedAt }],
        isPublic: visibility === 'public',
        fixAt,
      });
      transaction.delete(oldPresence.ref);
      transaction.create(getDocumentRef(db, presenceCollection, presenceId), presence);
    }),
};

/** Version 1 remembered the friends-only audience after a block only on the blocker's phone. */
const blockerAudienceMigration: Migration = {
  id: 'version-2-blocker-audience',
  collectionPath: 'blocks',
  migrateDocument: ({ db }, block) =>
    runSharingTransaction(db, z.string().parse(block.get('blockerId')), (sharing) => {
      if (sharing.record.defaultVisibility) return;
      writeRecord(sharing, { defaultVisibility: 'friends' });
    }),
};

export const PRESENCE_MIGRATIONS = [sharingPeriodsMigration, blockerAudienceMigration];
