import type { EventRecord } from '@crosspaws/domain/events/event';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import type { BlockedGuestWarning } from '../gatherings/blocked-guests';
import { queueNotification, type NotificationRequest } from '../notifications/queue-notification';

interface EventNotification extends Pick<NotificationRequest, 'causeId' | 'actorId' | 'audience'> {
  type: 'event-joined' | 'event-edited' | 'event-cancelled' | 'event-blocked-guest';
  event: EventRecord;
}

export function buildEventNotification({
  event,
  ...request
}: EventNotification): NotificationRequest {
  return {
    ...request,
    params: { title: event.title, startAt: event.startAt },
    target: { type: 'event', id: event.id },
  };
}

export function queueEventNotification(
  context: ServerContext,
  transaction: Transaction,
  notification: EventNotification,
): void {
  queueNotification(context, transaction, buildEventNotification(notification));
}

/** Has no actor, because a notification is never delivered across a block. */
export function warnOfBlockedAttendee(
  context: ServerContext,
  transaction: Transaction,
  event: EventRecord,
  { guestId, blockerIds }: BlockedGuestWarning,
): void {
  queueEventNotification(context, transaction, {
    type: 'event-blocked-guest',
    event,
    causeId: `${event.id}/${guestId}`,
    actorId: null,
    audience: { uids: blockerIds },
  });
}
