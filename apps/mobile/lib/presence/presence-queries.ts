import { MAX_FRIEND_COUNT } from '@crosspaws/domain/friends/friendship';
import type { Area } from '@crosspaws/domain/geo/tiles';
import { presenceCollection, type Presence } from '@crosspaws/domain/presence/presence';
import { CROSSING_RADIUS_M } from '@crosspaws/domain/walking/crossed-dogs';
import { getParkArea } from '@crosspaws/domain/walking/park-dogs';
import { getCorridorAreas } from '@crosspaws/domain/walking/polyline';
import type { Park, Route } from '@crosspaws/domain/walking/route';
import type { ListQuery } from '../firebase/live-query';

const BROWSING_LIMIT = 200;
const DEFAULT_LIMIT = 500;

export function getPublicPresenceQuery(areas: Area[], limit = DEFAULT_LIMIT): ListQuery<Presence> {
  return {
    collection: presenceCollection,
    filters: [['visibility', '==', 'public']],
    areas,
    limit,
  };
}

/** Friends-only Presence at any distance, the user's own included. */
export function getFriendPresenceQuery(uid: string): ListQuery<Presence> {
  return {
    collection: presenceCollection,
    filters: [['viewerIds', 'array-contains', uid]],
    limit: MAX_FRIEND_COUNT + 1,
    cacheKey: 'presence/friends',
  };
}

export function getBrowsingPresenceQuery(area: Area): ListQuery<Presence> {
  return { ...getPublicPresenceQuery([area], BROWSING_LIMIT), cacheKey: 'presence/map' };
}

export function getRoutePresenceQuery({ polyline }: Route): ListQuery<Presence> {
  return getPublicPresenceQuery(getCorridorAreas(polyline, CROSSING_RADIUS_M));
}

/** Null without parks, because Firestore rejects an empty list of tiles. */
export function getParkPresenceQuery(parks: Park[]): ListQuery<Presence> | null {
  return parks.length > 0 ? getPublicPresenceQuery(parks.map(getParkArea)) : null;
}
