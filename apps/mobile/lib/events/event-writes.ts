import {
  buildAttendance,
  cancelEventContract,
  eventCollection,
  saveEventContract,
  setEventAttendanceContract,
  type EventRecord,
} from '@crosspaws/domain/events/event';
import { union, without } from 'es-toolkit/array';
import { predictDerivedFields, toPlaceInput } from '../gatherings/gathering-form';
import { i18n } from '../i18n/i18n';
import { buildCallWrite, describeCreation, describeUpdate, type Write } from '../offline/write';
import type { EventFormValues } from './event-form';

function getWriteTitle(action: 'save' | 'cancel' | 'join' | 'leave', title: string): string {
  return i18n.t(`writes.${action}`, { ns: 'events', title });
}

export function buildEventSave(
  { id, hostId }: Pick<EventRecord, 'id' | 'hostId'>,
  values: EventFormValues,
  savedEvent: EventRecord | null,
): Write {
  const { place, ...details } = values;
  const fields = { ...details, ...predictDerivedFields(values, savedEvent) };
  const optimisticUpdate = savedEvent
    ? describeUpdate(eventCollection, id, fields)
    : describeCreation(eventCollection, {
        ...fields,
        id,
        hostId,
        createdAt: Date.now(),
        status: 'open',
        attendeeIds: [],
        memberIds: [hostId],
      });
  return buildCallWrite(
    saveEventContract,
    { ...details, id, place: toPlaceInput(place) },
    {
      title: getWriteTitle('save', details.title),
      text: details.note,
      optimisticUpdates: [optimisticUpdate],
    },
  );
}

export function buildEventCancellation({ id, title }: EventRecord): Write {
  const optimisticUpdates = [describeUpdate(eventCollection, id, { status: 'cancelled' })];
  return buildCallWrite(
    cancelEventContract,
    { eventId: id },
    { title: getWriteTitle('cancel', title), optimisticUpdates },
  );
}

export function buildAttendanceChange(event: EventRecord, uid: string, isGoing: boolean): Write {
  const attendeeIds = isGoing ? union(event.attendeeIds, [uid]) : without(event.attendeeIds, uid);
  // A join of a full event is sent in case an attendee left, but it must not appear as accepted.
  const isRejectionExpected = isGoing && event.status === 'full';
  const fields = isRejectionExpected ? {} : buildAttendance(event, attendeeIds, Date.now());
  return buildCallWrite(
    setEventAttendanceContract,
    { eventId: event.id, isGoing },
    {
      title: getWriteTitle(isGoing ? 'join' : 'leave', event.title),
      optimisticUpdates: [describeUpdate(eventCollection, event.id, fields)],
    },
  );
}
