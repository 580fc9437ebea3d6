import type { Circle } from '@crosspaws/domain/circles/circle';
import { postCollection } from '@crosspaws/domain/posts/post';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext, ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { queueNotification } from '../notifications/queue-notification';
import { queueRepeatableNotification } from '../notifications/repeatable-notification';
import {
  withdrawNotifications,
  withdrawUnreadableNotifications,
} from '../notifications/sync-notifications';

interface CircleNotification {
  type: 'circle-approved' | 'circle-declined' | 'circle-removed' | 'circle-admin';
  circle: Circle;
  actorId: string | null;
  recipientId: string;
}

export function queueCircleNotification(
  context: ServerContext,
  transaction: Transaction,
  { type, circle, actorId, recipientId }: CircleNotification,
): void {
  queueNotification(context, transaction, {
    type,
    params: { circleName: circle.name },
    causeId: `${circle.id}/${context.now}`,
    actorId,
    target: { type: 'circle', id: circle.id },
    audience: { uids: [recipientId] },
  });
}

export function queueJoinRequestNotification(
  context: CallerContext,
  transaction: Transaction,
  circle: Circle,
): Promise<void> {
  return queueRepeatableNotification(context, transaction, {
    type: 'circle-request',
    params: { circleName: circle.name },
    causeId: `${circle.id}/${context.uid}`,
    actorId: context.uid,
    target: { type: 'circle', id: circle.id },
    audience: { uids: [circle.adminId] },
  });
}

/** Withdraws what the ended request or membership of `userId` caused or gave access to. */
export async function withdrawMembershipNotifications(
  context: ServerContext,
  circleId: string,
  userId: string,
): Promise<void> {
  const target = { type: 'circle', id: circleId } as const;
  await withdrawNotifications(context, { target, types: ['circle-request'], actorId: userId });
  await withdrawNotifications(context, {
    target,
    types: ['circle-approved', 'circle-admin'],
    recipientId: userId,
  });
  await withdrawUnreadableNotifications(context, userId, 'post', async (postId) => {
    const post = (await getDocumentRef(context.db, postCollection, postId).get()).data();
    return post !== undefined && post.circleId !== circleId;
  });
}
