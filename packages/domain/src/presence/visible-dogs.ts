import { sortBy } from 'es-toolkit/array';
import type { ActiveDog, VisiblePresence } from './presence';

/** The dogs of the unexpired `presences`, ordered by owner id. `now` is on the server's clock. */
export function listVisibleDogs(presences: VisiblePresence[], now: number): ActiveDog[] {
  return sortBy(presences, ['ownerId'])
    .filter(({ expiresAt }) => expiresAt > now)
    .flatMap(({ ownerId, isFriend, dogs, lat, lng, updatedAt }) =>
      dogs.map((dog) => ({ ...dog, ownerId, isFriend, lat, lng, updatedAt })),
    );
}
