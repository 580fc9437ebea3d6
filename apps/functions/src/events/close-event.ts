import type { InputOf } from '@crosspaws/domain/core/contract';
import {
  eventCollection,
  eventSummaryCollection,
  getEventStatus,
  isEventClosed,
  type cancelEventContract,
  type EventRecord,
} from '@crosspaws/domain/events/event';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext, ServerContext } from '../core/context';
import { deleteMatches, getCollection, getDocumentRef, requireData } from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import { assertHost } from '../gatherings/gathering-rules';
import { assertEventNotClosed, writeEvent } from './event-documents';
import { queueEventNotification } from './event-notification';

/** The notification has no actor, so that it is delivered even if the host deletes their account. */
function notifyOfCancellation(
  context: ServerContext,
  transaction: Transaction,
  event: EventRecord,
): void {
  queueEventNotification(context, transaction, {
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
    notifyOfCancellation(context, transaction, event);
  });
}

export async function removeEvent(context: ServerContext, eventId: string): Promise<void> {
  const eventRef = getDocumentRef(context.db, eventCollection, eventId);
  await context.db.runTransaction(async (transaction) => {
    const event = (await transaction.get(eventRef)).data();
    if (!event) return;
    transaction.delete(eventRef);
    transaction.delete(getDocumentRef(context.db, eventSummaryCollection, eventId));
    if (!isEventClosed(event, context.now)) notifyOfCancellation(context, transaction, event);
  });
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
