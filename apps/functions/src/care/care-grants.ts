import {
  careGrantCollection,
  type CareGrant,
  type Sitting,
} from '@crosspaws/domain/care/care-grant';
import { joinIds } from '@crosspaws/domain/core/fields';
import { DAY_MS } from '@crosspaws/domain/core/time';
import type { SitOffer } from '@crosspaws/domain/sit-requests/sit-offer';
import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { orderBy } from 'es-toolkit/array';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import {
  deleteMatches,
  getCollection,
  getDocumentRef,
  listData,
  queryByField,
} from '../core/firestore';

/** An ended grant allows no read. It is kept so that doses marked offline can still arrive. */
const ENDED_GRANT_RETENTION_MS = 7 * DAY_MS;

type SitterOffer = Pick<SitOffer, 'helperId' | 'status'>;

function findSitting({ sittings }: CareGrant, requestId: string): Sitting | undefined {
  return sittings.find((sitting) => sitting.requestId === requestId);
}

/**
 * A sitter who has not answered a change of dates may already have the dog, so they keep those of
 * the agreed days that the request still includes.
 */
function getAgreedSitting(
  { id: requestId, fromDate, toDate, endAt }: SitRequest,
  { status }: SitterOffer,
  grants: CareGrant[],
): Sitting | undefined {
  if (status === 'accepted') return { requestId, fromDate, toDate, endAt };
  const agreed = grants.map((grant) => findSitting(grant, requestId)).find(Boolean);
  if (!agreed || agreed.toDate < fromDate || toDate < agreed.fromDate) return undefined;
  return {
    ...agreed,
    ...(fromDate > agreed.fromDate && { fromDate }),
    ...(toDate < agreed.toDate && { toDate, endAt }),
  };
}

/**
 * Makes the helper of `sitterOffer` the only one to whom `request` grants access; without an offer
 * it grants none. It reads and then writes, so call it between the transaction's reads and writes.
 */
export async function syncCareGrants(
  { db, now }: ServerContext,
  transaction: Transaction,
  request: SitRequest,
  sitterOffer?: SitterOffer,
): Promise<void> {
  const { id: requestId, ownerId } = request;
  const grants = listData(
    await transaction.get(queryByField(db, careGrantCollection, 'ownerId', ownerId)),
  );
  const changedGrants = new Map<string, Omit<CareGrant, 'endAt'>>();

  for (const grant of grants) {
    const sittings = grant.sittings.filter((sitting) => sitting.requestId !== requestId);
    if (findSitting(grant, requestId)) changedGrants.set(grant.id, { ...grant, sittings });
  }

  const sitting = sitterOffer && getAgreedSitting(request, sitterOffer, grants);
  if (sitting) {
    const sitterId = sitterOffer.helperId;
    for (const dog of request.dogs) {
      const id = joinIds(ownerId, dog.id, sitterId);
      const savedGrant = changedGrants.get(id) ?? grants.find((grant) => grant.id === id);
      const sittings = [sitting, ...(savedGrant?.sittings ?? [])];
      const createdAt = savedGrant?.createdAt ?? now;
      changedGrants.set(id, { id, ownerId, sitterId, dog, sittings, createdAt });
    }
  }

  for (const grant of changedGrants.values()) {
    const grantRef = getDocumentRef(db, careGrantCollection, grant.id);
    const sittings = orderBy(grant.sittings, ['endAt'], ['desc']);
    if (sittings.length === 0) transaction.delete(grantRef);
    else transaction.set(grantRef, { ...grant, sittings, endAt: sittings[0].endAt });
  }
}

export function deleteEndedCareGrants({ db, now }: ServerContext): Promise<void> {
  const grants = getCollection(db, careGrantCollection);
  return deleteMatches(grants.where('endAt', '<=', now - ENDED_GRANT_RETENTION_MS));
}
