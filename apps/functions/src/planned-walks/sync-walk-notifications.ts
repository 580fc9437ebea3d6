import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { listFriendIds } from '../friends/friend-queries';
import {
  reviseBroadcast,
  withdrawNotifications,
  withdrawUnreadableNotifications,
} from '../notifications/sync-notifications';
import { listInviteeIds } from './walk-documents';

/** Makes the notifications of an edited walk state its place and time, to its audience only. */
export async function syncWalkNotifications(context: ServerContext, walkId: string): Promise<void> {
  const { db } = context;
  const walk = (await getDocumentRef(db, plannedWalkCollection, walkId).get()).data();
  if (!walk) return;
  const target = { type: 'planned-walk', id: walkId } as const;

  // The withdrawal goes first, so that nobody outside the audience learns the new place or time.
  if (walk.visibility !== 'public') {
    const exceptRecipientIds = await db.runTransaction(async (transaction) => [
      ...walk.participantIds,
      ...(await listInviteeIds(db, transaction, walkId)),
      ...(walk.visibility === 'private' ? [] : await listFriendIds(db, transaction, walk.hostId)),
    ]);
    await withdrawNotifications(context, { target, exceptRecipientIds });
  }
  await reviseBroadcast(
    context,
    walk.hostId,
    { target },
    { placeName: walk.placeName, startAt: walk.startAt },
  );
}

/** For a guest who left the walk, or whose invitation ended. */
export async function withdrawGuestNotifications(
  context: ServerContext,
  walkId: string,
  guestId: string,
): Promise<void> {
  const target = { type: 'planned-walk', id: walkId } as const;
  await withdrawNotifications(context, { target, recipientId: guestId });
  await withdrawNotifications(context, { target, types: ['walk-joined'], actorId: guestId });
}

/** Withdraws what `guestId` was told of the host's walks. A former friend keeps the public ones. */
export function withdrawHostNotifications(
  context: ServerContext,
  hostId: string,
  guestId: string,
  { keepsPublicWalks }: { keepsPublicWalks: boolean },
): Promise<void> {
  return withdrawUnreadableNotifications(context, guestId, 'planned-walk', async (walkId) => {
    const walk = (await getDocumentRef(context.db, plannedWalkCollection, walkId).get()).data();
    if (!walk) return false;
    return walk.hostId !== hostId || (keepsPublicWalks && walk.visibility === 'public');
  });
}
