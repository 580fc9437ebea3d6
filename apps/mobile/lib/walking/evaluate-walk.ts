import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { listVisibleDogs } from '@crosspaws/domain/presence/visible-dogs';
import {
  forecastNearbyDogs,
  forecastRouteDogs,
  type DogForecast,
} from '@crosspaws/domain/walking/dog-forecast';
import { MAX_FIX_AGE_MS } from '@crosspaws/domain/walking/fix-filter';
import { getPointAtOffset } from '@crosspaws/domain/walking/polyline';
import { getRouteAhead, type Walk } from '@crosspaws/domain/walking/walk';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useActiveWalkStore, type LocationStatus } from '../../stores/active-walk-store';
import { usePresenceStore } from '../../stores/presence-store';
import { useSessionStore } from '../../stores/session-store';
import { toServerTime } from '../clock/server-clock';
import { isPermissionMissing } from '../location/location-permission';
import type { UserContext } from '../offline/user-context';
import { raiseAlert } from './alerts';
import { getDetourRequest } from './detour-request';
import { getWalkDogsStatus } from './dog-feed';

const BANNER_DURATION_MS = 30 * SECOND_MS;

function reuseIfEqual<T>(previous: T | undefined, next: T): T {
  return previous !== undefined && isEqual(previous, next) ? previous : next;
}

function getLocationStatus(now: number): LocationStatus {
  const { locationPermission } = useSessionStore.getState();
  if (isPermissionMissing(locationPermission)) return 'denied';
  if (locationPermission === 'approximate') return 'approximate';
  return now - useActiveWalkStore.getState().signalAt > MAX_FIX_AGE_MS ? 'lost' : 'ok';
}

function getActiveDogs(now: number): ActiveDog[] {
  const { activeDogs } = useActiveWalkStore.getState();
  const previousDogs = new Map(activeDogs.map((dog) => [dog.id, dog]));
  const dogs = listVisibleDogs(usePresenceStore.getState().presences, now);
  const stableDogs = dogs.map((dog) => reuseIfEqual(previousDogs.get(dog.id), dog));
  return reuseIfEqual(activeDogs, stableDogs);
}

function forecastDogs(walk: Walk, dogs: ActiveDog[], now: number): DogForecast {
  const { route: loadedRoute, fixFilter, pace } = useActiveWalkStore.getState();
  const route = getRouteAhead(walk, loadedRoute);
  const fix = fixFilter.fix ?? useSessionStore.getState().fix;
  if (route) {
    const position = fix ?? getPointAtOffset(route.polyline, walk.progressM);
    return forecastRouteDogs(getDetourRequest(walk, route, position), dogs);
  }
  if (!fix) return { listedDogs: [], mayCrossDogs: [] };
  const walker = { position: fix, headingDeg: fix.headingDeg, paceMPerS: pace.speedMPerS, now };
  return forecastNearbyDogs(walker, dogs);
}

function keepIfRecent<T extends { raisedAt: number }>(banner: T | null, now: number): T | null {
  return banner && now - banner.raisedAt < BANNER_DURATION_MS ? banner : null;
}

/** Derives what the screen shows from the latest fix, Presence and time, then alerts if needed. */
export async function evaluateWalk(context: UserContext): Promise<void> {
  const { walk, alert, routeChange, listedDogs, mayCrossDogs } = useActiveWalkStore.getState();
  if (!walk) return;
  const now = Date.now();
  const activeDogs = getActiveDogs(toServerTime(now));
  const forecast = forecastDogs(walk, activeDogs, toServerTime(now));
  useActiveWalkStore.setState({
    activeDogs,
    listedDogs: reuseIfEqual(listedDogs, forecast.listedDogs),
    mayCrossDogs: reuseIfEqual(mayCrossDogs, forecast.mayCrossDogs),
    dogsStatus: getWalkDogsStatus(),
    locationStatus: getLocationStatus(now),
    alert: keepIfRecent(alert, now),
    routeChange: keepIfRecent(routeChange, now),
  });
  await raiseAlert(context, now);
}
