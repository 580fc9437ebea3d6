import type { Point } from '@crosspaws/domain/geo/point';
import { useSessionStore } from '../../stores/session-store';
import { useAccount } from '../account/use-account';

/** The latest fix, or else the home area. */
export function useUserPosition(): Point {
  const { homeArea } = useAccount();
  return useSessionStore((state) => state.fix) ?? homeArea;
}
