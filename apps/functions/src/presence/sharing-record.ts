import { settingsCollection } from '@crosspaws/domain/account/settings';
import { defineCollection } from '@crosspaws/domain/core/collection';
import { idSchema, timestampSchema } from '@crosspaws/domain/core/fields';
import {
  dogCollection,
  dogSummarySchema,
  toDogSummary,
  type DogSummary,
} from '@crosspaws/domain/dogs/dog';
import { presenceCollection } from '@crosspaws/domain/presence/presence';
import { sharingChoiceSchema } from '@crosspaws/domain/presence/sharing';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getDocumentRef } from '../core/firestore';
import { listFriendIds } from '../friends/friend-queries';

const MAX_ENDED_ID_COUNT = 20;

/** Holds the dogs and the audience too, because Presence is absent while the owner is near home. */
const periodSchema = z.object({
  sharingId: idSchema,
  dogs: z.array(dogSummarySchema),
  visibility: sharingChoiceSchema.shape.visibility,
  viewerIds: z.array(idSchema),
  offset: z.object({ distanceM: z.number(), bearingDeg: z.number() }),
  /** On the phone's clock. */
  lastFixAt: timestampSchema,
  expiresAt: timestampSchema,
});

/** Server-only. `id` is the uid. */
const sharingRecordSchema = z.object({
  id: idSchema,
  period: periodSchema.nullable(),
  /** Oldest first. A start that arrives after its own stop finds its id here. */
  endedSharingIds: z.array(idSchema),
});

export type SharingPeriod = z.infer<typeof periodSchema>;
type SharingRecord = z.infer<typeof sharingRecordSchema>;
type Audience = Pick<SharingPeriod, 'visibility' | 'viewerIds'>;

export const sharingPeriodCollection = defineCollection('sharingPeriods', sharingRecordSchema);

export interface SharingTransaction {
  db: Firestore;
  transaction: Transaction;
  record: SharingRecord;
}

/** Reading the user's record first serialises every change to their sharing. */
export function runSharingTransaction<T>(
  db: Firestore,
  uid: string,
  update: (sharing: SharingTransaction) => Promise<T>,
): Promise<T> {
  return db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getDocumentRef(db, sharingPeriodCollection, uid));
    const record = snapshot.data() ?? { id: uid, period: null, endedSharingIds: [] };
    return update({ db, transaction, record });
  });
}

export function writeRecord(
  { db, transaction, record }: SharingTransaction,
  changes: Partial<SharingRecord>,
): void {
  transaction.set(getDocumentRef(db, sharingPeriodCollection, record.id), {
    ...record,
    ...changes,
  });
}

export function appendEndedId({ endedSharingIds }: SharingRecord, sharingId: string): string[] {
  return [...new Set([...endedSharingIds, sharingId])].slice(-MAX_ENDED_ID_COUNT);
}

export async function readAudience(
  { db, transaction, record }: SharingTransaction,
  visibility: Audience['visibility'],
): Promise<Audience> {
  if (visibility === 'public') return { visibility, viewerIds: [] };
  return {
    visibility,
    viewerIds: [record.id, ...(await listFriendIds(db, transaction, record.id))],
  };
}

/** Those of `dogIds`, which must not be empty, that exist and belong to the user. */
export async function readOwnDogs(
  { db, transaction, record }: SharingTransaction,
  dogIds: string[],
): Promise<DogSummary[]> {
  const snapshots = await transaction.getAll(
    ...dogIds.map((id) => getDocumentRef(db, dogCollection, id)),
  );
  return snapshots
    .flatMap((snapshot) => snapshot.data() ?? [])
    .filter(({ ownerId }) => ownerId === record.id)
    .map(toDogSummary);
}

/** Changes the period and its Presence without moving it or extending its lifetime. */
export async function amendPeriod(
  sharing: SharingTransaction,
  period: SharingPeriod,
  changes: Partial<Audience & Pick<SharingPeriod, 'dogs'>>,
): Promise<{ isPublished: boolean }> {
  const { db, transaction, record } = sharing;
  const presence = await transaction.get(getDocumentRef(db, presenceCollection, record.id));
  writeRecord(sharing, { period: { ...period, ...changes } });
  if (presence.exists) transaction.update(presence.ref, changes);
  return { isPublished: presence.exists };
}

export async function endPeriod(sharing: SharingTransaction): Promise<void> {
  const { db, transaction, record } = sharing;
  // Account deletion may already have removed the settings.
  const settings = await transaction.get(getDocumentRef(db, settingsCollection, record.id));
  if (settings.exists) transaction.update(settings.ref, { shareLocation: false });
  transaction.delete(getDocumentRef(db, presenceCollection, record.id));
  if (!record.period) return;
  writeRecord(sharing, {
    period: null,
    endedSharingIds: appendEndedId(record, record.period.sharingId),
  });
}
