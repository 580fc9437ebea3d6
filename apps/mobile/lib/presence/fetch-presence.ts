import type { OutputOf } from '@crosspaws/domain/core/contract';
import { findPresenceContract } from '@crosspaws/domain/presence/find-presence';
import type { AccountSharing } from '@crosspaws/domain/presence/sharing';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { z } from 'zod';
import { useSharingStore, type SharingState } from '../../stores/sharing-store';
import { callFunction } from '../firebase/call-function';
import type { UserContext } from '../offline/user-context';
import { saveSharing } from './sharing-storage';
import { isSharingExpired, stopSharing } from './stop-sharing';

/** False when a start, an update or a stop overlapped the request, whose reply may predate it. */
function isReplyCurrent(previousState: SharingState): boolean {
  const state = useSharingStore.getState();
  return (
    state.startingId === null &&
    state.uid === previousState.uid &&
    state.period === previousState.period &&
    state.pendingStopIds === previousState.pendingStopIds
  );
}

async function applyAccountSharing(context: UserContext, sharing: AccountSharing): Promise<void> {
  const { period, choice, pendingStopIds } = useSharingStore.getState();
  const serverId = sharing.period?.sharingId;
  const isKnownPeriod = [period?.sharingId, ...pendingStopIds].includes(serverId);
  useSharingStore.setState({
    remotePeriod: isKnownPeriod ? null : sharing.period,
    confirmedAt: Date.now(),
  });
  if (period && period.sharingId !== serverId) {
    return stopSharing(context, isSharingExpired() ? 'expired' : 'server');
  }

  const storedValues = {
    period: period && { ...period, ...sharing.period },
    choice: { ...choice, visibility: sharing.defaultVisibility ?? choice.visibility },
  };
  if (isEqual(storedValues, { period, choice })) return;
  useSharingStore.setState(storedValues);
  await saveSharing(context);
}

/** One search, whose reply also confirms the account's sharing state. Throws `CallableError`. */
export async function fetchPresence(
  context: UserContext,
  input: z.input<typeof findPresenceContract.input>,
): Promise<OutputOf<typeof findPresenceContract>> {
  const previousState = useSharingStore.getState();
  const reply = await callFunction(context.services.firebase, findPresenceContract, input);
  if (previousState.uid === context.uid && isReplyCurrent(previousState)) {
    void applyAccountSharing(context, reply.sharing);
  }
  return reply;
}
