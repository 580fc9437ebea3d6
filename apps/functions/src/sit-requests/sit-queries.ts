import { settingsCollection } from '@crosspaws/domain/account/settings';
import { CallableError } from '@crosspaws/domain/core/errors';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { toDogSummary, type DogSummary } from '@crosspaws/domain/dogs/dog';
import { sitOfferCollection, type SitOffer } from '@crosspaws/domain/sit-requests/sit-offer';
import {
  MAX_SIT_LEAD_TIME_MS,
  sitRequestCollection,
  type SitRequest,
} from '@crosspaws/domain/sit-requests/sit-request';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext, ServerContext } from '../core/context';
import { getDocumentRef, listData, queryByField, requireData } from '../core/firestore';
import { fromLocalTime } from '../core/time-zone';
import { requireOwnDog } from '../dogs/dog-queries';

export async function requireOwnSitRequest(
  { db, uid }: CallerContext,
  transaction: Transaction,
  requestId: string,
): Promise<SitRequest> {
  const requestRef = getDocumentRef(db, sitRequestCollection, requestId);
  const request = requireData(await transaction.get(requestRef));
  if (request.ownerId !== uid) throw new CallableError('forbidden');
  return request;
}

export async function readSitOffers(
  { db }: ServerContext,
  transaction: Transaction,
  requestId: string,
): Promise<SitOffer[]> {
  return listData(
    await transaction.get(queryByField(db, sitOfferCollection, 'requestId', requestId)),
  );
}

export async function requireOwnDogSummaries(
  context: CallerContext,
  transaction: Transaction,
  dogIds: string[],
): Promise<DogSummary[]> {
  const dogs: DogSummary[] = [];
  for (const dogId of dogIds) {
    dogs.push(toDogSummary(await requireOwnDog(context, transaction, dogId)));
  }
  return dogs;
}

/** `fromDate` is not checked: a request that was queued offline can arrive after its first day. */
export async function requireValidEndAt(
  { db, uid, now }: CallerContext,
  toDate: string,
): Promise<number> {
  const { timeZone } = requireData(await getDocumentRef(db, settingsCollection, uid).get());
  const endAt = fromLocalTime(Date.parse(toDate) + DAY_MS, timeZone);
  if (endAt <= now) throw new CallableError('start-in-past');
  if (endAt > now + MAX_SIT_LEAD_TIME_MS) throw new CallableError('date-too-late');
  return endAt;
}
