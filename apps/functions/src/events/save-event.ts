import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import {
  eventCollection,
  getEventStatus,
  type createEventContract,
  type EventRecord,
  type updateEventContract,
} from '@crosspaws/domain/events/event';
import { isEqual, pick } from 'es-toolkit';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { createOnce } from '../core/write-receipts';
import { invalidateArea } from '../gatherings/agenda-revisions';
import {
  assertHost,
  assertPublishable,
  buildGathering,
  updateDerivedFields,
} from '../gatherings/gathering-rules';
import { reviseNotifications } from '../notifications/sync-notifications';
import { assertEventNotClosed, writeEvent } from './event-documents';
import { queueEventNotification } from './event-notification';

export async function createEvent(
  context: CallerContext,
  input: InputOf<typeof createEventContract>,
): Promise<void> {
  const target = { collection: eventCollection, id: input.id, ownerField: 'hostId' } as const;
  await createOnce(context, target, async (transaction) => {
    const event: EventRecord = {
      ...buildGathering(context, input),
      status: 'open',
      attendeeIds: [],
      memberIds: [context.uid],
      type: input.type,
      title: input.title,
      capacity: input.capacity,
    };
    await assertPublishable(context, event);
    writeEvent(context, transaction, event);
    invalidateArea(context.db, transaction, 'event', event);
  });
}

export async function updateEvent(
  context: CallerContext,
  { id, changes }: InputOf<typeof updateEventContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const { place, ...details } = changes;
  const eventRef = getDocumentRef(db, eventCollection, id);
  await db.runTransaction(async (transaction) => {
    const savedEvent = requireData(await transaction.get(eventRef));
    assertHost(context, savedEvent);
    const event = updateDerivedFields(context, { ...savedEvent, ...details }, place);
    if (isEqual(event, savedEvent)) return;

    assertEventNotClosed(savedEvent, now);
    await assertPublishable(context, event, savedEvent);
    if (event.capacity !== null && event.capacity < event.attendeeIds.length) {
      throw new CallableError('capacity-below-attendance');
    }

    writeEvent(context, transaction, { ...event, status: getEventStatus(event, now) });
    if (place || event.endAt !== savedEvent.endAt) invalidateArea(db, transaction, 'event', event);
    queueEventNotification(context, transaction, {
      type: 'event-edited',
      event,
      causeId: `${event.id}/${now}`,
      actorId: uid,
      audience: { uids: event.attendeeIds },
    });
  });
  if (!details.title && !details.startAt) return;
  const target = { type: 'event', id } as const;
  await reviseNotifications(context, { target }, pick(details, ['title', 'startAt']));
}
