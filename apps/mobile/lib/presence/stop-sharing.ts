import { SECOND_MS } from '@crosspaws/domain/core/time';
import { PRESENCE_LIFETIME_MS, setPresenceContract } from '@crosspaws/domain/presence/sharing';
import { useSharingStore, type SharingEndReason } from '../../stores/sharing-store';
import { callFunction } from '../firebase/call-function';
import { saveSharing } from './sharing-storage';
import { reportIfUnexpected, type UserContext } from '../offline/user-context';

const STOP_RETRY_INTERVAL_MS = 5 * SECOND_MS;

async function sendStop(context: UserContext, sharingId: string): Promise<void> {
  try {
    await callFunction(context.services.firebase, setPresenceContract, {
      action: 'stop',
      sharingId,
    });
  } catch (error) {
    reportIfUnexpected(context, error);
    return;
  }
  useSharingStore.setState(({ pendingStopIds }) => ({
    pendingStopIds: pendingStopIds.filter((id) => id !== sharingId),
  }));
  await saveSharing(context);
}

export async function sendPendingStops(context: UserContext): Promise<void> {
  const { pendingStopIds } = useSharingStore.getState();
  if (pendingStopIds.length === 0) return;
  useSharingStore.setState({ stopsSentAt: Date.now() });
  await Promise.all(pendingStopIds.map((sharingId) => sendStop(context, sharingId)));
}

/**
 * Halts this phone's updates at once. `endReason` is null when the user asked for the stop. Never
 * rejects: a stop that fails stays in `pendingStopIds`.
 */
export async function stopSharing(
  context: UserContext,
  endReason: SharingEndReason | null = null,
): Promise<void> {
  const { period, startingId, pendingStopIds } = useSharingStore.getState();
  const sharingId = period?.sharingId ?? startingId;
  useSharingStore.setState({
    period: null,
    startingId: null,
    lastSentFix: null,
    lastAcceptedFix: null,
    updateToken: null,
    pickedDogIds: null,
    endReason,
    pendingStopIds: sharingId ? [...pendingStopIds, sharingId] : pendingStopIds,
  });
  await Promise.all([saveSharing(context), sendPendingStops(context)]);
}

/** Like `stopSharing`, but also ends a period that another of the account's phones publishes. */
export function stopAccountSharing(context: UserContext): Promise<void> {
  useSharingStore.setState(({ remotePeriod, pendingStopIds }) => ({
    remotePeriod: null,
    pendingStopIds: remotePeriod ? [...pendingStopIds, remotePeriod.sharingId] : pendingStopIds,
  }));
  return stopSharing(context);
}

export function isSharingExpired(): boolean {
  const { period } = useSharingStore.getState();
  return period !== null && Date.now() - period.updatedAt >= PRESENCE_LIFETIME_MS;
}

export function dismissSharingEnd(): void {
  useSharingStore.setState({ endReason: null });
}

/** Ends an expired period and retries unconfirmed stops. Cheap enough to call with every fix. */
export async function maintainSharing(context: UserContext): Promise<void> {
  if (isSharingExpired()) return stopSharing(context, 'expired');
  const { stopsSentAt } = useSharingStore.getState();
  if (Date.now() - stopsSentAt >= STOP_RETRY_INTERVAL_MS) await sendPendingStops(context);
}
