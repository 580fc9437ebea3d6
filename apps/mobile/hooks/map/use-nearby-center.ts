import type { Point } from '@crosspaws/domain/geo/point';
import { useSessionStore } from '../../stores/session-store';
import { useAccount } from '../account/use-account';

/** The centre of nearby queries: the user's position in steps of 250 m, or else the home area. */
export function useNearbyCenter(): Point {
  const { homeArea } = useAccount();
  return useSessionStore((state) => state.queryCenter) ?? homeArea;
}
