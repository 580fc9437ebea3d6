import { DAY_MS } from '@crosspaws/domain/core/time';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { ServerContext } from '../core/context';
import { getDocumentRef, hasGrpcStatus } from '../core/firestore';
import { consumeDailyQuota } from '../core/rate-limit';
import { notificationJobCollection, type NotificationJob } from './notification-job';
import { queueNotification } from './queue-notification';

export const DAILY_BROADCAST_COUNT = 10;
/** A repeat has a cause that was broadcast before, such as a lost report that moved. */
export const DAILY_REPEAT_COUNT = 5;

/** Each type and its repeats have separate quotas, so nothing else exhausts a lost-dog alert's. */
async function consumeBroadcastQuota(
  context: ServerContext,
  { actorId, causeHash, content }: NotificationJob,
): Promise<boolean> {
  const isFirst = await consumeDailyQuota(context, `broadcastCauses/${causeHash}`, 1);
  const key = `${content.type}/${actorId}`;
  return isFirst
    ? consumeDailyQuota(context, `broadcasts/${key}`, DAILY_BROADCAST_COUNT)
    : consumeDailyQuota(context, `broadcastRepeats/${key}`, DAILY_REPEAT_COUNT);
}

/** A lost report needs none, because it shows its own `alertStatus`. */
async function notifyHostOfQuota(
  context: ServerContext,
  hostId: string,
  { content, target }: NotificationJob,
): Promise<void> {
  if (content.type !== 'walk-nearby') return;
  const batch = context.db.batch();
  queueNotification(context, batch, {
    type: 'walk-unannounced',
    params: content.params,
    causeId: `${target.id}/${Math.floor(context.now / DAY_MS)}`,
    actorId: null,
    target,
    audience: { uids: [hostId] },
  });
  await batch.commit();
}

/** A broadcast reaches owners because of where they are. `announceOuting` has its own daily limit. */
function isBroadcast({ audience, content }: NotificationJob): boolean {
  if (content.type === 'friend-out') return false;
  return 'center' in audience || content.type === 'found-dog-nearby';
}

/** A broadcast counts once against its actor's quota. */
export async function admitJob(context: ServerContext, job: NotificationJob): Promise<boolean> {
  if (job.isAdmitted || job.actorId === null || !isBroadcast(job)) return true;
  if (!(await consumeBroadcastQuota(context, job))) {
    logger.warn('Daily broadcast quota exceeded', { actorId: job.actorId, type: job.content.type });
    await notifyHostOfQuota(context, job.actorId, job);
    return false;
  }
  try {
    await getDocumentRef(context.db, notificationJobCollection, job.id).update({
      isAdmitted: true,
    });
    return true;
  } catch (error) {
    // A duplicate invocation has completed the job.
    if (hasGrpcStatus(error, GrpcStatus.NOT_FOUND)) return false;
    throw error;
  }
}
