import { orderBy, uniqBy } from 'es-toolkit/array';
import type { ActiveDog, Presence } from './presence';

interface Viewer {
  uid: string;
  blockedUids: ReadonlySet<string>;
}

/**
 * The dogs that `viewer` sees in the results of several overlapping queries: each owner's latest
 * Presence, ordered by owner id, without own, expired or blocked ones.
 */
export function listVisibleDogs(presences: Presence[], viewer: Viewer, now: number): ActiveDog[] {
  const sortedPresences = orderBy(presences, ['id', 'updatedAt'], ['asc', 'desc']);
  return uniqBy(sortedPresences, ({ id }) => id)
    .filter(({ id }) => id !== viewer.uid && !viewer.blockedUids.has(id))
    .filter(({ expiresAt }) => expiresAt > now)
    .flatMap(({ id, dogs, lat, lng, updatedAt }) =>
      dogs.map((dog) => ({ ...dog, ownerId: id, lat, lng, updatedAt })),
    );
}
