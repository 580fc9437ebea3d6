import { SECOND_MS } from '@crosspaws/domain/core/time';
import { addFix, EMPTY_RECORDING } from '@crosspaws/domain/walk-history/recording';
import { getPointAtOffset, listPolylineMatches } from '@crosspaws/domain/walking/polyline';
import { PROXIMITY_RADIUS_M, recordEncounters } from '@crosspaws/domain/walking/proximity';
import { useActiveWalkStore } from '@crosspaws/mobile/stores/active-walk-store';
import { range } from 'es-toolkit/math';

const ACCURACY_M = 5;

/** Backdates the running walk as if its route had been walked. A fast simulation counts as a ride. */
export function completeRoute(): void {
  const { walk, route, listedDogs } = useActiveWalkStore.getState();
  if (!walk || !route) throw new Error('completeRoute needs a running walk with a route');
  const { polyline, distanceM, durationS } = route;
  const startedAt = Date.now() - Math.ceil(durationS) * SECOND_MS;
  const fixes = range(Math.ceil(durationS)).map((elapsedS) => ({
    ...getPointAtOffset(polyline, (distanceM * elapsedS) / durationS),
    accuracyM: ACCURACY_M,
    timestamp: startedAt + elapsedS * SECOND_MS,
  }));
  const recording = fixes.reduce(addFix, EMPTY_RECORDING);
  const passedDogs = listedDogs
    .map(({ dog }) => dog)
    .filter(
      (dog) => listPolylineMatches(polyline, dog, { radiusM: PROXIMITY_RADIUS_M }).length > 0,
    );
  const encounters = recordEncounters(walk.encounters, passedDogs, Date.now());
  useActiveWalkStore.setState({ walk: { ...walk, startedAt, recording, encounters } });
}
