import { sortBy } from 'es-toolkit/array/sortBy';
import { z } from 'zod';
import { dogSummarySchema, toDogSummary, type DogSummary } from '../dogs/dog';
import { getBearingDeg, getDistanceM, toRadians, wrapDegrees, type Point } from '../geo/point';
import type { ActiveDog } from '../presence/presence';
import { MAX_OFFSET_M, MIN_OFFSET_M } from '../presence/sharing';
import { isWarningDog, type Avoidance } from './avoidance';

export const PROXIMITY_RADIUS_M = 150;
const MAX_RECEDING_ANGLE_DEG = 60;

/** A dog that came close during a walk, with the time at which it first did. */
export const encounterSchema = z.object({ dog: dogSummarySchema, alertedAt: z.number() });

type Encounter = z.infer<typeof encounterSchema>;

export type Direction = 'ahead' | 'behind' | 'unknown';

export interface CloseDog extends ActiveDog {
  direction: Direction;
  isWarning: boolean;
}

export interface ProximityAlert {
  /** Never empty. */
  dogs: CloseDog[];
  raisedAt: number;
}

export interface Walker extends Point {
  headingDeg: number | null;
  /** The dogs along the remaining route, which are ahead even around a corner. */
  upcomingDogIds: string[];
  avoidance: Avoidance;
}

/** Unknown where the offset of a shared point could reverse the answer. */
function getDirection(walker: Walker, dog: ActiveDog): Direction {
  const distanceM = getDistanceM(walker, dog);
  if (distanceM < MIN_OFFSET_M) return 'unknown';
  if (walker.upcomingDogIds.includes(dog.id)) return 'ahead';
  if (walker.headingDeg === null) return 'unknown';

  const forwardM = distanceM * Math.cos(toRadians(getBearingDeg(walker, dog) - walker.headingDeg));
  if (Math.abs(forwardM) < MIN_OFFSET_M) return 'unknown';
  return forwardM > 0 ? 'ahead' : 'behind';
}

/** True only when the distance is known to grow. */
function isReceding(walker: Walker, dog: ActiveDog, direction: Direction): boolean {
  if (!dog.motion || getDistanceM(walker, dog) < MAX_OFFSET_M) return false;
  if (dog.motion.speedMPerS === 0) return direction === 'behind';
  const angleDeg = wrapDegrees(dog.motion.courseDeg - getBearingDeg(walker, dog));
  return Math.abs(angleDeg) < MAX_RECEDING_ANGLE_DEG;
}

function describeCloseDog(walker: Walker, dog: ActiveDog): CloseDog {
  const { avoidance } = walker;
  const direction = getDirection(walker, dog);
  const isWarning =
    isWarningDog(dog, avoidance) ||
    (avoidance.isAvoidingAllDogs && !isReceding(walker, dog, direction));
  return { ...dog, direction, isWarning };
}

/** The dogs within `radiusM`: warnings first, then the nearest. */
export function listCloseDogs(
  dogs: ActiveDog[],
  walker: Walker,
  radiusM = PROXIMITY_RADIUS_M,
): CloseDog[] {
  const closeDogs = dogs
    .filter((dog) => getDistanceM(walker, dog) <= radiusM)
    .map((dog) => describeCloseDog(walker, dog));
  return sortBy(closeDogs, [
    ({ isWarning }) => Number(!isWarning),
    (dog) => getDistanceM(walker, dog),
  ]);
}

export function recordEncounters(
  encounters: Encounter[],
  dogs: DogSummary[],
  now: number,
): Encounter[] {
  const alertedDogIds = new Set(dogs.map(({ id }) => id));
  return [
    ...encounters.filter(({ dog }) => !alertedDogIds.has(dog.id)),
    ...dogs.map((dog) => ({ dog: toDogSummary(dog), alertedAt: now })),
  ];
}
