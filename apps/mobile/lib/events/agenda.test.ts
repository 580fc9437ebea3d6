import { HOUR_MS } from '@crosspaws/domain/core/time';
import type { EventRecord } from '@crosspaws/domain/events/event';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { buildAgendaRows, type AgendaFilter } from './agenda';

const LOCAL_NOON = new Date(2027, 0, 8, 12).getTime();
const JOINED = { attendeeIds: ['ana'], memberIds: ['host', 'ana'] };

function buildEvent(
  id: string,
  offsetHours: number,
  overrides?: Partial<EventRecord>,
): EventRecord {
  const startAt = LOCAL_NOON + offsetHours * HOUR_MS;
  return {
    id,
    hostId: 'host',
    createdAt: 0,
    ...toLocated({ lat: 0, lng: 0 }),
    parkId: null,
    placeName: null,
    startAt,
    durationMin: 60,
    endAt: startAt + HOUR_MS,
    unnamedGuestCount: 0,
    note: '',
    type: 'meetup',
    title: id,
    capacity: null,
    status: 'open',
    attendeeIds: [],
    memberIds: ['host'],
    ...overrides,
  };
}

const EVENTS = [
  buildEvent('training', 24, { type: 'training' }),
  buildEvent('joined-cancelled', 3, { ...JOINED, status: 'cancelled' }),
  buildEvent('cancelled', 2, { status: 'cancelled' }),
  buildEvent('joined-in-progress', -0.5, JOINED),
  buildEvent('joined-yesterday', -24, JOINED),
  buildEvent('joined-ended', -1, JOINED),
  buildEvent('ended', -2),
];

test.each<[AgendaFilter, string[]]>([
  [{ scope: 'nearby', type: 'all' }, ['joined-in-progress', 'joined-cancelled', 'training']],
  [{ scope: 'nearby', type: 'training' }, ['training']],
  [{ scope: 'going', type: 'all' }, ['joined-in-progress', 'joined-cancelled']],
  [{ scope: 'past', type: 'all' }, ['joined-ended', 'joined-yesterday']],
])('lists for the filter %j the rows %j', (filter, expectedIds) => {
  const rows = buildAgendaRows(EVENTS, filter, 'ana', LOCAL_NOON);

  expect(rows.map(({ id }) => id)).toEqual(expectedIds);
});

test('marks the first row of each local day', () => {
  const rows = buildAgendaRows(EVENTS, { scope: 'nearby', type: 'all' }, 'ana', LOCAL_NOON);

  expect(rows.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([true, false, true]);
});
