import type { Circle } from '@crosspaws/domain/circles/circle';
import type { Membership } from '@crosspaws/domain/circles/membership';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { queueNotification } from '../notifications/queue-notification';
import { getCircleRef, getMembershipRef } from './circle-queries';

interface CircleNotification {
  type:
    'circle-request' | 'circle-approved' | 'circle-declined' | 'circle-removed' | 'circle-admin';
  circle: Circle;
  actorId: string | null;
  recipientId: string;
}

export function queueCircleNotification(
  context: ServerContext,
  transaction: Transaction,
  { type, circle, actorId, recipientId }: CircleNotification,
): void {
  // A user who withdraws and requests again does not notify the admin again.
  const version = type === 'circle-request' ? actorId : context.now;
  queueNotification(context, transaction, {
    type,
    params: { circleName: circle.name },
    causeId: `${circle.id}/${version}`,
    actorId,
    target: { type: 'circle', id: circle.id },
    audience: { uids: [recipientId] },
  });
}

/** `circle` must have been read in `transaction`. */
export function writeMembershipDeletion(
  { db }: ServerContext,
  transaction: Transaction,
  circle: Circle,
  { userId, status }: Membership,
): void {
  transaction.delete(getMembershipRef(db, circle.id, userId));
  if (status === 'member') {
    transaction.update(getCircleRef(db, circle.id), { memberCount: circle.memberCount - 1 });
  }
}
