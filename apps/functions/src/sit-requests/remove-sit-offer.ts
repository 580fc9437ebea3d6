import type { InputOf } from '@crosspaws/domain/core/contract';
import { joinIds } from '@crosspaws/domain/core/fields';
import {
  isSitterOffer,
  sitOfferCollection,
  type SitOffer,
  type withdrawSitOfferContract,
} from '@crosspaws/domain/sit-requests/sit-offer';
import { getSitStatus, sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import { syncCareGrants } from '../care/care-grants';
import { isInAudience } from '../circles/circle-queries';
import type { CallerContext, ServerContext } from '../core/context';
import { assertExpectedStatus } from '../core/expected-status';
import { getDocumentRef, requireData } from '../core/firestore';
import { withdrawNotifications } from '../notifications/sync-notifications';
import { queueSitNotification, withdrawObsoleteSitNotifications } from './sit-notification';

/** Removing the sitter's offer ends their care grants, reopens the request and notifies its owner. */
export async function removeSitOffer(
  context: ServerContext,
  offerId: string,
  expectedStatus?: SitOffer['status'],
): Promise<void> {
  const { db, now } = context;
  const offerRef = getDocumentRef(db, sitOfferCollection, offerId);

  await db.runTransaction(async (transaction) => {
    const offer = (await transaction.get(offerRef)).data();
    if (!offer) return;
    assertExpectedStatus(offer, expectedStatus);
    const requestRef = getDocumentRef(db, sitRequestCollection, offer.requestId);
    const request = requireData(await transaction.get(requestRef));
    const canReopen = await isInAudience(
      { db, uid: request.ownerId },
      request.circleId,
      transaction,
    );
    if (isSitterOffer(offer)) await syncCareGrants(context, transaction, request);
    transaction.delete(offerRef);
    if (!isSitterOffer(offer) || getSitStatus(request, now) === 'closed') return;

    transaction.update(requestRef, { status: canReopen ? 'open' : 'closed' });
    // With no actor, it also arrives after a block or the deletion of the helper's account.
    queueSitNotification(context, transaction, {
      type: 'sit-offer-withdrawn',
      request,
      actorId: null,
      recipientIds: [request.ownerId],
    });
  });
  const [requestId, helperId] = offerId.split('_');
  const target = { type: 'sit-request', id: requestId } as const;
  await withdrawNotifications(context, { target, types: ['sit-offer'], actorId: helperId });
  await withdrawObsoleteSitNotifications(context, requestId);
}

export function withdrawSitOffer(
  context: CallerContext,
  { requestId, expectedStatus }: InputOf<typeof withdrawSitOfferContract>,
): Promise<void> {
  return removeSitOffer(context, joinIds(requestId, context.uid), expectedStatus);
}
