import type { EventRecord, EventType } from '@crosspaws/domain/events/event';
import { hasEnded } from '@crosspaws/domain/gatherings/gathering';
import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { isSameDay } from 'date-fns/isSameDay';
import { orderBy } from 'es-toolkit/array/orderBy';
import type { Synced } from '../offline/pending-changes';

export const AGENDA_SCOPES = ['nearby', 'going', 'past'] as const;

export interface AgendaFilter {
  scope: (typeof AGENDA_SCOPES)[number];
  type: EventType | 'all';
}

export type AgendaItem = Synced<PlannedWalk> | Synced<EventRecord>;

export interface AgendaRow {
  id: string;
  item: AgendaItem;
  isFirstOfDay: boolean;
}

export function isPlannedWalk(item: AgendaItem): item is Synced<PlannedWalk> {
  return 'participantIds' in item;
}

function isInScope(
  item: AgendaItem,
  scope: AgendaFilter['scope'],
  uid: string,
  now: number,
): boolean {
  const isMember = (isPlannedWalk(item) ? item.participantIds : item.memberIds).includes(uid);
  if (hasEnded(item, now)) return scope === 'past' && isMember;
  if (scope === 'nearby') return isMember || item.status !== 'cancelled';
  return scope === 'going' && isMember;
}

function getType(item: AgendaItem): EventType {
  return isPlannedWalk(item) ? 'walk' : item.type;
}

/** The `items` that match `filter`, ordered by their distance in time from now. */
export function buildAgendaRows(
  items: AgendaItem[],
  { scope, type }: AgendaFilter,
  uid: string,
  now: number,
): AgendaRow[] {
  const matches = items
    .filter((item) => isInScope(item, scope, uid, now))
    .filter((item) => type === 'all' || getType(item) === type);
  const sortedItems = orderBy(matches, ['startAt'], [scope === 'past' ? 'desc' : 'asc']);
  return sortedItems.map((item, index) => ({
    id: item.id,
    item,
    isFirstOfDay: index === 0 || !isSameDay(item.startAt, sortedItems[index - 1].startAt),
  }));
}
