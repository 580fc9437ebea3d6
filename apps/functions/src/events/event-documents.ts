import { CallableError } from '@crosspaws/domain/core/errors';
import {
  buildAttendance,
  eventCollection,
  eventSummaryCollection,
  isEventClosed,
  toEventSummary,
  type EventRecord,
} from '@crosspaws/domain/events/event';
import { hasEnded } from '@crosspaws/domain/gatherings/gathering';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection, getDocumentRef } from '../core/firestore';

/** The events that `uid` hosts or attends. */
export function queryMemberEvents(db: Firestore, uid: string) {
  return getCollection(db, eventCollection).where('memberIds', 'array-contains', uid);
}

export function assertEventNotClosed(event: EventRecord, now: number): void {
  if (isEventClosed(event, now)) throw new CallableError('event-closed');
}

/** Mirrors the read rules of an event and of its summary, except for blocks. */
export function canViewEvent({ uid, now }: CallerContext, event: EventRecord): boolean {
  return event.memberIds.includes(uid) || !hasEnded(event, now);
}

/** Writes `event` with its summary. */
export function writeEvent(
  { db }: ServerContext,
  transaction: Transaction,
  event: EventRecord,
): void {
  const summaryRef = getDocumentRef(db, eventSummaryCollection, event.id);
  transaction.set(getDocumentRef(db, eventCollection, event.id), event);
  transaction.set(summaryRef, toEventSummary(event));
}

export function writeAttendees(
  context: ServerContext,
  transaction: Transaction,
  event: EventRecord,
  attendeeIds: string[],
): void {
  writeEvent(context, transaction, {
    ...event,
    ...buildAttendance(event, attendeeIds, context.now),
  });
}
