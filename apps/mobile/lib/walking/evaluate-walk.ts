import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { listVisibleDogs } from '@crosspaws/domain/presence/visible-dogs';
import {
  listCrossedDogs,
  listDogsByDistance,
  type ListedDog,
} from '@crosspaws/domain/walking/crossed-dogs';
import { MAX_FIX_AGE_MS } from '@crosspaws/domain/walking/fix-filter';
import { getPointAtOffset } from '@crosspaws/domain/walking/polyline';
import type { Walk } from '@crosspaws/domain/walking/walk';
import { isEqual } from 'es-toolkit/predicate';
import { useActiveWalkStore, type LocationStatus } from '../../stores/active-walk-store';
import { usePresenceStore } from '../../stores/presence-store';
import { useSessionStore } from '../../stores/session-store';
import { toServerTime } from '../clock/server-clock';
import { isPermissionMissing } from '../location/location-permission';
import type { UserContext } from '../offline/user-context';
import { raiseAlert } from './alerts';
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

function getListedDogs({ progressM, hasArrived }: Walk, dogs: ActiveDog[]): ListedDog[] {
  const { route, fixFilter } = useActiveWalkStore.getState();
  const fix = fixFilter.fix ?? useSessionStore.getState().fix;
  if (!route || hasArrived) return fix ? listDogsByDistance(fix, dogs) : [];
  const position = fix ?? getPointAtOffset(route.polyline, progressM);
  return listCrossedDogs(route, dogs, { position, progressM });
}

/** Derives what the screen shows from the latest fix, Presence and time, then alerts if needed. */
export async function evaluateWalk(context: UserContext): Promise<void> {
  const { walk, alert, listedDogs } = useActiveWalkStore.getState();
  if (!walk) return;
  const now = Date.now();
  const activeDogs = getActiveDogs(toServerTime(now));
  useActiveWalkStore.setState({
    activeDogs,
    listedDogs: reuseIfEqual(listedDogs, getListedDogs(walk, activeDogs)),
    dogsStatus: getWalkDogsStatus(),
    locationStatus: getLocationStatus(now),
    alert: alert && now - alert.raisedAt < BANNER_DURATION_MS ? alert : null,
  });
  await raiseAlert(context, now);
}
