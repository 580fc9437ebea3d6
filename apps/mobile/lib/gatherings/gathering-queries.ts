import { HOUR_MS } from '@crosspaws/domain/core/time';
import type { Gathering } from '@crosspaws/domain/gatherings/gathering';
import type { Filter, ListQuery } from '../firebase/live-query';

const PAGE_SIZE = 50;

export type Period = 'upcoming' | 'past';

/**
 * Adds the range, order and limit of `period` to `query`. The bound is rounded outwards to the
 * hour so that the listener rarely restarts; readers apply the exact one with `hasEnded`.
 */
export function restrictToPeriod<T extends Gathering>(
  query: Omit<ListQuery<T>, 'orderBy' | 'limit'>,
  period: Period,
  now: number,
): ListQuery<T> {
  const hourStart = now - (now % HOUR_MS);
  const isUpcoming = period === 'upcoming';
  const range: Filter<T> = isUpcoming
    ? ['endAt', '>=', hourStart]
    : ['endAt', '<=', hourStart + HOUR_MS];
  return {
    ...query,
    filters: [...query.filters, range],
    orderBy: ['endAt', isUpcoming ? 'asc' : 'desc'],
    limit: PAGE_SIZE,
  };
}
