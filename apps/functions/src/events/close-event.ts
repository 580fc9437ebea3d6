import type { InputOf } from '@crosspaws/domain/core/contract';
import {
  eventCollection,
  eventSummaryCollection,
  getEventStatus,
  isEventClosed,
  type cancelEventContract,
  type EventRecord,
} from '@crosspaws/domain/events/event';
import type { CallerContext, ServerContext } from '../core/context';
import { deleteMatches, getCollection, getDocumentRef, requireData } from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import { assertHost } from '../gatherings/gathering-rules';
import { queueNotification } from '../notifications/queue-notification';
import { withdrawNotifications } from '../notifications/sync-notifications';
import { assertEventNotClosed, writeEvent } from './event-documents';
import { buildEventNotification } from './event-notification';

/** The notification has no actor, so that it is delivered even if the host deletes their account. */
function buildCancellationNotice(event: EventRecord) {
  return buildEventNotification({
    type: 'event-cancelled',
    event,
    causeId: event.id,
    actorId: null,
    audience: { uids: event.attendeeIds },
  });
}

export async function cancelEvent(
  context: CallerContext,
  { eventId }: InputOf<typeof cancelEventContract>,
): Promise<void> {
  const eventRef = getDocumentRef(context.db, eventCollection, eventId);
  await context.db.runTransaction(async (transaction) => {
    const event = requireData(await transaction.get(eventRef));
    assertHost(context, event);
    if (event.status === 'cancelled') return;
    assertEventNotClosed(event, context.now);
    writeEvent(context, transaction, { ...event, status: 'cancelled' });
    queueNotification(context, transaction, buildCancellationNotice(event));
  });
}

export async function removeEvent(context: ServerContext, eventId: string): Promise<void> {
  const eventRef = getDocumentRef(context.db, eventCollection, eventId);
  await context.db.runTransaction(async (transaction) => {
    const event = (await transaction.get(eventRef)).data();
    if (!event) return;
    transaction.delete(eventRef);
    transaction.delete(getDocumentRef(context.db, eventSummaryCollection, eventId));
    if (isEventClosed(event, context.now)) return;
    queueNotification(context, transaction, {
      ...buildCancellationNotice(event),
      type: 'event-cancelled',
      params: { title: null, startAt: event.startAt },
      target: { type: 'event-list', id: eventId },
    });
  });
  await withdrawNotifications(context, { target: { type: 'event', id: eventId } });
}

export async function closeEndedEvents({ db, now }: ServerContext): Promise<void> {
  await deleteMatches(getCollection(db, eventSummaryCollection).where('endAt', '<=', now));

  const endedEvents = getCollection(db, eventCollection)
    .where('status', 'in', ['open', 'full'])
    .where('endAt', '<=', now);
  await updateMatches(endedEvents, (transaction, event) => {
    transaction.update(getDocumentRef(db, eventCollection, event.id), {
      status: getEventStatus(event, now),
    });
  });
}
