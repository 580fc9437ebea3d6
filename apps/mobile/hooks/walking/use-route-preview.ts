import { buildScope, DETOUR_MARGIN_M } from '@crosspaws/domain/presence/scope';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import type { Avoidance } from '@crosspaws/domain/walking/avoidance';
import type { LegDestination } from '@crosspaws/domain/walking/destination';
import {
  DETOUR_CHECK_INTERVAL_MS,
  listDogsInTheWay,
  reviewRoute,
  type DetourRequest,
} from '@crosspaws/domain/walking/detour';
import {
  forecastRouteDogs,
  listForecastDogs,
  type DogForecast,
} from '@crosspaws/domain/walking/dog-forecast';
import { INITIAL_PACE } from '@crosspaws/domain/walking/pace';
import type { Route } from '@crosspaws/domain/walking/route';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { intersectionBy } from 'es-toolkit/array/intersectionBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { getServerNow } from '../../lib/clock/server-clock';
import { fetchAvoidingRoute, fetchRoute } from '../../lib/walking/route-requests';
import { useSessionStore } from '../../stores/session-store';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useKeyedState } from '../map/use-keyed-state';
import { useActiveDogs } from '../presence/use-active-dogs';
import { useRequest } from './use-request';

const EMPTY_FORECAST: DogForecast = { listedDogs: [], mayCrossDogs: [] };

export type RouteChoice = 'fewer-dogs' | 'direct';

function getDogId({ id }: ActiveDog): string {
  return id;
}

function buildRequest(route: Route, avoidance: Avoidance, now: number): DetourRequest {
  const paceMPerS = INITIAL_PACE.speedMPerS;
  return {
    route,
    position: route.polyline[0],
    progressM: 0,
    paceMPerS,
    now,
    avoidance,
    changeTimes: [],
  };
}

function useDogsAlong(route: Route | null, options?: { routeMarginM: number }) {
  const fix = useSessionStore((state) => state.fix);
  return useActiveDogs(fix && route && buildScope(fix, { routes: [route.polyline], ...options }));
}

function useDirectRoute(destination: LegDestination | null) {
  const session = useSession();
  const fix = useSessionStore((state) => state.fix);
  return useRequest({
    key: ['route', destination],
    revision: useSessionStore((state) => state.queryCenter),
    fetchResult: fix && destination ? () => fetchRoute(session, fix, destination) : null,
    maxAgeMs: 0,
  });
}

/** The direct route to `destination` and the one with fewer dogs, with the dogs along the chosen one. */
export function useRoutePreview(
  destination: LegDestination | null,
  avoidance: Avoidance,
  isVisible: boolean,
) {
  const session = useSession();
  const now = useNow(DETOUR_CHECK_INTERVAL_MS);
  const [userChoice, setChoice] = useKeyedState<RouteChoice>(destination);
  const choice = userChoice ?? (avoidance.isAvoidingAllDogs ? 'fewer-dogs' : 'direct');

  function forecastDogs(route: Route | null, dogs: ActiveDog[]): DogForecast {
    return route ? forecastRouteDogs(buildRequest(route, avoidance, now), dogs) : EMPTY_FORECAST;
  }

  const { result: directRoute, loadState } = useDirectRoute(destination);
  const areaDogs = useDogsAlong(isVisible ? directRoute : null, { routeMarginM: DETOUR_MARGIN_M });
  const dogsInTheWay = listDogsInTheWay(forecastDogs(directRoute, areaDogs.items), avoidance);

  async function fetchAlternative(baseRoute: Route, target: LegDestination) {
    const isLoop = target.loop !== undefined;
    const request = { ...buildRequest(baseRoute, avoidance, getServerNow()), isLoop };
    const route = await fetchAvoidingRoute(session, request, target, areaDogs.items);
    return { route, ...reviewRoute(request, areaDogs.items, route) };
  }

  // A route that the user chose stays an option, however small its gain becomes.
  const isChosen = userChoice === 'fewer-dogs';
  const isNeeded = isChosen || dogsInTheWay.length > 0;
  const { result: alternative, loadState: alternativeState } = useRequest({
    key: ['detour', destination, isNeeded],
    revision: [directRoute?.polyline[0], dogsInTheWay.map(getDogId).sort()],
    fetchResult:
      isVisible && isNeeded && directRoute && destination
        ? () => fetchAlternative(directRoute, destination)
        : null,
    maxAgeMs: 0,
    refreshIntervalMs: DETOUR_CHECK_INTERVAL_MS,
  });
  const fewerDogsRoute =
    alternative && (alternative.isClearGain || isChosen) ? alternative.route : null;
  const detourRoute = isEqual(fewerDogsRoute?.polyline, directRoute?.polyline)
    ? null
    : fewerDogsRoute;
  const isDetour = choice === 'fewer-dogs' && detourRoute !== null;
  const route = isDetour ? detourRoute : directRoute;

  const detourDogs = useDogsAlong(isVisible ? detourRoute : null);
  const activeDogs = unionBy(areaDogs.items, detourDogs.items, getDogId);
  const forecast = forecastDogs(route, activeDogs);
  const avoidedDogs =
    isDetour && alternative ? intersectionBy(activeDogs, alternative.avoidedDogs, getDogId) : [];

  return {
    route,
    /** The option that is not chosen. */
    otherRoute: isDetour ? directRoute : detourRoute,
    /** Null while there is nothing to choose. */
    routesByChoice: directRoute &&
      fewerDogsRoute && { 'fewer-dogs': fewerDogsRoute, direct: directRoute },
    isOutAndBack: directRoute?.isOutAndBack ?? false,
    choice,
    setChoice,
    loadState,
    activeDogs,
    forecast,
    dogsStatus: isDetour ? detourDogs.status : areaDogs.status,
    /** Without those that the chosen route lists: a dog may have moved onto it since the reply. */
    avoidedDogs: differenceBy(avoidedDogs, listForecastDogs(forecast), getDogId),
    unavoidedDogs: intersectionBy(
      listDogsInTheWay(forecast, avoidance),
      alternative?.unavoidedDogs ?? [],
      getDogId,
    ),
    hasDetourFailed: isNeeded && alternativeState.errorCode !== null,
  };
}

export type RoutePreview = ReturnType<typeof useRoutePreview>;
