import type { InputOf } from '@crosspaws/domain/core/contract';
import { joinIds } from '@crosspaws/domain/core/fields';
import {
  sitOfferCollection,
  type SitOffer,
  type withdrawSitOfferContract,
} from '@crosspaws/domain/sit-requests/sit-offer';
import { getSitStatus, sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import type { CallerContext, ServerContext } from '../core/context';
import { assertExpectedStatus } from '../core/expected-status';
import { getDocumentRef, requireData } from '../core/firestore';
import { queueSitNotification } from './sit-notification';

/** Removing the accepted offer reopens its request and notifies the owner. */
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
    transaction.delete(offerRef);
    if (offer.status !== 'accepted' || getSitStatus(request, now) !== 'matched') return;

    transaction.update(requestRef, { status: 'open' });
    // With no actor, it also arrives after a block or the deletion of the helper's account.
    queueSitNotification(context, transaction, {
      type: 'sit-offer-withdrawn',
      request,
      actorId: null,
      recipientIds: [request.ownerId],
    });
  });
}

export function withdrawSitOffer(
  context: CallerContext,
  { requestId, expectedStatus }: InputOf<typeof withdrawSitOfferContract>,
): Promise<void> {
  return removeSitOffer(context, joinIds(requestId, context.uid), expectedStatus);
}
