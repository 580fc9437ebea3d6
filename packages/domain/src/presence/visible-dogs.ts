import { listActiveDogs, type ActiveDog, type Presence } from './presence';

interface Viewer {
  uid: string;
  blockedUids: ReadonlySet<string>;
}

/**
 * The dogs that `viewer` sees in the results of several overlapping queries: each owner's latest
 * Presence, ordered by owner id, without own, expired or blocked ones.
 */
export function listVisibleDogs(presences: Presence[], viewer: Viewer, now: number): ActiveDog[] {
  const sortedPresences = presences
    .filter(({ id }) => !viewer.blockedUids.has(id))
    .sort(
      (first, second) => first.id.localeCompare(second.id) || second.updatedAt - first.updatedAt,
    );
  const latestPresences = sortedPresences.filter(
    ({ id }, index) => id !== sortedPresences[index - 1]?.id,
  );
  return listActiveDogs(latestPresences, viewer.uid, now);
}
