import { SECOND_MS } from '@crosspaws/domain/core/time';
import { getSharingStatus } from '../../lib/presence/sharing-status';
import { useSessionStore } from '../../stores/session-store';
import { useSharingStore } from '../../stores/sharing-store';
import { useNow } from '../core/use-now';

const CONFIRMATION_CHECK_INTERVAL_MS = 5 * SECOND_MS;

export function useSharingStatus() {
  const now = useNow(CONFIRMATION_CHECK_INTERVAL_MS);
  const isOnline = useSessionStore((state) => state.isOnline);
  return useSharingStore((state) => getSharingStatus(state, isOnline, now));
}
