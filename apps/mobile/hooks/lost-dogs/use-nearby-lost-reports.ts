import type { Area } from '@crosspaws/domain/geo/tiles';
import { getAlertAreas, getMissingReportsQuery } from '../../lib/lost-dogs/lost-dog-queries';
import { useAccount } from '../account/use-account';
import { useLiveList } from '../core/use-live-list';
import { useNearbyCenter } from '../map/use-nearby-center';

export function useAlertAreas(): Area[] {
  return getAlertAreas(useNearbyCenter(), useAccount().homeArea);
}

/** The open reports around the user and their home area. `hasMore` means that the count is a minimum. */
export function useNearbyLostReports() {
  const reports = useLiveList(getMissingReportsQuery(useAlertAreas()));
  // A pin for a rejected report would tell its owner that neighbours can see it.
  return { ...reports, items: reports.items.filter(({ writeStatus }) => writeStatus !== 'failed') };
}
