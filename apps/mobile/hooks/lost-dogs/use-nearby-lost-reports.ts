import type { Area } from '@crosspaws/domain/geo/tiles';
import { uniqBy } from 'es-toolkit/array';
import { getAlertAreas, getMissingReportsQuery } from '../../lib/lost-dogs/lost-dog-queries';
import { useAccount } from '../account/use-account';
import { useLiveList } from '../core/use-live-list';
import { useNearbyCenter } from '../map/use-nearby-center';

const CLOSE_RADIUS_M = 1000;

export function useAlertAreas(): Area[] {
  return getAlertAreas(useNearbyCenter(), useAccount().homeArea);
}

/** The open reports around the user and their home area. `hasMore` means that the count is a minimum. */
export function useNearbyLostReports() {
  const closeArea = { center: useNearbyCenter(), radiusM: CLOSE_RADIUS_M };
  const reports = useLiveList(getMissingReportsQuery(useAlertAreas()));
  // The limit drops the oldest reports, which can be the closest ones.
  const closeReports = useLiveList(
    reports.hasMore ? { ...getMissingReportsQuery([closeArea]), cacheKey: undefined } : null,
  );
  const allItems = reports.hasMore
    ? uniqBy([...reports.items, ...closeReports.items], ({ id }) => id)
    : reports.items;
  // A pin for a rejected report would tell its owner that neighbours can see it.
  return { ...reports, items: allItems.filter(({ writeStatus }) => writeStatus !== 'failed') };
}

export function useMissingDogCount(): number {
  return useNearbyLostReports().items.length;
}
