import { CallableError } from '@crosspaws/domain/core/errors';
import { sitRequestCollection, type SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';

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
