import {
  DETOUR_CHECK_INTERVAL_MS,
  evaluateDetour,
  isDetourWorthRequesting,
  isForkImminent,
  listDogsInTheWay,
  reviewRoute,
  type Detour,
  type DetourRequest,
} from '@crosspaws/domain/walking/detour';
import type { LegDestination } from '@crosspaws/domain/walking/destination';
import type { Walk } from '@crosspaws/domain/walking/walk';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  NO_DETOUR_OFFER,
  useActiveWalkStore,
  type DetourOffer,
} from '../../stores/active-walk-store';
import { getServerNow } from '../clock/server-clock';
import { reportIfUnexpected, type UserContext } from '../offline/user-context';
import { announceAlert } from './announcements';
import { getDetourRequest } from './detour-request';
import { formatRouteChange } from './detour-text';
import { evaluateWalk } from './evaluate-walk';
import { fetchAvoidingRoute } from './route-requests';
import { replaceRoute } from './walk-route';
import { saveWalk } from './walk-storage';

/** Switches the running walk to `detour`. Later detours are then applied automatically. */
export async function applyDetour(context: UserContext, detour: Detour): Promise<void> {
  const { walk } = useActiveWalkStore.getState();
  if (!walk || walk.hasArrived) return;
  const routeChangeTimes = [...walk.routeChangeTimes, getServerNow()];
  await replaceRoute(context, { ...walk, isAvoidingDogs: true, routeChangeTimes }, detour.route);
}

async function fetchOffer(
  context: UserContext,
  request: DetourRequest,
  destination: LegDestination,
): Promise<DetourOffer> {
  const dogs = useActiveWalkStore.getState().activeDogs;
  try {
    const route = await fetchAvoidingRoute(context, request, destination, dogs);
    const { unavoidedDogs } = reviewRoute(request, dogs, route);
    return { detour: evaluateDetour(request, dogs, route), unavoidedDogs, hasFailed: false };
  } catch (error) {
    reportIfUnexpected(context, error);
    return { ...NO_DETOUR_OFFER, hasFailed: true };
  }
}

/**
 * Requests a detour every 20 s, and at once for a new dog in the way. With `isAvoidingDogs` it is
 * applied and announced; otherwise it is stored as `detourOffer`. Never rejects.
 */
export async function reviewDetour(context: UserContext): Promise<void> {
  const state = useActiveWalkStore.getState();
  const { walk, route, fixFilter, activeDogs, detourCheck: previousCheck } = state;
  const isOnRoute = !walk?.hasArrived && !walk?.deviation && state.locationStatus === 'ok';
  if (!walk?.destination || !route || !fixFilter.fix || !isOnRoute) {
    if (previousCheck)
      useActiveWalkStore.setState({ detourCheck: null, detourOffer: NO_DETOUR_OFFER });
    return;
  }

  const dogIds = listDogsInTheWay(state, walk.avoidance).map(({ id }) => id);
  const isRecent = previousCheck && Date.now() - previousCheck.startedAt < DETOUR_CHECK_INTERVAL_MS;
  if (isRecent && dogIds.every((id) => previousCheck.dogIds.includes(id))) return;
  const detourCheck = { startedAt: Date.now(), dogIds };
  useActiveWalkStore.setState({ detourCheck });

  const request = getDetourRequest(walk, route, fixFilter.fix);
  const isNeeded =
    (walk.isAvoidingDogs || dogIds.length > 0) && isDetourWorthRequesting(request, activeDogs);
  const detourOffer = isNeeded
    ? await fetchOffer(context, request, walk.destination)
    : NO_DETOUR_OFFER;
  const latestState = useActiveWalkStore.getState();
  const isCurrent = latestState.detourCheck === detourCheck && latestState.route === route;
  if (!isCurrent || latestState.walk?.hasArrived) return;

  const { detour } = detourOffer;
  if (!detour || !walk.isAvoidingDogs || !isForkImminent(request, detour)) {
    useActiveWalkStore.setState({ detourOffer });
    return;
  }
  useActiveWalkStore.setState({ routeChange: { detour, raisedAt: Date.now() } });
  await Promise.all([
    applyDetour(context, detour),
    announceAlert(context, formatRouteChange(detour)),
  ]);
}

/** Applies a change of the user's own dogs, or of their marks, to the running walk. */
export async function setWalkDogs(
  context: UserContext,
  values: Pick<Walk, 'dogs' | 'avoidance'>,
): Promise<void> {
  const { walk } = useActiveWalkStore.getState();
  if (!walk || isEqual(pick(walk, ['dogs', 'avoidance']), values)) return;
  useActiveWalkStore.setState({ walk: { ...walk, ...values }, detourCheck: null });
  await Promise.all([saveWalk(context), evaluateWalk(context), reviewDetour(context)]);
}

export function dismissRouteChange(): void {
  useActiveWalkStore.setState({ routeChange: null });
}
