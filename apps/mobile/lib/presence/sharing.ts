import { CallableError } from '@crosspaws/domain/core/errors';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { NearbyPresence } from '@crosspaws/domain/presence/presence';
import type { PresenceScope } from '@crosspaws/domain/presence/scope';
import {
  isPresenceUpdateDue,
  setPresenceContract,
  type ReportedFix,
  type SharingChoice,
} from '@crosspaws/domain/presence/sharing';
import { MAX_FIX_AGE_MS } from '@crosspaws/domain/walking/fix-filter';
import { randomUUID } from 'expo-crypto';
import type { z } from 'zod';
import type { LocationFix } from '../../services/location/location-service';
import { useSessionStore } from '../../stores/session-store';
import { useSharingStore } from '../../stores/sharing-store';
import { toServerTime } from '../clock/server-clock';
import { callFunction } from '../firebase/call-function';
import { refreshPresence } from './presence-feed';
import { saveSharing } from './sharing-storage';
import { isSharingExpired, stopSharing } from './stop-sharing';
import { reportIfUnexpected, type UserContext } from '../offline/user-context';

/** Allows a fix taken indoors, whose error still cannot move it out of the privacy zone. */
const MAX_SHARED_ACCURACY_M = 100;
const MAX_REUSED_FIX_AGE_MS = 5 * SECOND_MS;

function isShareable(fix: LocationFix, maxAgeMs: number): boolean {
  return fix.accuracyM <= MAX_SHARED_ACCURACY_M && Date.now() - fix.timestamp <= maxAgeMs;
}

async function requestShareableFix({ services }: UserContext): Promise<LocationFix> {
  const fix = await services.location.getCurrentFix();
  if (!isShareable(fix, MAX_FIX_AGE_MS)) throw new CallableError('location-unavailable');
  return fix;
}

function toReportedFix({ lat, lng, headingDeg, timestamp }: LocationFix): ReportedFix {
  return { lat, lng, headingDeg, timestamp: toServerTime(timestamp) };
}

async function requestStatus(
  { services }: UserContext,
  input: z.input<typeof setPresenceContract.input>,
) {
  const status = await callFunction(services.firebase, setPresenceContract, input);
  if (!status) throw new CallableError('sharing-ended');
  return status;
}

function isStarting(sharingId: string): boolean {
  return useSharingStore.getState().startingId === sharingId;
}

async function sendStart(
  context: UserContext,
  sharingId: string,
  choice: SharingChoice,
): Promise<void> {
  const knownFix = useSessionStore.getState().fix;
  const isReusable = knownFix && isShareable(knownFix, MAX_REUSED_FIX_AGE_MS);
  const fix = isReusable ? knownFix : await requestShareableFix(context);
  if (!isStarting(sharingId)) return;

  const updatedAt = Date.now();
  const status = await requestStatus(context, {
    action: 'start',
    sharingId,
    fix: toReportedFix(fix),
    ...choice,
  });
  if (!isStarting(sharingId)) return;
  useSharingStore.setState({
    period: { ...status, sharingId, updatedAt },
    remotePeriod: null,
    confirmedAt: Date.now(),
    startingId: null,
    lastSentFix: fix,
    lastAcceptedFix: fix,
  });
  await saveSharing(context);
}

async function startPeriod(context: UserContext, choice: SharingChoice): Promise<void> {
  const sharingId = randomUUID();
  useSharingStore.setState({ choice, startingId: sharingId, endReason: null });
  await saveSharing(context);
  try {
    await sendStart(context, sharingId, choice);
  } catch (error) {
    if (!isStarting(sharingId)) return;
    // The start may have committed although its reply was lost.
    void stopSharing(context);
    throw error;
  }
}

async function changePeriod(
  context: UserContext,
  sharingId: string,
  choice: SharingChoice,
): Promise<void> {
  const findPeriod = () => {
    const { period } = useSharingStore.getState();
    return period?.sharingId === sharingId ? period : null;
  };
  try {
    const status = await requestStatus(context, { action: 'change', sharingId, ...choice });
    const period = findPeriod();
    if (period) useSharingStore.setState({ choice, period: { ...period, ...status } });
    await saveSharing(context);
  } catch (error) {
    // After a lost reply the audience is unknown, and may be wider than the one on screen.
    if (findPeriod()) void stopSharing(context);
    throw error;
  }
}

/**
 * Starts sharing, or changes the dogs or the audience of the current period. Never queued: a
 * failure throws `CallableError` and leaves sharing off.
 */
export async function shareLocation(
  context: UserContext,
  { dogIds, visibility }: SharingChoice,
): Promise<void> {
  if (useSharingStore.getState().startingId || isSharingExpired()) void stopSharing(context);
  const { period } = useSharingStore.getState();
  if (period) return changePeriod(context, period.sharingId, { dogIds, visibility });
  if (!useSessionStore.getState().isOnline) throw new CallableError('unavailable');
  return startPeriod(context, { dogIds, visibility });
}

/** Returns the Presence in `scope` when the reply carries it. Never rejects. */
async function sendUpdate(
  context: UserContext,
  fix: LocationFix,
  scope?: PresenceScope,
): Promise<NearbyPresence | undefined> {
  if (isSharingExpired()) await stopSharing(context, 'expired');
  const { period, updateToken: previousToken } = useSharingStore.getState();
  if (!period) return undefined;
  const isCurrent = () => useSharingStore.getState().period === period;

  const updatedAt = Date.now();
  useSharingStore.setState({ lastSentFix: fix });
  try {
    const { nearby, updateToken, ...status } = await requestStatus(context, {
      action: 'update',
      sharingId: period.sharingId,
      fix: toReportedFix(fix),
      // The callable protocol would encode an undefined value as null.
      ...(scope && { scope }),
      ...(previousToken && { updateToken: previousToken }),
    });
    if (!isCurrent()) return nearby;
    useSharingStore.setState(({ choice }) => ({
      period: { ...period, ...status, updatedAt },
      choice: { ...choice, visibility: status.visibility },
      confirmedAt: Date.now(),
      lastAcceptedFix: fix,
      updateToken: updateToken ?? null,
    }));
    await saveSharing(context);
    return nearby;
  } catch (error) {
    const code = reportIfUnexpected(context, error);
    if (code === 'sharing-ended' && isCurrent()) await stopSharing(context, 'server');
    return undefined;
  }
}

/** The single update when the Map tab opens. Does nothing unless sharing; never rejects. */
export async function publishCurrentPosition(context: UserContext): Promise<void> {
  if (!useSharingStore.getState().period) return;
  try {
    await sendUpdate(context, await requestShareableFix(context));
  } catch (error) {
    reportIfUnexpected(context, error);
  }
}

/** The update that the user asks for outside a walk. Throws `CallableError`. */
export async function updateSharedPosition(context: UserContext): Promise<void> {
  const { period } = useSharingStore.getState();
  await sendUpdate(context, await requestShareableFix(context));
  const hasFailed = period !== null && useSharingStore.getState().period === period;
  if (hasFailed) throw new CallableError('unavailable');
}

/** Publishes a walk's filtered fix every 20 s or 25 m. Does nothing unless sharing. */
export async function publishWalkFix(context: UserContext, fix: LocationFix): Promise<void> {
  const { period, lastSentFix } = useSharingStore.getState();
  if (!period || !isPresenceUpdateDue(lastSentFix, fix)) return;
  await refreshPresence(context, (scope) => sendUpdate(context, fix, scope));
}
