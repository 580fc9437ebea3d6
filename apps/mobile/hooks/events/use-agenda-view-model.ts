import { useState } from 'react';
import { buildAgendaRows, type AgendaFilter, type AgendaItem } from '../../lib/events/agenda';
import { getMemberEventsQuery } from '../../lib/events/event-queries';
import { getJoinedWalksQuery } from '../../lib/planned-walks/planned-walk-queries';
import { mergeLiveLists } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useMemberList } from '../gatherings/use-member-list';
import { useAgendaWalks } from '../planned-walks/use-planned-walk';
import { useAgendaEvents } from './use-events';

export function useAgendaViewModel() {
  const { uid } = useSession();
  const now = useNow();
  const [filter, setFilter] = useState<AgendaFilter>({ scope: 'nearby', type: 'all' });
  const period = filter.scope === 'past' ? 'past' : 'upcoming';

  const ownWalks = useMemberList(getJoinedWalksQuery(uid, period, now));
  const ownEvents = useMemberList(getMemberEventsQuery(uid, period, now));
  const ownList = mergeLiveLists<AgendaItem>([ownWalks, ownEvents]);
  const nearbyList = mergeLiveLists<AgendaItem>([useAgendaWalks(), useAgendaEvents()]);
  const pagedList = filter.scope === 'nearby' ? nearbyList : ownList;
  const { items } = pagedList;

  return {
    filter,
    setFilter,
    rows: { ...pagedList, items: buildAgendaRows(items, filter, uid, now) },
    hasRowsOfAnyType: buildAgendaRows(items, { ...filter, type: 'all' }, uid, now).length > 0,
  };
}
