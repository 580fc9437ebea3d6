import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import type { SharingState } from '../../stores/sharing-store';
import { toServerTime } from '../clock/server-clock';
import { MAX_CONFIRMATION_AGE_MS } from './presence-reader';

/** Beyond this distance from the last accepted fix, the shared point no longer describes the user. */
const MAX_UNPUBLISHED_DISTANCE_M = 100;

/** `off` only while the server has recently said that none of the account's phones is sharing. */
export function getSharingStatus(state: SharingState, isOnline: boolean, now: number) {
  const { period, startingId, remotePeriod, pendingStopIds, confirmedAt } = state;
  if (period) return period.isHiddenNearHome ? 'hidden' : period.visibility;
  if (startingId) return 'starting';
  if (remotePeriod) return 'remote';
  if (pendingStopIds.length > 0) return 'stopping';
  const isConfirmed = isOnline && now - toServerTime(confirmedAt) <= MAX_CONFIRMATION_AGE_MS;
  return isConfirmed ? 'off' : 'unconfirmed';
}

export function hasMovedSinceUpdate(
  lastAcceptedFix: Point | null,
  position: Point | null,
): boolean {
  if (!lastAcceptedFix || !position) return false;
  return getDistanceM(lastAcceptedFix, position) > MAX_UNPUBLISHED_DISTANCE_M;
}
