import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { PRESENCE_LIFETIME_MS } from '@crosspaws/domain/presence/sharing';
import type { ServerContext } from '../core/context';
import { getCollection, iteratePages } from '../core/firestore';
import { endPeriod, getSweepSlot } from './sharing-period';
import { runSharingTransaction, sharingPeriodCollection, writeRecord } from './sharing-record';

/** Ends the user's period, whichever it is, and deletes their Presence. Idempotent. */
export function endSharing({ db }: ServerContext, uid: string): Promise<void> {
  return runSharingTransaction(db, uid, endPeriod);
}

/** An active period keeps its slot, which recurs before it can expire. */
function sweepPeriod({ db, now }: ServerContext, uid: string): Promise<void> {
  return runSharingTransaction(db, uid, async (sharing) => {
    const { period } = sharing.record;
    if (!period) return;
    if (period.expiresAt <= now) return endPeriod(sharing);

    const isIdle = period.expiresAt <= now + PRESENCE_LIFETIME_MS - MINUTE_MS;
    const sweepSlot = getSweepSlot(period.expiresAt);
    if (isIdle && sweepSlot !== period.sweepSlot) {
      writeRecord(sharing, { period: { ...period, sweepSlot } });
    }
  });
}

/** Queries periods, not Presence, because an owner who is hidden near home has no Presence. */
export async function sweepPresence(context: ServerContext): Promise<void> {
  const slots = [getSweepSlot(context.now - MINUTE_MS), getSweepSlot(context.now)];
  const records = getCollection(context.db, sharingPeriodCollection);
  for await (const page of iteratePages(records.where('period.sweepSlot', 'in', slots))) {
    await Promise.all(page.map(({ id }) => sweepPeriod(context, id)));
  }
}
