import type { Collection } from '@crosspaws/domain/core/collection';
import { HOUR_MS } from '@crosspaws/domain/core/time';
import {
  listNearbyGatheringsContract,
  MAX_AGENDA_LIMIT,
  type GatheringKind,
} from '@crosspaws/domain/gatherings/agenda';
import type { Gathering } from '@crosspaws/domain/gatherings/gathering';
import { toPoint } from '@crosspaws/domain/geo/point';
import { getCoveringTileIds, type Area } from '@crosspaws/domain/geo/tiles';
import { callFunction } from '../firebase/call-function';
import type { Filter, ListQuery } from '../firebase/live-query';
import { listAreaRevisionIds, listenToSummaries } from './summary-listener';

export const GATHERING_PAGE_SIZE = 50;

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
    limit: GATHERING_PAGE_SIZE,
  };
}

/** The summaries of the unfinished public walks, or events, in `area`. */
export function getNearbySummariesQuery<T extends Gathering>(
  collection: Collection<T>,
  kind: GatheringKind,
  area: Area,
): ListQuery<T> {
  return {
    collection,
    filters: [],
    areas: [area],
    limit: GATHERING_PAGE_SIZE,
    maxLimit: MAX_AGENDA_LIMIT,
    startListener(context, limit, observer) {
      const tileIds = getCoveringTileIds([area]);
      const input = { kind, center: toPoint(area.center), radiusM: area.radiusM, limit };
      const request = {
        key: [kind, tileIds, limit],
        revisionIds: listAreaRevisionIds(context.uid, kind, tileIds),
        fetchIds: () =>
          callFunction(context.services.firebase, listNearbyGatheringsContract, input),
      };
      return listenToSummaries(context, collection, request, observer);
    },
  };
}

/**
 * The gathering `id` while the user is its member. A list query, because a denied listener ends:
 * this one stays open, and empty, until they join.
 */
export function getMemberQuery<T extends Gathering>(
  collection: Collection<T>,
  memberFilter: Filter<T>,
  id: string,
): ListQuery<T> {
  return { collection, filters: [memberFilter, ['id', '==', id]], limit: 1 };
}
