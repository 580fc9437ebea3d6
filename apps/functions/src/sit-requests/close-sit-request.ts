import type { InputOf } from '@crosspaws/domain/core/contract';
import { sitOfferCollection, type SitOffer } from '@crosspaws/domain/sit-requests/sit-offer';
import {
  getSitStatus,
  sitRequestCollection,
  type closeSitRequestContract,
  type SitRequest,
} from '@crosspaws/domain/sit-requests/sit-request';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext, ServerContext } from '../core/context';
import { assertExpectedStatus } from '../core/expected-status';
import { getCollection, getDocumentRef, listData, queryByField } from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import { queueSitNotification } from './sit-notification';
import { requireOwnSitRequest } from './sit-queries';

interface Closure {
  request: SitRequest;
  offers: SitOffer[];
  actorId: string | null;
}

/** Notifies the helpers who still expect to sit: all while open, the accepted one once matched. */
function queueClosureNotification(
  context: ServerContext,
  transaction: Transaction,
  { request, offers, actorId }: Closure,
): void {
  const status = getSitStatus(request, context.now);
  if (status === 'closed') return;
  const activeOffers = offers.filter((offer) => status === 'open' || offer.status === 'accepted');
  queueSitNotification(context, transaction, {
    type: 'sit-request-closed',
    request,
    actorId,
    recipientIds: activeOffers.map(({ helperId }) => helperId),
  });
}

export async function closeSitRequest(
  context: CallerContext,
  { requestId, expectedStatus }: InputOf<typeof closeSitRequestContract>,
): Promise<void> {
  const { db, uid } = context;

  await db.runTransaction(async (transaction) => {
    const request = await requireOwnSitRequest(context, transaction, requestId);
    if (request.status === 'closed') return;
    assertExpectedStatus(request, expectedStatus);
    const offers = listData(
      await transaction.get(queryByField(db, sitOfferCollection, 'requestId', requestId)),
    );
    transaction.update(getDocumentRef(db, sitRequestCollection, requestId), { status: 'closed' });
    queueClosureNotification(context, transaction, { request, offers, actorId: uid });
  });
}

export function closeEndedSitRequests({ db, now }: ServerContext): Promise<void> {
  const endedRequests = getCollection(db, sitRequestCollection)
    .where('status', 'in', ['open', 'matched'])
    .where('endAt', '<=', now);
  return updateMatches(endedRequests, (transaction, { id }) =>
    transaction.update(getDocumentRef(db, sitRequestCollection, id), { status: 'closed' }),
  );
}

/** Deletes the request with its offers. */
export async function removeSitRequest(context: ServerContext, requestId: string): Promise<void> {
  const { db } = context;
  const requestRef = getDocumentRef(db, sitRequestCollection, requestId);

  await db.runTransaction(async (transaction) => {
    const request = (await transaction.get(requestRef)).data();
    if (!request) return;
    const offers = await transaction.get(
      queryByField(db, sitOfferCollection, 'requestId', requestId),
    );
    for (const { ref } of offers.docs) transaction.delete(ref);
    transaction.delete(requestRef);
    queueClosureNotification(context, transaction, {
      request,
      offers: listData(offers),
      actorId: null,
    });
  });
}
