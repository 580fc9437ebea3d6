import { sitOfferCollection } from '@crosspaws/domain/sit-requests/sit-offer';
import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import type { ServerContext } from '../core/context';
import { forEachMatch, queryByField } from '../core/firestore';
import { removeSitRequest } from './close-sit-request';
import { removeSitOffer } from './remove-sit-offer';

/** Removes the requests and offers of `uid`: all of them, or only those in `circleId`. */
export async function removeSitRecords(
  context: ServerContext,
  uid: string,
  circleId?: string,
): Promise<void> {
  let requestsQuery = queryByField(context.db, sitRequestCollection, 'ownerId', uid);
  let offersQuery = queryByField(context.db, sitOfferCollection, 'helperId', uid);
  if (circleId) {
    requestsQuery = requestsQuery.where('circleId', '==', circleId);
    offersQuery = offersQuery.where('circleId', '==', circleId);
  }

  await forEachMatch(requestsQuery, ({ id }) => removeSitRequest(context, id));
  await forEachMatch(offersQuery, ({ id }) => removeSitOffer(context, id));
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
