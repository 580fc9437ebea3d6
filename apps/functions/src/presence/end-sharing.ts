import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { presenceCollection } from '@crosspaws/domain/presence/presence';
import { PRESENCE_LIFETIME_MS } from '@crosspaws/domain/presence/sharing';
import type { ServerContext } from '../core/context';
import { getCollection, getDocumentRef, iteratePages } from '../core/firestore';
import { endPeriod, getSweepSlot } from './sharing-period';
import {
  runSharingTransaction,
  sharingPeriodCollection,
  writeRecord,
  type SharingRecord,
} from './sharing-record';

/** Ends the user's period, whichever it is, and deletes their Presence. Idempotent. */
export function endSharing({ db }: ServerContext, uid: string): Promise<void> {
  return runSharingTransaction(db, uid, endPeriod);
}

function isIdle(expiresAt: number, now: number): boolean {
  return expiresAt <= now + PRESENCE_LIFETIME_MS - MINUTE_MS;
}

/** Costs one read, where the transaction costs two and delays the owner's updates. */
async function hasActivePresence({ db, now }: ServerContext, { period }: SharingRecord) {
  if (!period?.presenceId) return false;
  const presence = (await getDocumentRef(db, presenceCollection, period.presenceId).get()).data();
  return presence !== undefined && !isIdle(presence.expiresAt, now);
}

/** An active period keeps its slot, which recurs before it can expire. */
async function sweepPeriod(context: ServerContext, record: SharingRecord): Promise<void> {
  if (await hasActivePresence(context, record)) return;
  const { db, now } = context;
  await runSharingTransaction(db, record.id, async (sharing) => {
    const { period } = sharing.record;
    if (!period) return;
    if (period.expiresAt <= now) return endPeriod(sharing);

    const sweepSlot = getSweepSlot(period.expiresAt);
    if (isIdle(period.expiresAt, now) && sweepSlot !== period.sweepSlot) {
      writeRecord(sharing, { period: { ...period, sweepSlot } });
    }
  });
}

/** Queries periods, not Presence, because an owner who is hidden near home has no Presence. */
export async function sweepPresence(context: ServerContext): Promise<void> {
  const slots = [getSweepSlot(context.now - MINUTE_MS), getSweepSlot(context.now)];
  const records = getCollection(context.db, sharingPeriodCollection);
  for await (const page of iteratePages(records.where('period.sweepSlot', 'in', slots))) {
    await Promise.all(page.map((snapshot) => sweepPeriod(context, snapshot.data())));
  }
}
