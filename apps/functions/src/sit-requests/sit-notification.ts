import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { queueNotification } from '../notifications/queue-notification';

interface SitNotification {
  type:
    | 'sit-offer'
    | 'sit-offer-accepted'
    | 'sit-offer-not-chosen'
    | 'sit-offer-withdrawn'
    | 'sit-request-closed';
  request: SitRequest;
  actorId: string | null;
  recipientIds: string[];
}

export function queueSitNotification(
  context: ServerContext,
  transaction: Transaction,
  { type, request, actorId, recipientIds }: SitNotification,
): void {
  // A helper who withdraws and offers again does not notify the owner again.
  const version = type === 'sit-offer' ? actorId : context.now;
  queueNotification(context, transaction, {
    type,
    params: { dogName: request.dog.name },
    causeId: `${request.id}/${version}`,
    actorId,
    target: { type: 'sit-request', id: request.id },
    audience: { uids: recipientIds },
  });
}
