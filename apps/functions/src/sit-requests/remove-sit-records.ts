import type { ServerContext } from '../core/context';
import { iteratePages } from '../core/firestore';
import { removeSitRequest } from './close-sit-request';
import { removeSitOffer } from './remove-sit-offer';
import { querySitOffers, querySitRequests } from './sit-queries';

/** Removes the requests and offers of `uid`: all of them, or only those in `circleId`. */
export async function removeSitRecords(
  context: ServerContext,
  uid: string,
  circleId?: string,
): Promise<void> {
  let requestsQuery = querySitRequests(context.db, 'ownerId', uid);
  let offersQuery = querySitOffers(context.db, 'helperId', uid);
  if (circleId) {
    requestsQuery = requestsQuery.where('circleId', '==', circleId);
    offersQuery = offersQuery.where('circleId', '==', circleId);
  }

  for await (const page of iteratePages(requestsQuery)) {
    for (const { id } of page) await removeSitRequest(context, id);
  }
  for await (const page of iteratePages(offersQuery)) {
    for (const { id } of page) await removeSitOffer(context, id);
  }
}

/** For a block: otherwise a request would stay matched to a sitter who can no longer see it. */
export async function removeSitOffersBetween(
  context: ServerContext,
  firstUid: string,
  secondUid: string,
): Promise<void> {
  const snapshots = await Promise.all([
    querySitOffers(context.db, 'helperId', firstUid).where('ownerId', '==', secondUid).get(),
    querySitOffers(context.db, 'helperId', secondUid).where('ownerId', '==', firstUid).get(),
  ]);
  for (const { id } of snapshots.flatMap(({ docs }) => docs)) await removeSitOffer(context, id);
}
