import type { NotificationType } from '@crosspaws/domain/notifications/content';
import { isSitterOffer, sitOfferCollection } from '@crosspaws/domain/sit-requests/sit-offer';
import { sitRequestCollection, type SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getDocumentRef, listData, queryByField } from '../core/firestore';
import { queueNotification, type NotificationRequest } from '../notifications/queue-notification';
import { queueRepeatableNotification } from '../notifications/repeatable-notification';
import { reviseNotifications, withdrawNotifications } from '../notifications/sync-notifications';

interface SitNotification {
  type: Extract<NotificationType, `sit-${string}`>;
  request: SitRequest;
  actorId: string | null;
  recipientIds: string[];
}

export function getSitParams({ dogs }: SitRequest) {
  return { dogName: dogs.map(({ name }) => name).join(', ') };
}

function buildNotification(
  { type, request, actorId, recipientIds }: SitNotification,
  causeId: string,
): NotificationRequest {
  return {
    type,
    params: getSitParams(request),
    causeId: `${request.id}/${causeId}`,
    actorId,
    target: { type: 'sit-request', id: request.id },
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
  return reviseNotifications(context, { target }, getSitParams(request));
}

/** Withdraws the notifications that the request's current status or sitter contradicts. */
export async function withdrawObsoleteSitNotifications(
  context: ServerContext,
  requestId: string,
): Promise<void> {
  const { db } = context;
  const request = (await getDocumentRef(db, sitRequestCollection, requestId).get()).data();
  if (!request) return;
  const offers = listData(await queryByField(db, sitOfferCollection, 'requestId', requestId).get());
  const sitterOffer = request.status === 'closed' ? undefined : offers.find(isSitterOffer);

  const types: NotificationType[] = [
    request.status === 'open' ? 'sit-offer-not-chosen' : 'sit-request',
  ];
  if (sitterOffer) types.push('sit-offer-withdrawn');
  if (sitterOffer?.status !== 'unconfirmed') types.push('sit-dates-changed');
  if (sitterOffer?.status !== 'accepted') types.push('sit-dates-confirmed');

  const target = { type: 'sit-request', id: requestId } as const;
  await withdrawNotifications(context, { target, types });
  await withdrawNotifications(context, {
    target,
    types: ['sit-offer-accepted'],
    exceptRecipientIds: sitterOffer && [sitterOffer.helperId],
  });
}
