import { randomBytes } from 'node:crypto';
import { settingsCollection } from '@crosspaws/domain/account/settings';
import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { dogCollection, toDogSummary, type DogSummary } from '@crosspaws/domain/dogs/dog';
import { presenceCollection, type Presence } from '@crosspaws/domain/presence/presence';
import { PRESENCE_LIFETIME_MS, type SharingStatus } from '@crosspaws/domain/presence/sharing';
import { getDocumentRef } from '../core/firestore';
import {
  writeRecord,
  type SharingPeriod,
  type SharingRecord,
  type SharingTransaction,
} from './sharing-record';

const MAX_ENDED_ID_COUNT = 20;
/** The rules accept only ids of this length, in hexadecimal. */
const PRESENCE_ID_BYTE_COUNT = 16;
const SWEEP_SLOT_COUNT = PRESENCE_LIFETIME_MS / MINUTE_MS;

export function createPresenceId(): string {
  return randomBytes(PRESENCE_ID_BYTE_COUNT).toString('hex');
}

/**
 * The minute of `timestamp` in a cycle as long as a Presence's lifetime. The sweep queries this
 * instead of a time, because an index on a sequential field allows only 500 writes a second.
 */
export function getSweepSlot(timestamp: number): number {
  return Math.floor(timestamp / MINUTE_MS) % SWEEP_SLOT_COUNT;
}

export function toSharingStatus({ dogs, visibility, presenceId }: SharingPeriod): SharingStatus {
  return { dogIds: dogs.map(({ id }) => id), visibility, isHiddenNearHome: presenceId === null };
}

export function appendEndedId({ endedSharingIds }: SharingRecord, sharingId: string): string[] {
  return [...new Set([...endedSharingIds, sharingId])].slice(-MAX_ENDED_ID_COUNT);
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

/** Makes `next` the user's only Presence. The caller keeps `period.presenceId` equal to its id. */
export function replacePresence(sharing: SharingTransaction, next: Presence | undefined): void {
  const { db, transaction, presence } = sharing;
  if (presence && presence.id !== next?.id) {
    transaction.delete(getDocumentRef(db, presenceCollection, presence.id));
  }
  if (next) transaction.set(getDocumentRef(db, presenceCollection, next.id), next);
  sharing.presence = next;
}

/** Changes the period and its Presence without moving it or extending its lifetime. */
export function amendPeriod(
  sharing: SharingTransaction,
  changes: Partial<Pick<SharingPeriod, 'dogs' | 'visibility' | 'home' | 'presenceId'>>,
): void {
  const { record, presence } = sharing;
  if (!record.period) return;
  const period = { ...record.period, ...changes };
  const { presenceId: id, dogs, visibility } = period;
  writeRecord(sharing, { period });
  const isPublic = visibility === 'public';
  replacePresence(sharing, presence && id ? { ...presence, id, dogs, isPublic } : undefined);
}

/** Like `amendPeriod`, but moves Presence to a new id, which ends every listener's access. */
export function revokePresenceId(
  sharing: SharingTransaction,
  changes: Partial<Pick<SharingPeriod, 'dogs' | 'visibility'>> = {},
): void {
  amendPeriod(sharing, { ...changes, presenceId: sharing.presence ? createPresenceId() : null });
}

export async function endPeriod(sharing: SharingTransaction): Promise<void> {
  const { db, transaction, record } = sharing;
  // Account deletion may already have removed the settings.
  const settings = await transaction.get(getDocumentRef(db, settingsCollection, record.id));
  if (settings.exists) transaction.update(settings.ref, { shareLocation: false });
  if (!record.period) return;
  replacePresence(sharing, undefined);
  writeRecord(sharing, {
    period: null,
    endedSharingIds: appendEndedId(record, record.period.sharingId),
  });
}
