import { countParticipants, getWalkStatus } from '@crosspaws/domain/planned-walks/planned-walk';
import { minBy } from 'es-toolkit/array/minBy';
import { toGatheringDestination } from '../../lib/gatherings/gathering-place';
import { getJoinedWalksQuery } from '../../lib/planned-walks/planned-walk-queries';
import { useLiveList } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';

/** The earliest unfinished walk that the user hosts or has joined. */
export function useNextPlannedWalk() {
  const { uid } = useSession();
  const now = useNow();
  const { items } = useLiveList(getJoinedWalksQuery(uid, 'upcoming', now));

  const plannedWalks = items.filter(
    (walk) => getWalkStatus(walk, now) === 'planned' && walk.writeStatus !== 'failed',
  );
  const nextWalk = minBy(plannedWalks, (walk) => walk.startAt);
  if (!nextWalk) return null;
  return {
    walkId: nextWalk.id,
    destination: toGatheringDestination(nextWalk),
    startAt: nextWalk.startAt,
    participantCount: countParticipants(nextWalk),
  };
}
