import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import {
  eventCollection,
  getEventStatus,
  type setEventAttendanceContract,
} from '@crosspaws/domain/events/event';
import { without } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext, ServerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import { fetchBlockerIds } from '../gatherings/blocked-guests';
import { assertCanContact } from '../moderation/contact-rules';
import { queueRepeatableNotification } from '../notifications/repeatable-notification';
import {
  withdrawNotifications,
  withdrawUnreadableNotifications,
} from '../notifications/sync-notifications';
import { assertEventNotClosed, queryMemberEvents, writeAttendees } from './event-documents';
import { buildEventNotification, warnOfBlockedAttendee } from './event-notification';

async function joinEvent(
  context: CallerContext,
  transaction: Transaction,
  eventId: string,
): Promise<void> {
  const { db, uid, now } = context;
  const event = requireData(await transaction.get(getDocumentRef(db, eventCollection, eventId)));
  if (event.memberIds.includes(uid)) return;

  assertEventNotClosed(event, now);
  if (getEventStatus(event, now) === 'full') throw new CallableError('event-full');
  await assertCanContact(context, transaction, event.hostId);
  const blockerIds = await fetchBlockerIds(context, [...event.memberIds, uid]);

  writeAttendees(context, transaction, event, [...event.attendeeIds, uid]);
  warnOfBlockedAttendee(context, transaction, event, { guestId: uid, blockerIds });
  const notification = buildEventNotification({
    type: 'event-joined',
    event,
    causeId: `${eventId}/${uid}`,
    actorId: uid,
    audience: { uids: [event.hostId] },
  });
  await queueRepeatableNotification(context, transaction, notification);
}

async function leaveEvent(
  context: CallerContext,
  transaction: Transaction,
  eventId: string,
): Promise<void> {
  const { db, uid } = context;
  const event = (await transaction.get(getDocumentRef(db, eventCollection, eventId))).data();
  if (!event?.memberIds.includes(uid)) return;
  if (event.hostId === uid) throw new CallableError('host-cannot-leave');
  writeAttendees(context, transaction, event, without(event.attendeeIds, uid));
}

export async function setEventAttendance(
  context: CallerContext,
  { eventId, isGoing }: InputOf<typeof setEventAttendanceContract>,
): Promise<void> {
  const changeAttendance = isGoing ? joinEvent : leaveEvent;
  await context.db.runTransaction((transaction) => changeAttendance(context, transaction, eventId));
  if (isGoing) return;
  const target = { type: 'event', id: eventId } as const;
  await withdrawNotifications(context, { target, recipientId: context.uid });
  await withdrawNotifications(context, { target, types: ['event-joined'], actorId: context.uid });
}

/** Removes `attendeeId` from the events of `hostId`, which a block hides from them. */
export async function removeAttendee(
  context: ServerContext,
  hostId: string,
  attendeeId: string,
): Promise<void> {
  const attendedEvents = queryMemberEvents(context.db, attendeeId).where('hostId', '==', hostId);
  await updateMatches(attendedEvents, (transaction, event) => {
    writeAttendees(context, transaction, event, without(event.attendeeIds, attendeeId));
  });
  await withdrawUnreadableNotifications(context, attendeeId, 'event', async (eventId) => {
    const event = (await getDocumentRef(context.db, eventCollection, eventId).get()).data();
    return event !== undefined && event.hostId !== hostId;
  });
}
