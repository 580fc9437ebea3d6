import type { InputOf } from '@crosspaws/domain/core/contract';
import type { NotificationContent } from '@crosspaws/domain/notifications/content';
import {
  isSitterOffer,
  sitOfferCollection,
  type SitOffer,
} from '@crosspaws/domain/sit-requests/sit-offer';
import {
  getSitStatus,
  sitRequestCollection,
  type closeSitRequestContract,
  type SitRequest,
} from '@crosspaws/domain/sit-requests/sit-request';
import { syncCareGrants } from '../care/care-grants';
import type { CallerContext, ServerContext } from '../core/context';
import { assertExpectedStatus } from '../core/expected-status';
import { getCollection, getDocumentRef } from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import { queueNotification } from '../notifications/queue-notification';
import { withdrawNotifications } from '../notifications/sync-notifications';
import {
  getSitParams,
  queueSitNotification,
  withdrawObsoleteSitNotifications,
} from './sit-notification';
import { readSitOffers, requireOwnSitRequest } from './sit-queries';

/** The helpers who still expect to sit: all while it is open, the sitter once it is matched. */
function listActiveHelperIds(request: SitRequest, offers: SitOffer[], now: number): string[] {
  const status = getSitStatus(request, now);
  if (status === 'closed') return [];
  const activeOffers = status === 'open' ? offers : offers.filter(isSitterOffer);
  return activeOffers.map(({ helperId }) => helperId);
}

export async function closeSitRequest(
  context: CallerContext,
  { requestId, expectedStatus }: InputOf<typeof closeSitRequestContract>,
): Promise<void> {
  const { db, uid, now } = context;

  await db.runTransaction(async (transaction) => {
    const request = await requireOwnSitRequest(context, transaction, requestId);
    if (request.status === 'closed') return;
    assertExpectedStatus(request, expectedStatus);
    const offers = await readSitOffers(context, transaction, requestId);

    await syncCareGrants(context, transaction, request);
    transaction.update(getDocumentRef(db, sitRequestCollection, requestId), { status: 'closed' });
    queueSitNotification(context, transaction, {
      type: 'sit-request-closed',
      request,
      actorId: uid,
      recipientIds: listActiveHelperIds(request, offers, now),
    });
  });
  await withdrawObsoleteSitNotifications(context, requestId);
}

export function closeEndedSitRequests({ db, now }: ServerContext): Promise<void> {
  const endedRequests = getCollection(db, sitRequestCollection)
    .where('status', 'in', ['open', 'matched'])
    .where('endAt', '<=', now);
  return updateMatches(endedRequests, (transaction, { id, endAt }) => {
    if (endAt > now) return;
    transaction.update(getDocumentRef(db, sitRequestCollection, id), { status: 'closed' });
  });
}

async function deleteSitRequest(
  context: ServerContext,
  requestId: string,
  getNotice: (request: SitRequest) => NotificationContent,
  isKept?: (offers: SitOffer[]) => boolean,
): Promise<void> {
  const { db, now } = context;
  const requestRef = getDocumentRef(db, sitRequestCollection, requestId);

  const isDeleted = await db.runTransaction(async (transaction) => {
    const request = (await transaction.get(requestRef)).data();
    if (!request) return true;
    const offers = await readSitOffers(context, transaction, requestId);
    if (isKept?.(offers)) return false;

    await syncCareGrants(context, transaction, request);
    for (const { id } of offers) transaction.delete(getDocumentRef(db, sitOfferCollection, id));
    transaction.delete(requestRef);
    queueNotification(context, transaction, {
      ...getNotice(request),
      causeId: requestId,
      actorId: null,
      target: { type: 'sit-request-list', id: requestId },
      audience: { uids: listActiveHelperIds(request, offers, now) },
    });
    return true;
  });
  if (isDeleted)
    await withdrawNotifications(context, { target: { type: 'sit-request', id: requestId } });
}

/**
 * Deletes the request with its offers, which also ends an agreed sitting. `isNameQuoted` is for the
 * owner's own deletion of its last dog, whose notice may name the dog.
 */
export function removeSitRequest(
  context: ServerContext,
  requestId: string,
  { isNameQuoted = false } = {},
): Promise<void> {
  return deleteSitRequest(context, requestId, (request) => ({
    type: 'sit-request-closed',
    params: isNameQuoted ? getSitParams(request) : { dogName: null },
  }));
}

/** For a request whose owner is no longer in its circle. An agreed sitting stays. */
export function removeCircleSitRequest(context: ServerContext, requestId: string): Promise<void> {
  return deleteSitRequest(
    context,
    requestId,
    (request) => ({ type: 'sit-request-left-circle', params: getSitParams(request) }),
    (offers) => offers.some(isSitterOffer),
  );
}
