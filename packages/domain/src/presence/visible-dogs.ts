import { sortBy } from 'es-toolkit/array/sortBy';
import { estimateMotion } from '../walking/motion';
import type { ActiveDog, VisiblePresence } from './presence';

/** The dogs of the unexpired `presences`, ordered by owner id. `now` is on the server's clock. */
export function listVisibleDogs(presences: VisiblePresence[], now: number): ActiveDog[] {
  return sortBy(presences, ['ownerId'])
    .filter(({ expiresAt }) => expiresAt > now)
    .flatMap(({ ownerId, isFriend, dogs, lat, lng, trail, updatedAt }) => {
      const motion = estimateMotion(trail, now);
      return dogs.map((dog) => ({ ...dog, ownerId, isFriend, lat, lng, motion, updatedAt }));
    });
}
