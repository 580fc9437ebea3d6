import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { joinIds } from '@crosspaws/domain/core/fields';
import {
  sitOfferCollection,
  type confirmSitDatesContract,
} from '@crosspaws/domain/sit-requests/sit-offer';
import {
  getSitStatus,
  hasSameDates,
  sitRequestCollection,
} from '@crosspaws/domain/sit-requests/sit-request';
import { syncCareGrants } from '../care/care-grants';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { assertCanContact } from '../moderation/contact-rules';
import { queueSitNotification, withdrawObsoleteSitNotifications } from './sit-notification';

export async function confirmSitDates(
  context: CallerContext,
  { requestId, ...dates }: InputOf<typeof confirmSitDatesContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const requestRef = getDocumentRef(db, sitRequestCollection, requestId);
  const offerRef = getDocumentRef(db, sitOfferCollection, joinIds(requestId, uid));

  await db.runTransaction(async (transaction) => {
    const request = requireData(await transaction.get(requestRef));
    const offer = requireData(await transaction.get(offerRef));
    if (offer.status === 'accepted') return;
    if (offer.status === 'offered' || getSitStatus(request, now) === 'closed') {
      throw new CallableError('request-closed');
    }
    if (!hasSameDates(request, dates)) throw new CallableError('changed-meanwhile');
    await assertCanContact(context, transaction, request.ownerId);

    await syncCareGrants(context, transaction, request, { helperId: uid, status: 'accepted' });
    transaction.update(requestRef, { status: 'matched' });
    transaction.update(offerRef, { status: 'accepted' });
    queueSitNotification(context, transaction, {
      type: 'sit-dates-confirmed',
      request,
      actorId: uid,
      recipientIds: [request.ownerId],
    });
  });
  await withdrawObsoleteSitNotifications(context, requestId);
}
