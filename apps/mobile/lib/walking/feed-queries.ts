import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { Point } from '@crosspaws/domain/geo/point';
import type { Presence } from '@crosspaws/domain/presence/presence';
import { NEARBY_RADIUS_M } from '@crosspaws/domain/walking/crossed-dogs';
import { PROXIMITY_RADIUS_M } from '@crosspaws/domain/walking/proximity';
import type { Route } from '@crosspaws/domain/walking/route';
import { QUERY_CENTER_STEP_M } from '../../stores/session-store';
import type { ListQuery } from '../firebase/live-query';
import { getPublicPresenceQuery, getRoutePresenceQuery } from '../presence/presence-queries';

export const POLL_INTERVAL_MS = 15 * SECOND_MS;
/** Far more owners than fit in the few tiles around one walker. */
const CLOSE_LIMIT = 2000;

/** What decides a walk's queries. `route` is null when there is none left to follow. */
export interface FeedScope {
  center: Point;
  route: Route | null;
}

/** The dogs that can cause an alert have their own query, so that distant ones cannot fill its limit. */
export function getCloseQuery({ center }: FeedScope): ListQuery<Presence> {
  return getPublicPresenceQuery(
    [{ center, radiusM: QUERY_CENTER_STEP_M + PROXIMITY_RADIUS_M }],
    CLOSE_LIMIT,
  );
}

export function getDistantQuery({ center, route }: FeedScope): ListQuery<Presence> {
  if (route) return getRoutePresenceQuery(route);
  return getPublicPresenceQuery([{ center, radiusM: QUERY_CENTER_STEP_M + NEARBY_RADIUS_M }]);
}
