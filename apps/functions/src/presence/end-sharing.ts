import type { ServerContext } from '../core/context';
import { getCollection, iteratePages } from '../core/firestore';
import { endPeriod, runSharingTransaction, sharingPeriodCollection } from './sharing-record';

/** Ends the user's period, whichever it is, and deletes their Presence. Idempotent. */
export function endSharing({ db }: ServerContext, uid: string): Promise<void> {
  return runSharingTransaction(db, uid, endPeriod);
}

function endIfExpired({ db, now }: ServerContext, uid: string): Promise<void> {
  return runSharingTransaction(db, uid, async (sharing) => {
    // The user may have started a new period since the sweep's query.
    const { period } = sharing.record;
    if (period && period.expiresAt <= now) await endPeriod(sharing);
  });
}

/** Queries periods, not Presence, because an owner who is hidden near home has no Presence. */
export async function sweepPresence(context: ServerContext): Promise<void> {
  const records = getCollection(context.db, sharingPeriodCollection);
  for await (const page of iteratePages(records.where('period.expiresAt', '<=', context.now))) {
    await Promise.all(page.map(({ id }) => endIfExpired(context, id)));
  }
}
