import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { MIN_OFFSET_M } from '@crosspaws/domain/presence/sharing';
import { decideAlert, type AlertLevel } from '@crosspaws/domain/walking/alert-policy';
import { listDogsInTheWay } from '@crosspaws/domain/walking/detour';
import {
  listCloseDogs,
  PROXIMITY_RADIUS_M,
  recordEncounters,
  type CloseDog,
  type ProximityAlert,
  type Walker,
} from '@crosspaws/domain/walking/proximity';
import { getTravelHeadingDeg, type Walk } from '@crosspaws/domain/walking/walk';
import { differenceWith } from 'es-toolkit/array/differenceWith';
import { intersectionBy } from 'es-toolkit/array/intersectionBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useActiveWalkStore, type ActiveWalkState } from '../../stores/active-walk-store';
import { useAlertStore } from '../../stores/alert-store';
import type { UserContext } from '../offline/user-context';
import { formatProximityAlert, type WayOut } from './alert-text';
import { announceAlert } from './announcements';
import { saveWalk } from './walk-storage';

/** Without the margin, GPS noise could remove a banner just after its vibration. */
const BANNER_RADIUS_M = PROXIMITY_RADIUS_M + 30;

function listUpcomingDogIds({ deviation, hasArrived }: Walk): string[] {
  const { route, listedDogs } = useActiveWalkStore.getState();
  if (!route || deviation || hasArrived) return [];
  return listedDogs
    .filter(({ isPassed, distanceM }) => !isPassed && distanceM >= MIN_OFFSET_M)
    .map(({ dog }) => dog.id);
}

function hasCommonDog(dogs: ActiveDog[], otherDogs: ActiveDog[] = []): boolean {
  return intersectionBy(dogs, otherDogs, ({ id }) => id).length > 0;
}

function isRouteClear(state: ActiveWalkState, dogs: CloseDog[]): boolean {
  const { walk, route } = state;
  if (!walk?.isAvoidingDogs || walk.hasArrived || walk.deviation || !route) return false;
  return !hasCommonDog(dogs, listDogsInTheWay(state, walk.avoidance));
}

/** What the user can do about the warnings among `dogs`. Null when there is none. */
export function findWayOut(state: ActiveWalkState, dogs: CloseDog[]): WayOut | null {
  const warningDogs = dogs.filter(({ isWarning }) => isWarning);
  if (warningDogs.length === 0) return null;
  const { detourOffer, routeChange } = state;
  if (hasCommonDog(warningDogs, detourOffer.detour?.avoidedDogs)) return 'detour';
  if (!hasCommonDog(warningDogs, detourOffer.unavoidedDogs)) {
    if (hasCommonDog(warningDogs, routeChange?.detour.avoidedDogs)) return 'new-route';
    if (isRouteClear(state, warningDogs)) return 'route';
  }
  const [{ direction }] = warningDogs;
  return warningDogs.every((dog) => dog.direction === direction) ? direction : 'unknown';
}

/** Shows those of `dogs` that are still shared and close, with their current direction. */
function updateBanner(walker: Walker, { dogs, raisedAt }: ProximityAlert): void {
  const { activeDogs, alert } = useActiveWalkStore.getState();
  const sharedDogs = intersectionBy(activeDogs, dogs, ({ id }) => id);
  const bannerDogs = listCloseDogs(sharedDogs, walker, BANNER_RADIUS_M);
  const nextAlert = bannerDogs.length > 0 ? { dogs: bannerDogs, raisedAt } : null;
  if (!isEqual(nextAlert, alert)) useActiveWalkStore.setState({ alert: nextAlert });
}

/** Independent of alerts, because a dog can still be in its cooldown from the previous walk. */
function recordPassedDogs(walk: Walk, closeDogs: CloseDog[], now: number): void {
  const newDogs = differenceWith(closeDogs, walk.encounters, ({ id }, { dog }) => id === dog.id);
  if (newDogs.length === 0) return;
  const encounters = recordEncounters(walk.encounters, newDogs, now);
  useActiveWalkStore.setState({ walk: { ...walk, encounters } });
}

/** Adds the close dogs that are not in their cooldown to the banner, and vibrates if that is due. */
export async function raiseAlert(context: UserContext, now: number): Promise<void> {
  const state = useActiveWalkStore.getState();
  const { walk, route, activeDogs, alert } = state;
  const { fix } = state.fixFilter;
  if (!walk || !fix) return;
  const isLocated = state.locationStatus === 'ok';
  const walker = {
    ...fix,
    headingDeg: isLocated ? getTravelHeadingDeg(walk, route, fix) : null,
    upcomingDogIds: isLocated ? listUpcomingDogIds(walk) : [],
    avoidance: walk.avoidance,
  };
  const closeDogs = isLocated ? listCloseDogs(activeDogs, walker) : [];
  recordPassedDogs(walk, closeDogs, now);
  const decision = decideAlert(closeDogs, { ...useAlertStore.getState(), ...walk.avoidance }, now);
  if (!decision) {
    if (alert) updateBanner(walker, alert);
    return;
  }

  const { newDogs, shouldVibrate, history } = decision;
  useAlertStore.setState({ history });
  updateBanner(walker, { dogs: [...(alert?.dogs ?? []), ...newDogs], raisedAt: now });
  const text = formatProximityAlert(newDogs, findWayOut(state, newDogs));
  await Promise.all([saveWalk(context), shouldVibrate && announceAlert(context, text)]);
}

export function dismissAlert(): void {
  useActiveWalkStore.setState({ alert: null });
}

export function setAlertLevel(context: UserContext, level: AlertLevel): Promise<void> {
  useAlertStore.setState({ level });
  return saveWalk(context);
}
