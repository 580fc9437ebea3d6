import type { NotificationType } from '@crosspaws/domain/notifications/content';
import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import type { BlockedGuestWarning } from '../gatherings/blocked-guests';
import { queueNotification, type NotificationRequest } from '../notifications/queue-notification';

interface WalkNotification extends Pick<NotificationRequest, 'causeId' | 'actorId' | 'audience'> {
  type: Extract<NotificationType, `walk-${string}`>;
  walk: PlannedWalk;
}

export function buildWalkNotification({ walk, ...request }: WalkNotification): NotificationRequest {
  return {
    ...request,
    params: { placeName: walk.placeName, startAt: walk.startAt },
    target: { type: 'planned-walk', id: walk.id },
  };
}

export function queueWalkNotification(
  context: ServerContext,
  transaction: Transaction,
  notification: WalkNotification,
): void {
  queueNotification(context, transaction, buildWalkNotification(notification));
}

/** Opens the host's profile, because the guests can no longer read `walk`. */
export function notifyRemovedGuests(
  context: ServerContext,
  transaction: Transaction,
  walk: PlannedWalk,
  guestIds: string[],
): void {
  const request = buildWalkNotification({
    type: 'walk-removed',
    walk,
    causeId: `${walk.id}/${context.now}`,
    actorId: walk.hostId,
    audience: { uids: guestIds },
  });
  queueNotification(context, transaction, {
    ...request,
    target: { type: 'owner', id: walk.hostId },
  });
}

/** Has no actor, because a notification is never delivered across a block. */
export function warnOfBlockedGuest(
  context: ServerContext,
  transaction: Transaction,
  walk: PlannedWalk,
  { guestId, blockerIds }: BlockedGuestWarning,
): void {
  queueWalkNotification(context, transaction, {
    type: 'walk-blocked-guest',
    walk,
    causeId: `${walk.id}/${guestId}`,
    actorId: null,
    audience: { uids: blockerIds },
  });
}
