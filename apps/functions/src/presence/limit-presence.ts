import { getDistanceM } from '@crosspaws/domain/geo/point';
import type { NearbyPresence, VisiblePresence } from '@crosspaws/domain/presence/presence';
import {
  isNearRoutes,
  MAX_CENTER_DRIFT_M,
  MIN_ROUTE_MARGIN_M,
  type PresenceScope,
} from '@crosspaws/domain/presence/scope';
import { hasWarningTemperament } from '@crosspaws/domain/walking/avoidance';
import { PROXIMITY_RADIUS_M } from '@crosspaws/domain/walking/proximity';
import { sortBy } from 'es-toolkit';

const MAX_OWNER_COUNT = 200;

function isRequired(presence: VisiblePresence, { center, routes }: PresenceScope): boolean {
  return (
    presence.isFriend ||
    presence.dogs.some(hasWarningTemperament) ||
    getDistanceM(center, presence) <= PROXIMITY_RADIUS_M + MAX_CENTER_DRIFT_M ||
    isNearRoutes(routes, presence, MIN_ROUTE_MARGIN_M)
  );
}

/**
 * Drops the farthest owners over the limit. It never drops a friend, a dog with a warning, a dog
 * on a route or one that could cause an alert, even when those alone exceed it.
 */
export function limitPresence(presences: VisiblePresence[], scope: PresenceScope): NearbyPresence {
  const nearestFirst = sortBy(presences, [(presence) => getDistanceM(scope.center, presence)]);
  const excessCount = presences.length - MAX_OWNER_COUNT;
  if (excessCount <= 0) return { presences: nearestFirst, isTruncated: false };

  const optionalPresences = nearestFirst.filter((presence) => !isRequired(presence, scope));
  const droppedPresences = new Set(optionalPresences.slice(-excessCount));
  return {
    presences: nearestFirst.filter((presence) => !droppedPresences.has(presence)),
    isTruncated: droppedPresences.size > 0,
  };
}
