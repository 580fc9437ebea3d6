import { getMissingReportsQuery } from '../../lib/lost-dogs/lost-dog-queries';
import { useLiveList } from '../core/use-live-list';
import { useNearbyCenter } from '../map/use-nearby-center';
import { useUnblockedList } from '../moderation/use-unblocked-list';

/** The open reports within 5 km, newest first. */
export function useNearbyLostReports() {
  const reports = useLiveList(getMissingReportsQuery(useNearbyCenter()));
  // A pin for a rejected report would tell its owner that neighbours can see it.
  const items = reports.items.filter(({ writeStatus }) => writeStatus !== 'failed');
  return useUnblockedList({ ...reports, items }, 'ownerId');
}

export function useMissingDogCount(): number {
  return useNearbyLostReports().items.length;
}
