import { MIN_OFFSET_M } from '@crosspaws/domain/presence/sharing';
import { hasWarningTemperament } from '@crosspaws/domain/walking/avoidance';
import { findProximityAlert, recordEncounters } from '@crosspaws/domain/walking/proximity';
import { getTravelHeadingDeg, type Walk } from '@crosspaws/domain/walking/walk';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import type { UserContext } from '../offline/user-context';
import { announceAlert } from './announcements';
import { saveWalk } from './walk-storage';

function listUpcomingDogIds({ deviation, hasArrived }: Walk): string[] {
  const { route, listedDogs } = useActiveWalkStore.getState();
  if (!route || deviation || hasArrived) return [];
  return listedDogs
    .filter(({ isPassed, distanceM }) => !isPassed && distanceM >= MIN_OFFSET_M)
    .map(({ dog }) => dog.id);
}

function isWarningOnBanner(dogId: string): boolean {
  const bannerDogs = useActiveWalkStore.getState().alert?.dogs ?? [];
  return bannerDogs.some((dog) => dog.id === dogId && hasWarningTemperament(dog));
}

/** Alerts for the close dogs that are not in their cooldown, if there are any. */
export async function raiseAlert(context: UserContext, now: number): Promise<void> {
  const { walk, route, fixFilter, activeDogs, locationStatus } = useActiveWalkStore.getState();
  const { fix } = fixFilter;
  if (!walk || !fix || locationStatus !== 'ok') return;
  const walker = {
    ...fix,
    headingDeg: getTravelHeadingDeg(walk, route, fix),
    upcomingDogIds: listUpcomingDogIds(walk),
  };
  const alert = findProximityAlert(activeDogs, walker, walk.encounters, now);
  if (!alert) return;

  // A friendly dog must not replace the warning about a reactive one that is still close.
  const bannerCooldowns = walk.encounters.filter(({ dog }) => !isWarningOnBanner(dog.id));
  useActiveWalkStore.setState({
    walk: { ...walk, encounters: recordEncounters(walk.encounters, alert) },
    alert: findProximityAlert(activeDogs, walker, bannerCooldowns, now),
  });
  await Promise.all([saveWalk(context), announceAlert(context, alert)]);
}

export function dismissAlert(): void {
  useActiveWalkStore.setState({ alert: null });
}
