import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import type { SharingState } from '../../stores/sharing-store';
import { toServerTime } from '../clock/server-clock';
import { MAX_CONFIRMATION_AGE_MS } from './presence-reader';

/** Beyond this distance from the last accepted fix, the shared point no longer describes the user. */
const MAX_UNPUBLISHED_DISTANCE_M = 100;

/** `off`, `hidden` and `friends` promise privacy, so each needs the server's recent confirmation. */
export function getSharingStatus(state: SharingState, isOnline: boolean, now: number) {
  const { period, startingId, remotePeriod, pendingStopIds, confirmedAt } = state;
  const isConfirmed = isOnline && now - toServerTime(confirmedAt) <= MAX_CONFIRMATION_AGE_MS;
  if (period) {
    const status = period.isHiddenNearHome ? 'hidden' : period.visibility;
    return isConfirmed || status === 'public' ? status : 'on-unconfirmed';
  }
  if (startingId) return 'starting';
  if (remotePeriod) return 'remote';
  if (pendingStopIds.length > 0) return 'stopping';
  return isConfirmed ? 'off' : 'unconfirmed';
}

export function hasMovedSinceUpdate(
  lastAcceptedFix: Point | null,
  position: Point | null,
): boolean {
  if (!lastAcceptedFix || !position) return false;
  return getDistanceM(lastAcceptedFix, position) > MAX_UNPUBLISHED_DISTANCE_M;
}
