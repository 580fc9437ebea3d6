import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import {
  isSitterOffer,
  sitOfferCollection,
  type acceptSitOfferContract,
} from '@crosspaws/domain/sit-requests/sit-offer';
import { getSitStatus, sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import { syncCareGrants } from '../care/care-grants';
import { writeDirectConversation } from '../chat/conversation-writes';
import { assertInAudience } from '../circles/circle-queries';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { assertCanContact } from '../moderation/contact-rules';
import { queueSitNotification, withdrawObsoleteSitNotifications } from './sit-notification';
import { readSitOffers, requireOwnSitRequest } from './sit-queries';

/** The transaction reads and writes the request, which serialises simultaneous accepts. */
export async function acceptSitOffer(
  context: CallerContext,
  { requestId, helperId }: InputOf<typeof acceptSitOfferContract>,
): Promise<void> {
  const { db, uid, now } = context;

  await db.runTransaction(async (transaction) => {
    const request = await requireOwnSitRequest(context, transaction, requestId);
    const offers = await readSitOffers(context, transaction, requestId);
    const chosenOffer = offers.find((offer) => offer.helperId === helperId);
    if (!chosenOffer) throw new CallableError('not-found');
    if (chosenOffer.status === 'accepted') return;
    if (chosenOffer.status === 'unconfirmed') throw new CallableError('changed-meanwhile');
    if (getSitStatus(request, now) !== 'open') throw new CallableError('request-closed');
    await assertInAudience({ db, uid: helperId }, transaction, request.circleId);
    await assertCanContact(context, transaction, helperId);

    await syncCareGrants(context, transaction, request, { helperId, status: 'accepted' });
    for (const { id } of offers.filter(isSitterOffer)) {
      transaction.update(getDocumentRef(db, sitOfferCollection, id), { status: 'offered' });
    }
    transaction.update(getDocumentRef(db, sitRequestCollection, requestId), { status: 'matched' });
    transaction.update(getDocumentRef(db, sitOfferCollection, chosenOffer.id), {
      status: 'accepted',
    });
    writeDirectConversation(context, transaction, uid, helperId);
    queueSitNotification(context, transaction, {
      type: 'sit-offer-accepted',
      request,
      actorId: uid,
      recipientIds: [helperId],
    });
    queueSitNotification(context, transaction, {
      type: 'sit-offer-not-chosen',
      request,
      actorId: uid,
      recipientIds: offers.filter((offer) => offer !== chosenOffer).map((offer) => offer.helperId),
    });
  });
  await withdrawObsoleteSitNotifications(context, requestId);
}
