import { partition } from 'es-toolkit/array';
import { z } from 'zod';
import { MINUTE_MS } from '../core/time';
import { dogSummarySchema, toDogSummary } from '../dogs/dog';
import { getBearingDeg, getDistanceM, toRadians, type Point } from '../geo/point';
import type { ActiveDog } from '../presence/presence';
import { MIN_OFFSET_M } from '../presence/sharing';
import { hasWarningTemperament } from './avoidance';

export const PROXIMITY_RADIUS_M = 150;
const ALERT_COOLDOWN_MS = 15 * MINUTE_MS;

/** A dog that came close during a walk, with the time of its latest alert. */
export const encounterSchema = z.object({ dog: dogSummarySchema, alertedAt: z.number() });

type Encounter = z.infer<typeof encounterSchema>;

export interface ProximityAlert {
  /** Never empty. Dogs with a warning temperament come first, then the nearest. */
  dogs: (ActiveDog & { direction: 'ahead' | 'behind' | 'unknown' })[];
  raisedAt: number;
}

interface Walker extends Point {
  headingDeg: number | null;
  /** The dogs along the remaining route, which are ahead even around a corner. */
  upcomingDogIds: string[];
}

/** Unknown where the offset of a shared point could reverse the answer. */
function getDirection(walker: Walker, dog: ActiveDog) {
  const distanceM = getDistanceM(walker, dog);
  if (distanceM < MIN_OFFSET_M) return 'unknown';
  if (walker.upcomingDogIds.includes(dog.id)) return 'ahead';
  if (walker.headingDeg === null) return 'unknown';

  const forwardM = distanceM * Math.cos(toRadians(getBearingDeg(walker, dog) - walker.headingDeg));
  if (Math.abs(forwardM) < MIN_OFFSET_M) return 'unknown';
  return forwardM > 0 ? 'ahead' : 'behind';
}

/** One alert for all the close dogs that are not in their cooldown; null when there is none. */
export function findProximityAlert(
  dogs: ActiveDog[],
  walker: Walker,
  encounters: Encounter[],
  now: number,
): ProximityAlert | null {
  const recentEncounters = encounters.filter(
    ({ alertedAt }) => now - alertedAt < ALERT_COOLDOWN_MS,
  );
  const recentDogIds = new Set(recentEncounters.map(({ dog }) => dog.id));
  const closeDogs = dogs
    .filter((dog) => !recentDogIds.has(dog.id) && getDistanceM(walker, dog) <= PROXIMITY_RADIUS_M)
    .sort((first, second) => getDistanceM(walker, first) - getDistanceM(walker, second));
  if (closeDogs.length === 0) return null;

  const orderedDogs = partition(closeDogs, hasWarningTemperament).flat();
  return {
    dogs: orderedDogs.map((dog) => ({ ...dog, direction: getDirection(walker, dog) })),
    raisedAt: now,
  };
}

export function recordEncounters(encounters: Encounter[], alert: ProximityAlert): Encounter[] {
  const alertedDogIds = new Set(alert.dogs.map(({ id }) => id));
  return [
    ...encounters.filter(({ dog }) => !alertedDogIds.has(dog.id)),
    ...alert.dogs.map((dog) => ({ dog: toDogSummary(dog), alertedAt: alert.raisedAt })),
  ];
}
