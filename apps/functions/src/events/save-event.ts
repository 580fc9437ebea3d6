import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import {
  eventCollection,
  getEventStatus,
  type EventRecord,
  type saveEventContract,
} from '@crosspaws/domain/events/event';
import { isEqual } from 'es-toolkit';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { assertHost, assertPublishable, buildGathering } from '../gatherings/gathering-rules';
import { assertEventNotClosed } from './event-documents';
import { queueEventNotification } from './event-notification';

export async function saveEvent(
  context: CallerContext,
  input: InputOf<typeof saveEventContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const eventRef = getDocumentRef(db, eventCollection, input.id);
  await db.runTransaction(async (transaction) => {
    const savedEvent = (await transaction.get(eventRef)).data();
    if (savedEvent) assertHost(context, savedEvent);
    const event: EventRecord = {
      status: 'open',
      attendeeIds: [],
      memberIds: [uid],
      ...savedEvent,
      ...buildGathering(context, input, savedEvent),
      type: input.type,
      title: input.title,
      capacity: input.capacity,
    };
    if (isEqual(event, savedEvent)) return;

    if (savedEvent) assertEventNotClosed(savedEvent, now);
    await assertPublishable(context, event, savedEvent);
    if (event.capacity !== null && event.capacity < event.attendeeIds.length) {
      throw new CallableError('capacity-below-attendance');
    }

    transaction.set(eventRef, { ...event, status: getEventStatus(event, now) });
    if (!savedEvent) return;
    queueEventNotification(context, transaction, {
      type: 'event-edited',
      event,
      causeId: `${event.id}/${now}`,
      actorId: uid,
      audience: { uids: event.attendeeIds },
    });
  });
}
