import { settingsCollection } from '@crosspaws/domain/account/settings';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { toDogSummary } from '@crosspaws/domain/dogs/dog';
import {
  MAX_SIT_LEAD_TIME_MS,
  sitRequestCollection,
  type createSitRequestContract,
} from '@crosspaws/domain/sit-requests/sit-request';
import { fetchDistrictLocation } from '../account/account-queries';
import { assertInAudience } from '../circles/circle-queries';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { fromLocalTime } from '../core/time-zone';
import { createOnce } from '../core/write-receipts';
import { requireOwnDog } from '../dogs/dog-queries';

/** `fromDate` is not checked: a request that was queued offline can arrive after its first day. */
async function requireValidEndAt({ db, uid, now }: CallerContext, toDate: string): Promise<number> {
  const { timeZone } = requireData(await getDocumentRef(db, settingsCollection, uid).get());
  const endAt = fromLocalTime(Date.parse(toDate) + DAY_MS, timeZone);
  if (endAt <= now) throw new CallableError('start-in-past');
  if (endAt > now + MAX_SIT_LEAD_TIME_MS) throw new CallableError('date-too-late');
  return endAt;
}

export async function createSitRequest(
  context: CallerContext,
  { dogId, ...details }: InputOf<typeof createSitRequestContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const location = await fetchDistrictLocation(context);
  const requestRef = getDocumentRef(db, sitRequestCollection, details.id);
  const target = {
    collection: sitRequestCollection,
    id: details.id,
    ownerField: 'ownerId',
  } as const;

  await createOnce(context, target, async (transaction) => {
    await assertInAudience(context, transaction, details.circleId);
    const dog = toDogSummary(await requireOwnDog(context, transaction, dogId));
    const endAt = await requireValidEndAt(context, details.toDate);

    transaction.create(requestRef, {
      ...details,
      ...location,
      ownerId: uid,
      dog,
      status: 'open',
      endAt,
      createdAt: now,
    });
  });
}
