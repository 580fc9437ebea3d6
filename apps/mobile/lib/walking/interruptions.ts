import { MINUTE_MS, SECOND_MS } from '@crosspaws/domain/core/time';
import { useActiveWalkStore, type Outage } from '../../stores/active-walk-store';
import { usePresenceStore } from '../../stores/presence-store';
import { useSharingStore } from '../../stores/sharing-store';
import { i18n } from '../i18n/i18n';
import type { UserContext } from '../offline/user-context';
import { MAX_CONFIRMATION_AGE_MS } from '../presence/presence-reader';
import type { AlertText } from './alert-text';
import { announceAlert, isMapOnScreen } from './announcements';

/** Shorter gaps, such as a visit to a shop, are shown only on the map. */
const MAX_SIGNAL_GAP_MS = 2 * MINUTE_MS;
/** A process that was suspended has an old confirmation although its new request may succeed. */
const REPLY_GRACE_PERIOD_MS = 3 * SECOND_MS;
/** An intermittent signal counts as one outage until it has worked for this long. */
const RECOVERY_DURATION_MS = MINUTE_MS;

const t = i18n.getFixedT(null, ['walking', 'presence']);

export function formatOutage(cause: Outage['cause'], isSharing: boolean): AlertText {
  const message = t(`outage.${cause}`);
  return {
    title: t('outage.title'),
    body: isSharing ? `${message} ${t('outage.sharing')}` : message,
  };
}

function findOutageCause(now: number): Outage['cause'] | null {
  if (now - useActiveWalkStore.getState().signalAt > MAX_SIGNAL_GAP_MS) return 'location';
  const { request, startedAt, confirmedAt, errorCode } = usePresenceStore.getState();
  if (!request || now - Math.max(startedAt, confirmedAt) <= MAX_CONFIRMATION_AGE_MS) return null;
  return errorCode || now - request.sentAt >= REPLY_GRACE_PERIOD_MS ? 'connection' : null;
}

async function announceOutage(
  context: UserContext,
  cause: Outage['cause'],
  now: number,
): Promise<void> {
  const { outage } = useActiveWalkStore.getState();
  const isNew = outage?.cause !== cause;
  const wasNotified = !isNew && outage.isNotified;
  const isNotified = wasNotified || !isMapOnScreen();
  useActiveWalkStore.setState({ outage: { cause, lastObservedAt: now, isNotified } });
  if (!isNew && isNotified === wasNotified) return;
  await announceAlert(context, formatOutage(cause, useSharingStore.getState().period !== null));
}

async function announceRecovery(context: UserContext, now: number): Promise<void> {
  const { outage, dogsStatus } = useActiveWalkStore.getState();
  if (!outage || dogsStatus !== 'current' || now - outage.lastObservedAt < RECOVERY_DURATION_MS)
    return;
  useActiveWalkStore.setState({ outage: null });
  if (!outage.isNotified || isMapOnScreen()) return;
  await announceAlert(context, { title: t('outage.endTitle'), body: t('outage.endMessage') });
}

async function announceSharingEnd(context: UserContext): Promise<void> {
  const { endReason } = useSharingStore.getState();
  if (endReason === useActiveWalkStore.getState().announcedSharingEnd) return;
  useActiveWalkStore.setState({ announcedSharingEnd: endReason });
  if (!endReason) return;
  await announceAlert(context, {
    title: t(`presence:ended.${endReason}.title`),
    body: t(`presence:ended.${endReason}.message`),
  });
}

/** Announces, once each, that alerts have stopped or resumed and that sharing has ended. */
export async function announceInterruptions(context: UserContext): Promise<void> {
  const now = Date.now();
  const cause = findOutageCause(now);
  await Promise.all([
    cause ? announceOutage(context, cause, now) : announceRecovery(context, now),
    announceSharingEnd(context),
  ]);
}
