import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import {
  buildSitOffer,
  sitOfferCollection,
  type submitSitOfferContract,
} from '@crosspaws/domain/sit-requests/sit-offer';
import { getSitStatus, sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import { assertInAudience } from '../circles/circle-queries';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { assertCanContact } from '../moderation/contact-rules';
import { queueRepeatableSitNotification } from './sit-notification';

export async function submitSitOffer(
  context: CallerContext,
  { requestId, message }: InputOf<typeof submitSitOfferContract>,
): Promise<void> {
  const { db, uid, now } = context;

  await db.runTransaction(async (transaction) => {
    const requestRef = getDocumentRef(db, sitRequestCollection, requestId);
    const request = requireData(await transaction.get(requestRef));
    const offer = buildSitOffer(request, uid, message, now);
    const offerRef = getDocumentRef(db, sitOfferCollection, offer.id);
    const savedOffer = (await transaction.get(offerRef)).data();
    if (savedOffer?.message === message) return;
    if (savedOffer?.status === 'unconfirmed') throw new CallableError('changed-meanwhile');
    if (request.ownerId === uid) throw new CallableError('own-request');
    await assertInAudience(context, transaction, request.circleId);
    await assertCanContact(context, transaction, request.ownerId);
    if (getSitStatus(request, now) !== 'open') throw new CallableError('request-closed');

    transaction.set(offerRef, offer);
    await queueRepeatableSitNotification(context, transaction, {
      type: 'sit-offer',
      request,
      actorId: uid,
      recipientIds: [request.ownerId],
    });
  });
}
