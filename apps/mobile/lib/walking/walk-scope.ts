import type { Point } from '@crosspaws/domain/geo/point';
import {
  buildScope,
  MAX_CENTER_DRIFT_M,
  type PresenceScope,
} from '@crosspaws/domain/presence/scope';
import { NEARBY_RADIUS_M } from '@crosspaws/domain/walking/crossed-dogs';
import { PROXIMITY_RADIUS_M } from '@crosspaws/domain/walking/proximity';

/** Contains every dog that can reach the user within about three minutes. */
const SURROUNDINGS_RADIUS_M = 500;
const ALERT_RADIUS_M = PROXIMITY_RADIUS_M + MAX_CENTER_DRIFT_M;

interface WalkSituation {
  position: Point;
  /** Null when there is no route left to follow. */
  remainingRoute: Point[] | null;
  isLocked: boolean;
  /** Whether the route keeps away from dogs, which a locked phone then has to follow too. */
  isAvoiding?: boolean;
}

/** The Presence scope of a walk. Its area determines most of a walk's billed reads. */
export function buildWalkScope({
  position,
  remainingRoute,
  isLocked,
  isAvoiding,
}: WalkSituation): PresenceScope {
  if (isLocked) {
    return buildScope(position, { radiusM: isAvoiding ? SURROUNDINGS_RADIUS_M : ALERT_RADIUS_M });
  }
  if (!remainingRoute)
    return buildScope(position, { radiusM: NEARBY_RADIUS_M + MAX_CENTER_DRIFT_M });
  return buildScope(position, { radiusM: SURROUNDINGS_RADIUS_M, routes: [remainingRoute] });
}
