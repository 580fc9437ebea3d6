import { getDistanceM, toPoint, type Point } from '@crosspaws/domain/geo/point';
import { create } from 'zustand';
import type { LocationFix, LocationPermission } from '../services/location/location-service';

const QUERY_CENTER_STEP_M = 250;

interface SessionState {
  /** Undefined until the stored session has been restored; null when signed out. */
  uid: string | null | undefined;
  isOnline: boolean;
  /** Null until the first check completes. */
  locationPermission: LocationPermission | null;
  fix: LocationFix | null;
  /** Follows `fix` in steps, so that listeners do not restart with every fix. */
  queryCenter: Point | null;
  /** The latest link that the running app received. */
  linkUrl: string | null;
}

export const useSessionStore = create<SessionState>()(() => ({
  uid: undefined,
  isOnline: true,
  locationPermission: null,
  fix: null,
  queryCenter: null,
  linkUrl: null,
}));

export function recordFix(fix: LocationFix): void {
  useSessionStore.setState(({ queryCenter }) => {
    const isWithinStep = queryCenter && getDistanceM(queryCenter, fix) < QUERY_CENTER_STEP_M;
    return { fix, queryCenter: isWithinStep ? queryCenter : toPoint(fix) };
  });
}
