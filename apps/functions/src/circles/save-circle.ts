import { circleCollection, type saveCircleContract } from '@crosspaws/domain/circles/circle';
import { buildMembership } from '@crosspaws/domain/circles/membership';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { fetchDistrictLocation } from '../account/account-queries';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { getMembershipRef } from './circle-queries';

export async function saveCircle(
  context: CallerContext,
  input: InputOf<typeof saveCircleContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const location = await fetchDistrictLocation(context);
  const circleRef = getDocumentRef(db, circleCollection, input.id);

  await db.runTransaction(async (transaction) => {
    const savedCircle = (await transaction.get(circleRef)).data();
    if (savedCircle) {
      if (savedCircle.adminId !== uid) throw new CallableError('forbidden');
      transaction.update(circleRef, input);
      return;
    }
    transaction.create(circleRef, {
      ...input,
      ...location,
      adminId: uid,
      memberCount: 1,
      createdAt: now,
    });
    transaction.set(
      getMembershipRef(db, input.id, uid),
      buildMembership(input.id, uid, 'member', now),
    );
  });
}
