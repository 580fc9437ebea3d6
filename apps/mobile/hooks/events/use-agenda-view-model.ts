import { useState } from 'react';
import { buildAgendaRows, type AgendaFilter, type AgendaItem } from '../../lib/events/agenda';
import { getMemberEventsQuery } from '../../lib/events/event-queries';
import { getJoinedWalksQuery } from '../../lib/planned-walks/planned-walk-queries';
import { mergeLiveLists, useLiveList } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useUnblockedList } from '../moderation/use-unblocked-list';
import { useAgendaWalks } from '../planned-walks/use-planned-walk';
import { useAgendaEvents } from './use-events';

export function useAgendaViewModel() {
  const { uid } = useSession();
  const now = useNow();
  const [filter, setFilter] = useState<AgendaFilter>({ scope: 'nearby', type: 'all' });
  const isPast = filter.scope === 'past';

  const upcomingWalks = useAgendaWalks();
  const upcomingEvents = useAgendaEvents();
  const pastWalks = useLiveList(isPast ? getJoinedWalksQuery(uid, 'past', now) : null);
  const pastEvents = useLiveList(isPast ? getMemberEventsQuery(uid, 'past', now) : null);

  const list = mergeLiveLists<AgendaItem>(
    isPast ? [pastWalks, pastEvents] : [upcomingWalks, upcomingEvents],
  );
  const { items } = useUnblockedList(list, 'hostId');

  return {
    filter,
    setFilter,
    rows: { ...list, items: buildAgendaRows(items, filter, uid, now) },
    hasRowsOfAnyType: buildAgendaRows(items, { ...filter, type: 'all' }, uid, now).length > 0,
  };
}
