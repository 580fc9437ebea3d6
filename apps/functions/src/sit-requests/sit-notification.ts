import type { NotificationType } from '@crosspaws/domain/notifications/content';
import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { queueNotification, type NotificationRequest } from '../notifications/queue-notification';
import { queueRepeatableNotification } from '../notifications/repeatable-notification';
import { reviseNotifications } from '../notifications/sync-notifications';

interface SitNotification {
  type: Extract<NotificationType, `sit-${string}`>;
  request: SitRequest;
  actorId: string | null;
  recipientIds: string[];
  /** The notification then opens the list of requests. */
  isRequestDeleted?: boolean;
}

function getParams({ dogs }: SitRequest) {
  return { dogName: dogs.map(({ name }) => name).join(', ') };
}

function buildNotification(
  { type, request, actorId, recipientIds, isRequestDeleted }: SitNotification,
  causeId: string,
): NotificationRequest {
  return {
    type,
    params: getParams(request),
    causeId: `${request.id}/${causeId}`,
    actorId,
    target: { type: isRequestDeleted ? 'sit-request-list' : 'sit-request', id: request.id },
    audience: { uids: recipientIds },
  };
}

/** For a change to who looks after the dogs, which must arrive however often it happens. */
export function queueSitNotification(
  context: ServerContext,
  transaction: Transaction,
  notification: SitNotification,
): void {
  queueNotification(context, transaction, buildNotification(notification, String(context.now)));
}

/** For what one user can repeat alone, such as an offer or an edit. Repeats are limited per actor. */
export function queueRepeatableSitNotification(
  context: ServerContext,
  transaction: Transaction,
  notification: SitNotification & { actorId: string },
): Promise<void> {
  const request = buildNotification(notification, notification.actorId);
  return queueRepeatableNotification(context, transaction, request);
}

export function reviseSitNotifications(context: ServerContext, request: SitRequest): Promise<void> {
  const target = { type: 'sit-request', id: request.id } as const;
  return reviseNotifications(context, { target }, getParams(request));
}
