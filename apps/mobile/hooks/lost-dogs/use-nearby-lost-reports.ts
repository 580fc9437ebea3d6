import { getMissingReportsQuery } from '../../lib/lost-dogs/lost-dog-queries';
import { useLiveList } from '../core/use-live-list';
import { useNearbyCenter } from '../map/use-nearby-center';

/** The open reports within 5 km, newest first. */
export function useNearbyLostReports() {
  const reports = useLiveList(getMissingReportsQuery(useNearbyCenter()));
  // A pin for a rejected report would tell its owner that neighbours can see it.
  const items = reports.items.filter(({ writeStatus }) => writeStatus !== 'failed');
  return { ...reports, items };
}

export function useMissingDogCount(): number {
  return useNearbyLostReports().items.length;
}
