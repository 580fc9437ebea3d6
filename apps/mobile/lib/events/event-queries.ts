import {
  eventCollection,
  eventSummaryCollection,
  type EventRecord,
} from '@crosspaws/domain/events/event';
import type { Area } from '@crosspaws/domain/geo/tiles';
import type { DocumentQuery, Filter, ListQuery } from '../firebase/live-query';
import {
  getMemberQuery,
  getNearbySummariesQuery,
  restrictToPeriod,
  type Period,
} from '../gatherings/gathering-queries';

export function getNearbyEventsQuery(area: Area): ListQuery<EventRecord> {
  return {
    ...getNearbySummariesQuery(eventSummaryCollection, 'event', area),
    cacheKey: 'events/nearby',
  };
}

function getMemberFilter(uid: string): Filter<EventRecord> {
  return ['memberIds', 'array-contains', uid];
}

export function getMemberEventsQuery(
  uid: string,
  period: Period,
  now: number,
): ListQuery<EventRecord> {
  return restrictToPeriod(
    { collection: eventCollection, filters: [getMemberFilter(uid)], cacheKey: `events/${period}` },
    period,
    now,
  );
}

export function getMemberEventQuery(eventId: string, uid: string): ListQuery<EventRecord> {
  return getMemberQuery(eventCollection, getMemberFilter(uid), eventId);
}

export function getEventSummaryQuery(eventId: string): DocumentQuery<EventRecord> {
  return { collection: eventSummaryCollection, id: eventId };
}
