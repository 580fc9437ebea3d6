import {
  circleCollection,
  type createCircleContract,
  type updateCircleContract,
} from '@crosspaws/domain/circles/circle';
import { buildMembership } from '@crosspaws/domain/circles/membership';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { fetchDistrictLocation } from '../account/account-queries';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { createOnce } from '../core/write-receipts';
import { reviseNotifications } from '../notifications/sync-notifications';
import { getMembershipRef } from './circle-queries';

export async function createCircle(
  context: CallerContext,
  input: InputOf<typeof createCircleContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const location = await fetchDistrictLocation(context);
  const circleRef = getDocumentRef(db, circleCollection, input.id);
  const target = { collection: circleCollection, id: input.id, ownerField: 'adminId' } as const;

  await createOnce(context, target, (transaction) => {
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

export async function updateCircle(
  context: CallerContext,
  { id, changes }: InputOf<typeof updateCircleContract>,
): Promise<void> {
  const { db, uid } = context;
  const circleRef = getDocumentRef(db, circleCollection, id);

  await db.runTransaction(async (transaction) => {
    const savedCircle = requireData(await transaction.get(circleRef));
    if (savedCircle.adminId !== uid) throw new CallableError('forbidden');
    transaction.set(circleRef, { ...savedCircle, ...changes });
  });
  if (changes.name === undefined) return;
  const target = { type: 'circle', id } as const;
  await reviseNotifications(context, { target }, { circleName: changes.name });
}
