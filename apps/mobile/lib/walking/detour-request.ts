import type { Point } from '@crosspaws/domain/geo/point';
import type { DetourRequest } from '@crosspaws/domain/walking/detour';
import type { Route } from '@crosspaws/domain/walking/route';
import type { Walk } from '@crosspaws/domain/walking/walk';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { getServerNow } from '../clock/server-clock';

/** The input of the forecast and detour functions for the running walk. */
export function getDetourRequest(walk: Walk, route: Route, position: Point): DetourRequest {
  return {
    route,
    position,
    progressM: walk.progressM,
    paceMPerS: useActiveWalkStore.getState().pace.speedMPerS,
    now: getServerNow(),
    avoidance: walk.avoidance,
    changeTimes: walk.routeChangeTimes,
    isLoop: walk.destination?.loop !== undefined,
  };
}
