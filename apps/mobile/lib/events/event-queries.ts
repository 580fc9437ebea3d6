import { eventCollection, type EventRecord } from '@crosspaws/domain/events/event';
import type { Area } from '@crosspaws/domain/geo/tiles';
import type { DocumentQuery, ListQuery } from '../firebase/live-query';
import { restrictToPeriod, type Period } from '../gatherings/gathering-queries';

const collection = eventCollection;

export function getNearbyEventsQuery(area: Area, now: number): ListQuery<EventRecord> {
  return restrictToPeriod(
    { collection, filters: [], areas: [area], cacheKey: 'events/nearby' },
    'upcoming',
    now,
  );
}

export function getMemberEventsQuery(
  uid: string,
  period: Period,
  now: number,
): ListQuery<EventRecord> {
  return restrictToPeriod(
    { collection, filters: [['memberIds', 'array-contains', uid]], cacheKey: `events/${period}` },
    period,
    now,
  );
}

export function getEventQuery(eventId: string): DocumentQuery<EventRecord> {
  return { collection, id: eventId };
}
