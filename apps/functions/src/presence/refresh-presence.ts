import type { ServerContext } from '../core/context';
import {
  amendPeriod,
  endPeriod,
  readAudience,
  readOwnDogs,
  runSharingTransaction,
} from './sharing-record';

/** Call it for both members after a friendship change has committed. Idempotent. */
export function refreshPresenceViewers({ db }: ServerContext, uid: string): Promise<void> {
  return runSharingTransaction(db, uid, async (sharing) => {
    const { period } = sharing.record;
    if (period?.visibility !== 'friends') return;
    await amendPeriod(sharing, period, await readAudience(sharing, 'friends'));
  });
}

/** Call it for the blocker after a block has committed. Idempotent. */
export function restrictSharingToFriends({ db }: ServerContext, uid: string): Promise<void> {
  return runSharingTransaction(db, uid, async (sharing) => {
    const { period } = sharing.record;
    if (period) await amendPeriod(sharing, period, await readAudience(sharing, 'friends'));
  });
}

/** Call it after a dog's edit or deletion has committed. Sharing ends with its last dog. */
export function refreshPresenceDogs({ db }: ServerContext, uid: string): Promise<void> {
  return runSharingTransaction(db, uid, async (sharing) => {
    const { period } = sharing.record;
    if (!period) return;
    const dogIds = period.dogs.map(({ id }) => id);
    const dogs = await readOwnDogs(sharing, dogIds);
    if (dogs.length === 0) await endPeriod(sharing);
    else await amendPeriod(sharing, period, { dogs });
  });
}
