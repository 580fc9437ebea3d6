import { profileCollection } from '@crosspaws/domain/account/profile';
import { isEventClosed } from '@crosspaws/domain/events/event';
import { getWalkStatus } from '@crosspaws/domain/planned-walks/planned-walk';
import type { CallerContext } from '../core/context';
import { getDocumentRef, listData } from '../core/firestore';
import { removeAttendee } from '../events/event-attendance';
import { queryMemberEvents } from '../events/event-documents';
import { warnOfBlockedAttendee } from '../events/event-notification';
import { removeBlockedGuest } from '../planned-walks/remove-guest';
import { queryJoinedWalks } from '../planned-walks/walk-documents';
import { warnOfBlockedGuest } from '../planned-walks/walk-notification';
import { invalidateAgendas } from './agenda-revisions';

/** Warns the caller of the gatherings of other hosts that they and `blockedId` have both joined. */
async function warnOfSharedGatherings(context: CallerContext, blockedId: string): Promise<void> {
  const { db, uid, now } = context;
  const walks = listData(await queryJoinedWalks(db, uid).where('endAt', '>', now).get()).filter(
    (walk) => walk.participantIds.includes(blockedId) && getWalkStatus(walk, now) === 'planned',
  );
  const events = listData(await queryMemberEvents(db, uid).where('endAt', '>', now).get()).filter(
    (event) => event.memberIds.includes(blockedId) && !isEventClosed(event, now),
  );
  const warning = { guestId: blockedId, blockerIds: [uid] };
  await db.runTransaction(async (transaction) => {
    for (const walk of walks) warnOfBlockedGuest(context, transaction, walk, warning);
    for (const event of events) warnOfBlockedAttendee(context, transaction, event, warning);
  });
}

/** Run after the caller's block of `ownerId` was created or deleted. It is safe to repeat. */
export async function applyBlockToGatherings(
  context: CallerContext,
  ownerId: string,
  isBlocked: boolean,
): Promise<void> {
  const { db, uid } = context;
  if (isBlocked) {
    for (const [hostId, guestId] of [
      [uid, ownerId],
      [ownerId, uid],
    ]) {
      await removeBlockedGuest(context, hostId, guestId);
      await removeAttendee(context, hostId, guestId);
    }
    await warnOfSharedGatherings(context, ownerId);
  }
  await db.runTransaction(async (transaction) => {
    // Without a profile, nothing would ever delete the revision.
    const { exists } = await transaction.get(getDocumentRef(db, profileCollection, ownerId));
    if (exists) invalidateAgendas(db, transaction, [uid, ownerId]);
  });
}
