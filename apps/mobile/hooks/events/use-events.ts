import {
  getEventQuery,
  getMemberEventsQuery,
  getNearbyEventsQuery,
} from '../../lib/events/event-queries';
import { mergeLiveLists, useLiveList } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useAgendaArea } from '../gatherings/use-agenda-area';
import { useGathering } from '../gatherings/use-gathering';

/** Nearby events, and the user's own at any distance. */
export function useAgendaEvents() {
  const { uid } = useSession();
  const now = useNow();
  const memberEvents = useLiveList(getMemberEventsQuery(uid, 'upcoming', now));
  const nearbyEvents = useLiveList(getNearbyEventsQuery(useAgendaArea(), now));
  return mergeLiveLists([memberEvents, nearbyEvents]);
}

export function useEventById(eventId: string | undefined) {
  return useGathering(eventId ? getEventQuery(eventId) : null, useAgendaEvents().items);
}
