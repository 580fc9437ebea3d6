import { joinIds } from '@crosspaws/domain/core/fields';
import { isSitterOffer, sitOfferCollection } from '@crosspaws/domain/sit-requests/sit-offer';
import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import type { ServerContext } from '../core/context';
import { forEachMatch, getDocumentRef, queryByField } from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import { withdrawUnreadableNotifications } from '../notifications/sync-notifications';
import { removeCircleSitRequest, removeSitRequest } from './close-sit-request';
import { removeSitOffer } from './remove-sit-offer';

export async function removeSitRecords(context: ServerContext, uid: string): Promise<void> {
  const requests = queryByField(context.db, sitRequestCollection, 'ownerId', uid);
  const offers = queryByField(context.db, sitOfferCollection, 'helperId', uid);
  await forEachMatch(requests, ({ id }) => removeSitRequest(context, id));
  await forEachMatch(offers, ({ id }) => removeSitOffer(context, id));
}

/** Removes the requests and offers of `uid` in a circle that they left, except agreed sittings. */
export async function removeCircleSitRecords(
  context: ServerContext,
  uid: string,
  circleId: string,
): Promise<void> {
  const requests = queryByField(context.db, sitRequestCollection, 'ownerId', uid);
  const offers = queryByField(context.db, sitOfferCollection, 'helperId', uid);
  await forEachMatch(requests.where('circleId', '==', circleId), ({ id }) =>
    removeCircleSitRequest(context, id),
  );
  await updateMatches(offers.where('circleId', '==', circleId), (transaction, offer) => {
    if (isSitterOffer(offer)) return;
    transaction.delete(getDocumentRef(context.db, sitOfferCollection, offer.id));
  });
  await withdrawUnreadableNotifications(context, uid, 'sit-request', async (requestId) => {
    const request = (
      await getDocumentRef(context.db, sitRequestCollection, requestId).get()
    ).data();
    if (request && (request.circleId !== circleId || request.ownerId === uid)) return true;
    const offerRef = getDocumentRef(context.db, sitOfferCollection, joinIds(requestId, uid));
    return (await offerRef.get()).exists;
  });
}

/** Removes `helperId`'s offers to `ownerId`, whose requests a block hides from them. */
export function removeHelperOffers(
  context: ServerContext,
  ownerId: string,
  helperId: string,
): Promise<void> {
  const offers = queryByField(context.db, sitOfferCollection, 'helperId', helperId);
  return forEachMatch(offers.where('ownerId', '==', ownerId), ({ id }) =>
    removeSitOffer(context, id),
  );
}
