import { invitationCollection } from '@crosspaws/domain/planned-walks/invitation';
import { getWalkStatus, type PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { difference, omit } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { deleteMatches, queryByField } from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import { withdrawHostNotifications } from './sync-walk-notifications';
import { queryJoinedWalks, writeWalk } from './walk-documents';
import { notifyRemovedGuests, queueWalkNotification } from './walk-notification';

export function omitGuests(walk: PlannedWalk, guestIds: string[]): PlannedWalk {
  return {
    ...walk,
    participantIds: difference(walk.participantIds, guestIds),
    dogIdsByGuestId: omit(walk.dogIdsByGuestId, guestIds),
  };
}

function deleteInvitations(db: Firestore, hostId: string, guestId: string): Promise<void> {
  const invitations = queryByField(db, invitationCollection, 'inviteeId', guestId);
  return deleteMatches(invitations.where('hostId', '==', hostId));
}

/** Finished and cancelled walks are included, because they and their chats stay readable. */
function querySharedWalks(db: Firestore, hostId: string, guestId: string) {
  return queryJoinedWalks(db, guestId).where('hostId', '==', hostId);
}

export async function removeBlockedGuest(
  context: ServerContext,
  hostId: string,
  guestId: string,
): Promise<void> {
  await deleteInvitations(context.db, hostId, guestId);
  await updateMatches(querySharedWalks(context.db, hostId, guestId), (transaction, walk) => {
    writeWalk(context, transaction, omitGuests(walk, [guestId]));
  });
  await withdrawHostNotifications(context, hostId, guestId, { keepsPublicWalks: false });
}

/** Removes `guestId` from the host's walks that are not public, and notifies both of each planned one. */
export async function removeFormerFriend(
  context: ServerContext,
  hostId: string,
  guestId: string,
): Promise<void> {
  await deleteInvitations(context.db, hostId, guestId);
  await updateMatches(querySharedWalks(context.db, hostId, guestId), (transaction, walk) => {
    if (walk.visibility === 'public' || !walk.participantIds.includes(guestId)) return;
    writeWalk(context, transaction, omitGuests(walk, [guestId]));
    if (getWalkStatus(walk, context.now) !== 'planned') return;

    notifyRemovedGuests(context, transaction, walk, [guestId]);
    queueWalkNotification(context, transaction, {
      type: 'walk-guest-removed',
      walk,
      causeId: `${walk.id}/${guestId}/${context.now}`,
      actorId: guestId,
      audience: { uids: [hostId] },
    });
  });
  await withdrawHostNotifications(context, hostId, guestId, { keepsPublicWalks: true });
}
