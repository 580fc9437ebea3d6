import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { listWeekTotals } from '@crosspaws/domain/walk-history/daily-totals';
import { groupBy } from 'es-toolkit/array/groupBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { getWeekStart } from '../../lib/i18n/format';
import { useNow } from '../core/use-now';
import { useRecentWalks, useWalkRecords } from './use-walk-records';

/** The walks of one dog, or all of the user's without `dogId`, grouped by day. */
export function useWalkHistoryViewModel(dogId: string | undefined) {
  const now = useNow();
  const weekStartAt = getWeekStart(now);
  const list = useWalkRecords(weekStartAt, dogId);
  // The Map tab stores these, so offline they can be newer than the dog's own list.
  const recentRecords = useRecentWalks().items.filter(
    ({ dogIds }) => list.isStale && dogId !== undefined && dogIds.includes(dogId),
  );
  const records = orderBy(
    uniqBy([...list.items, ...recentRecords], ({ id }) => id),
    ['startedAt'],
    ['desc'],
  );
  const days = Object.values(groupBy(records, ({ startedAt }) => toCalendarDate(startedAt)));
  const items = days.flatMap((day) =>
    day.map((record, index) => ({ id: record.id, record, index, count: day.length })),
  );
  const status = items.length > 0 && list.status !== 'error' ? 'ready' : list.status;

  return { now, rows: { ...list, items, status }, week: listWeekTotals(records, weekStartAt) };
}
