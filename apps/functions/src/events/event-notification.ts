import type { EventRecord } from '@crosspaws/domain/events/event';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { queueNotification, type NotificationRequest } from '../notifications/queue-notification';

interface EventNotification extends Pick<NotificationRequest, 'causeId' | 'actorId' | 'audience'> {
  type: 'event-joined' | 'event-edited' | 'event-cancelled';
  event: EventRecord;
}

export function queueEventNotification(
  context: ServerContext,
  transaction: Transaction,
  { event, ...request }: EventNotification,
): void {
  queueNotification(context, transaction, {
    ...request,
    params: { title: event.title, startAt: event.startAt },
    target: { type: 'event', id: event.id },
  });
}
