import { CallableError } from '@crosspaws/domain/core/errors';
import {
  buildAttendance,
  eventCollection,
  isEventClosed,
  type EventRecord,
} from '@crosspaws/domain/events/event';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getCollection, getDocumentRef } from '../core/firestore';

/** The events that `uid` hosts or attends. */
export function queryMemberEvents(db: Firestore, uid: string) {
  return getCollection(db, eventCollection).where('memberIds', 'array-contains', uid);
}

export function assertEventNotClosed(event: EventRecord, now: number): void {
  if (isEventClosed(event, now)) throw new CallableError('event-closed');
}

export function writeAttendees(
  { db, now }: ServerContext,
  transaction: Transaction,
  event: EventRecord,
  attendeeIds: string[],
): void {
  transaction.update(
    getDocumentRef(db, eventCollection, event.id),
    buildAttendance(event, attendeeIds, now),
  );
}
