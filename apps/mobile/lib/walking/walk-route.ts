import { CallableError } from '@crosspaws/domain/core/errors';
import type { Point } from '@crosspaws/domain/geo/point';
import { listTrackPoints } from '@crosspaws/domain/walk-history/recording';
import type { LegDestination } from '@crosspaws/domain/walking/destination';
import { recordRouteRequest, resetProgress } from '@crosspaws/domain/walking/reroute';
import { retraceTrack } from '@crosspaws/domain/walking/retrace';
import type { Route } from '@crosspaws/domain/walking/route';
import { startLeg, type Walk } from '@crosspaws/domain/walking/walk';
import { NO_DETOUR_OFFER, useActiveWalkStore } from '../../stores/active-walk-store';
import { useSessionStore } from '../../stores/session-store';
import { getOwnPaceMPerS } from '../../stores/walk-history-store';
import { i18n } from '../i18n/i18n';
import { reportIfUnexpected, type UserContext } from '../offline/user-context';
import { getDetourRequest } from './detour-request';
import { evaluateWalk } from './evaluate-walk';
import { fetchAvoidingRoute, fetchRoute } from './route-requests';
import type { WalkPlan } from './walk-plan';
import { saveWalk } from './walk-storage';

export async function replaceRoute(
  context: UserContext,
  walk: Walk,
  route: Route | null,
): Promise<void> {
  useActiveWalkStore.setState({
    walk: resetProgress(walk),
    route,
    isLoadingRoute: false,
    detourOffer: NO_DETOUR_OFFER,
  });
  await Promise.all([saveWalk(context), evaluateWalk(context)]);
}

function retraceWalk(walk: Walk, startPoint: Point): Route {
  const position = useSessionStore.getState().fix ?? walk.movedTo ?? startPoint;
  return retraceTrack(
    [startPoint, ...listTrackPoints(walk.recording), position],
    getOwnPaceMPerS(),
  );
}

async function fetchNextRoute(
  context: UserContext,
  walk: Walk,
  destination: LegDestination,
): Promise<Route> {
  const { route, activeDogs } = useActiveWalkStore.getState();
  const origin = useSessionStore.getState().fix;
  if (!origin) throw new CallableError('location-unavailable');
  if (!route) return fetchRoute(context, origin, destination);
  const dogs = walk.isAvoidingDogs ? activeDogs : [];
  return fetchAvoidingRoute(context, getDetourRequest(walk, route, origin), destination, dogs);
}

/**
 * Requests a route from the current position. Never rejects: a failure keeps the loaded route and
 * sets the walk's `routeErrorCode`, except on a retraced track, which is retraced again.
 */
export async function reloadRoute(context: UserContext): Promise<void> {
  const { walk, route, isLoadingRoute } = useActiveWalkStore.getState();
  if (!walk?.destination || isLoadingRoute) return;
  const { startedAt, destination } = walk;

  /** Null when the walk ended, arrived, or changed its route or destination during the request. */
  function findWaitingWalk(): Walk | null {
    const state = useActiveWalkStore.getState();
    if (state.walk?.hasArrived) return null;
    const isSameWalk =
      state.walk?.startedAt === startedAt && state.walk.destination === destination;
    return isSameWalk && state.route === route ? state.walk : null;
  }

  useActiveWalkStore.setState({
    walk: recordRouteRequest(walk, Date.now()),
    isLoadingRoute: true,
  });
  try {
    const nextRoute = await fetchNextRoute(context, walk, walk.destination);
    const waitingWalk = findWaitingWalk();
    if (waitingWalk) await replaceRoute(context, waitingWalk, nextRoute);
  } catch (error) {
    const routeErrorCode = reportIfUnexpected(context, error);
    const waitingWalk = findWaitingWalk();
    if (!waitingWalk) return;
    if (route?.isRetrace)
      return replaceRoute(context, waitingWalk, retraceWalk(waitingWalk, destination));
    useActiveWalkStore.setState({
      walk: { ...waitingWalk, routeErrorCode },
      isLoadingRoute: false,
    });
  }
}

/**
 * Redirects the running walk, which keeps its totals and its alert cooldowns. Without a `route`,
 * the next update requests one.
 */
export async function changeDestination(
  context: UserContext,
  { destination, route = null, isAvoidingDogs }: WalkPlan,
): Promise<void> {
  const { walk } = useActiveWalkStore.getState();
  if (!walk) return;
  const nextWalk = {
    ...startLeg(walk, destination),
    isAvoidingDogs: isAvoidingDogs ?? walk.isAvoidingDogs,
  };
  await replaceRoute(context, nextWalk, route);
}

/** Redirects the running walk to its start, along its track until a route has loaded. Never rejects. */
export async function headBack(context: UserContext): Promise<void> {
  const { walk } = useActiveWalkStore.getState();
  if (!walk?.startPoint) return;
  const name = i18n.t('legs.start', { ns: 'walking' });
  const destination = { ...walk.startPoint, name, parkId: null, isWalkStart: true };
  const route = retraceWalk(walk, walk.startPoint);
  await Promise.all([changeDestination(context, { destination, route }), reloadRoute(context)]);
}
