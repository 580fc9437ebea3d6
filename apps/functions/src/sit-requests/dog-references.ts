import { toDogSummary } from '@crosspaws/domain/dogs/dog';
import { isSitterOffer } from '@crosspaws/domain/sit-requests/sit-offer';
import { getSitStatus, sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import { compact } from 'es-toolkit/array';
import { syncCareGrants } from '../care/care-grants';
import type { ServerContext } from '../core/context';
import { forEachMatch, getDocumentRef, queryByField } from '../core/firestore';
import { readDog, type DogKey } from '../dogs/dog-queries';
import { removeSitRequest } from './close-sit-request';
import { readSitOffers } from './sit-queries';

async function syncRequestDog(
  context: ServerContext,
  requestId: string,
  dogKey: DogKey,
): Promise<void> {
  const { db, now } = context;
  const requestRef = getDocumentRef(db, sitRequestCollection, requestId);

  const isOrphaned = await db.runTransaction(async (transaction) => {
    const savedRequest = (await transaction.get(requestRef)).data();
    if (!savedRequest) return false;
    const dog = await readDog(db, dogKey, transaction);
    const dogs = compact(
      savedRequest.dogs.map((savedDog) => (savedDog.id === dogKey.dogId ? dog : savedDog)),
    ).map(toDogSummary);
    if (dogs.length === 0) return true;

    const request = { ...savedRequest, dogs, dogIds: dogs.map(({ id }) => id) };
    const isClosed = getSitStatus(request, now) === 'closed';
    const offers = isClosed ? [] : await readSitOffers(context, transaction, requestId);
    if (!isClosed || !dog) {
      await syncCareGrants(context, transaction, request, offers.find(isSitterOffer));
    }
    transaction.set(requestRef, request);
    return false;
  });
  if (isOrphaned) await removeSitRequest(context, requestId, { isNameQuoted: true });
}

/** Refreshes or removes the dog's copy in its requests and grants. A request with no dog is removed. */
export function syncSitRequestsDog(
  context: ServerContext,
  ownerId: string,
  dogId: string,
): Promise<void> {
  const requests = queryByField(context.db, sitRequestCollection, 'ownerId', ownerId);
  return forEachMatch(requests.where('dogIds', 'array-contains', dogId), ({ id }) =>
    syncRequestDog(context, id, { ownerId, dogId }),
  );
}
