import type { ActiveDog } from '@crosspaws/domain/presence/presence';
import { MIN_OFFSET_M } from '@crosspaws/domain/presence/sharing';
import { decideAlert, type AlertLevel } from '@crosspaws/domain/walking/alert-policy';
import { listDogsInTheWay } from '@crosspaws/domain/walking/detour';
import {
  listCloseDogs,
  recordEncounters,
  type CloseDog,
} from '@crosspaws/domain/walking/proximity';
import { getTravelHeadingDeg, type Walk } from '@crosspaws/domain/walking/walk';
import { differenceWith, intersectionBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { useActiveWalkStore, type ActiveWalkState } from '../../stores/active-walk-store';
import { useAlertStore } from '../../stores/alert-store';
import type { UserContext } from '../offline/user-context';
import { formatProximityAlert, type WayOut } from './alert-text';
import { announceAlert } from './announcements';
import { saveWalk } from './walk-storage';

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

/** The banner's advice depends on each dog's direction, which reverses when the user turns back. */
function refreshBanner(closeDogs: CloseDog[]): void {
  const { alert } = useActiveWalkStore.getState();
  if (!alert) return;
  const dogs = alert.dogs.map((dog) => closeDogs.find(({ id }) => id === dog.id) ?? dog);
  if (!isEqual(dogs, alert.dogs)) useActiveWalkStore.setState({ alert: { ...alert, dogs } });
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
  if (!walk || !fix || state.locationStatus !== 'ok') return;
  const closeDogs = listCloseDogs(activeDogs, {
    ...fix,
    headingDeg: getTravelHeadingDeg(walk, route, fix),
    upcomingDogIds: listUpcomingDogIds(walk),
    avoidance: walk.avoidance,
  });
  recordPassedDogs(walk, closeDogs, now);
  const decision = decideAlert(closeDogs, { ...useAlertStore.getState(), ...walk.avoidance }, now);
  if (!decision) return refreshBanner(closeDogs);

  const { newDogs, shouldVibrate, history } = decision;
  const bannerDogs = intersectionBy(
    closeDogs,
    [...(alert?.dogs ?? []), ...newDogs],
    ({ id }) => id,
  );
  useAlertStore.setState({ history });
  useActiveWalkStore.setState({ alert: { dogs: bannerDogs, raisedAt: now } });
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
