import type { Home } from '../account/privacy-zone';
import type { ServerContext } from '../core/context';
import { amendPeriod, endPeriod, readOwnDogs, revokePresenceId } from './sharing-period';
import { runSharingTransaction, writeRecord, type SharingTransaction } from './sharing-record';

/** Call it for the blocker after a block has committed. Applies to the next period too. */
export function restrictSharingToFriends({ db }: ServerContext, uid: string): Promise<void> {
  return runSharingTransaction(db, uid, (sharing) => {
    writeRecord(sharing, { defaultVisibility: 'friends' });
    revokePresenceId(sharing, { visibility: 'friends' });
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
    else amendPeriod(sharing, { dogs });
  });
}

/** Hides the owner until their next update, because the trail may cross the new privacy zone. */
export function applyHomeChange(
  sharing: SharingTransaction,
  home: Pick<Home, 'privacyZoneCenter' | 'homeArea'>,
): void {
  amendPeriod(sharing, { home, presenceId: null });
}
