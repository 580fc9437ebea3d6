import { defineCollection } from '@crosspaws/domain/core/collection';
import { idSchema, timestampSchema } from '@crosspaws/domain/core/fields';
import { dogSummarySchema } from '@crosspaws/domain/dogs/dog';
import { pointSchema } from '@crosspaws/domain/geo/point';
import {
  presenceCollection,
  visibilitySchema,
  type Presence,
} from '@crosspaws/domain/presence/presence';
import type { Firestore, Timestamp, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getDocumentRef } from '../core/firestore';

/** Holds the dogs and the audience too, because Presence is absent while the owner is near home. */
const periodSchema = z.object({
  sharingId: idSchema,
  /** The sign-in time of the session that started the period. Null for a migrated period. */
  signedInAt: timestampSchema.nullable().default(null),
  /** Null while the owner is hidden. */
  presenceId: idSchema.nullable(),
  dogs: z.array(dogSummarySchema),
  visibility: visibilitySchema,
  offset: z.object({ distanceM: z.number(), bearingDeg: z.number() }),
  /** Copied from `homes`, which saves a read per update. */
  home: z.object({ privacyZoneCenter: pointSchema, homeArea: pointSchema }),
  /** While Presence exists it holds the current two times, so that an update is one write. */
  fixAt: timestampSchema,
  expiresAt: timestampSchema,
  sweepSlot: z.number(),
  updateTokenKey: z.string(),
});

const relationsSchema = z.object({
  friendIds: z.array(idSchema),
  /** The friends to notify when this owner is out near them. */
  subscriberIds: z.array(idSchema).default([]),
  blockedUids: z.array(idSchema),
});

/** Server-only: all that an update or a search needs to know about its caller. `id` is the uid. */
const sharingRecordSchema = z.object({
  id: idSchema,
  period: periodSchema.nullable(),
  /** Oldest first. A start that arrives after its own stop finds its id here. */
  endedSharingIds: z.array(idSchema),
  /** The audience to offer next: the latest choice, or friends after a block. */
  defaultVisibility: visibilitySchema.nullable().default(null),
  /** Copied from `friendships` and `blocks` by each start and each day's first search. */
  relations: relationsSchema.default({ friendIds: [], subscriberIds: [], blockedUids: [] }),
  /** The latest periods that those subscribers were told about. */
  announcements: z
    .array(z.object({ sharingId: idSchema, announcedAt: timestampSchema }))
    .default([]),
  areaUsage: z
    .object({ dayIndex: z.number(), areaHashes: z.array(z.string()) })
    .default({ dayIndex: 0, areaHashes: [] }),
});

export type SharingPeriod = z.infer<typeof periodSchema>;
export type Relations = z.infer<typeof relationsSchema>;
export type SharingRecord = z.infer<typeof sharingRecordSchema>;

export const sharingPeriodCollection = defineCollection('sharingPeriods', sharingRecordSchema);

export interface RecordSnapshot {
  record: SharingRecord;
  isStored: boolean;
  readTime: Timestamp;
}

export interface SharingTransaction extends RecordSnapshot {
  db: Firestore;
  transaction: Transaction;
  presence: Presence | undefined;
}

export async function readRecord(
  db: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<RecordSnapshot> {
  const recordRef = getDocumentRef(db, sharingPeriodCollection, uid);
  const snapshot = await (transaction ? transaction.get(recordRef) : recordRef.get());
  return {
    record:
      snapshot.data() ?? sharingRecordSchema.parse({ id: uid, period: null, endedSharingIds: [] }),
    isStored: snapshot.exists,
    readTime: snapshot.readTime,
  };
}

/** Locking the user's record first serialises every transaction on their sharing. */
export async function readSharing(
  db: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<SharingTransaction> {
  const snapshot = await readRecord(db, uid, transaction);
  const sharing = { ...snapshot, db, transaction, presence: undefined };
  const { period } = snapshot.record;
  if (!period?.presenceId) return sharing;

  const presenceRef = getDocumentRef(db, presenceCollection, period.presenceId);
  const presence = (await transaction.get(presenceRef)).data();
  const { fixAt, expiresAt } = presence ?? period;
  const record = { ...snapshot.record, period: { ...period, fixAt, expiresAt } };
  return { ...sharing, record, presence };
}

export function runSharingTransaction<T>(
  db: Firestore,
  uid: string,
  update: (sharing: SharingTransaction) => T | Promise<T>,
): Promise<T> {
  return db.runTransaction(async (transaction) => update(await readSharing(db, transaction, uid)));
}

/** Also updates `sharing.record`, so that several steps of one transaction can each write. */
export function writeRecord(sharing: SharingTransaction, changes: Partial<SharingRecord>): void {
  const { db, transaction, record } = sharing;
  sharing.record = { ...record, ...changes };
  transaction.set(getDocumentRef(db, sharingPeriodCollection, record.id), sharing.record);
}
