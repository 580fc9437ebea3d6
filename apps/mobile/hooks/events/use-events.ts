import {
  getEventSummaryQuery,
  getMemberEventQuery,
  getMemberEventsQuery,
  getNearbyEventsQuery,
} from '../../lib/events/event-queries';
import { mergeLiveLists, useLiveList } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useAgendaArea } from '../gatherings/use-agenda-area';
import { useGathering } from '../gatherings/use-gathering';
import { useMemberList } from '../gatherings/use-member-list';

/** Nearby events, and the user's own at any distance. */
export function useAgendaEvents() {
  const { uid } = useSession();
  const now = useNow();
  const memberEvents = useMemberList(getMemberEventsQuery(uid, 'upcoming', now));
  const nearbyEvents = useLiveList(getNearbyEventsQuery(useAgendaArea()));
  return mergeLiveLists([memberEvents, nearbyEvents]);
}

export function useEventById(eventId: string | undefined) {
  const { uid } = useSession();
  const queries = eventId
    ? {
        memberQuery: getMemberEventQuery(eventId, uid),
        summaryQuery: getEventSummaryQuery(eventId),
      }
    : null;
  return useGathering(queries, useAgendaEvents().items);
}
