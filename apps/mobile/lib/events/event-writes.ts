import { getChanges } from '@crosspaws/domain/core/changes';
import {
  buildAttendance,
  cancelEventContract,
  createEventContract,
  eventCollection,
  setEventAttendanceContract,
  updateEventContract,
  type EventRecord,
} from '@crosspaws/domain/events/event';
import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';
import { omit } from 'es-toolkit/object/omit';
import { getServerNow } from '../clock/server-clock';
import {
  getDerivedChanges,
  predictDerivedFields,
  toPlaceInput,
} from '../gatherings/gathering-form';
import { i18n } from '../i18n/i18n';
import { buildCallWrite, describeCreation, describeUpdate, type Write } from '../offline/write';
import type { EventFormValues } from './event-form';

function getWriteTitle(action: 'save' | 'cancel' | 'join' | 'leave', title: string): string {
  return i18n.t(`writes.${action}`, { ns: 'events', title });
}

export function buildEventCreation(
  { id, hostId }: Pick<EventRecord, 'id' | 'hostId'>,
  values: EventFormValues,
): Write {
  const { place, ...details } = values;
  const creation = describeCreation(eventCollection, {
    ...details,
    ...predictDerivedFields(values),
    id,
    hostId,
    createdAt: getServerNow(),
    status: 'open',
    attendeeIds: [],
    unnamedGuestCount: 0,
    memberIds: [hostId],
  });
  return buildCallWrite(
    createEventContract,
    { ...details, id, place: toPlaceInput(place) },
    {
      title: getWriteTitle('save', values.title),
      text: values.note,
      optimisticUpdates: [creation],
    },
  );
}

export function buildEventUpdate(initialEvent: EventRecord, values: EventFormValues): Write {
  const { id } = initialEvent;
  const changes = getChanges(initialEvent, omit(values, ['place']));
  const { placeChange, derivedChanges } = getDerivedChanges(initialEvent, values);
  const update = describeUpdate(eventCollection, id, { ...changes, ...derivedChanges });
  return buildCallWrite(
    updateEventContract,
    { id, changes: { ...changes, ...placeChange } },
    { title: getWriteTitle('save', values.title), text: values.note, optimisticUpdates: [update] },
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
  const fields = isRejectionExpected ? {} : buildAttendance(event, attendeeIds, getServerNow());
  const update = describeUpdate(eventCollection, event.id, fields);
  // The members' document is unreadable until the join commits, so the summary stands in for it.
  const creation = describeCreation(eventCollection, { ...event, ...fields });
  return buildCallWrite(
    setEventAttendanceContract,
    { eventId: event.id, isGoing },
    {
      title: getWriteTitle(isGoing ? 'join' : 'leave', event.title),
      optimisticUpdates: isGoing && !isRejectionExpected ? [update, creation] : [update],
    },
  );
}
