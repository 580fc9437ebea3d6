import { membershipCollection } from '@crosspaws/domain/circles/membership';
import type { InputOf } from '@crosspaws/domain/core/contract';
import {
  sitRequestCollection,
  type createSitRequestContract,
  type SitRequest,
} from '@crosspaws/domain/sit-requests/sit-request';
import { fetchDistrictLocation } from '../account/account-queries';
import { assertInAudience } from '../circles/circle-queries';
import type { CallerContext } from '../core/context';
import { getDocumentRef, listData, queryByField } from '../core/firestore';
import { createOnce } from '../core/write-receipts';
import { queueSitNotification } from './sit-notification';
import { requireOwnDogSummaries, requireValidEndAt } from './sit-queries';

async function listMemberIds({ db }: CallerContext, circleId: string): Promise<string[]> {
  const memberships = await queryByField(db, membershipCollection, 'circleId', circleId).get();
  return listData(memberships)
    .filter(({ status }) => status === 'member')
    .map(({ userId }) => userId);
}

export async function createSitRequest(
  context: CallerContext,
  details: InputOf<typeof createSitRequestContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const { id, circleId, dogIds, toDate } = details;
  const location = await fetchDistrictLocation(context);
  const target = { collection: sitRequestCollection, id, ownerField: 'ownerId' } as const;

  await createOnce(context, target, async (transaction) => {
    await assertInAudience(context, transaction, circleId);
    const request: SitRequest = {
      ...details,
      ...location,
      ownerId: uid,
      dogs: await requireOwnDogSummaries(context, transaction, dogIds),
      status: 'open',
      endAt: await requireValidEndAt(context, toDate),
      createdAt: now,
    };

    transaction.create(getDocumentRef(db, sitRequestCollection, id), request);
    queueSitNotification(context, transaction, {
      type: 'sit-request',
      request,
      actorId: uid,
      recipientIds: circleId ? await listMemberIds(context, circleId) : [],
    });
  });
}
