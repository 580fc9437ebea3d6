import type { Circle } from '@crosspaws/domain/circles/circle';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { queueNotification } from '../notifications/queue-notification';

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
