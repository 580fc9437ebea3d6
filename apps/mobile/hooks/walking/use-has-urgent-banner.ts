import { useActiveWalkStore } from '../../stores/active-walk-store';

/** While true, banners that do not expire are deferred, so that the map stays visible. */
export function useHasUrgentBanner(): boolean {
  return useActiveWalkStore(
    ({ alert, routeChange, dogsStatus }) =>
      alert !== null || routeChange !== null || dogsStatus === 'stale',
  );
}
