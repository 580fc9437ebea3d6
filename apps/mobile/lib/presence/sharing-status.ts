import type { SharingState } from '../../stores/sharing-store';
import { toServerTime } from '../clock/server-clock';
import { MAX_CONFIRMATION_AGE_MS } from './presence-reader';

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
