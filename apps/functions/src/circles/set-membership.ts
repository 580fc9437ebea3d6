import {
  circleCollection,
  MAX_CIRCLE_MEMBER_COUNT,
  type Circle,
} from '@crosspaws/domain/circles/circle';
import {
  buildMembership,
  type setCircleMembershipContract,
} from '@crosspaws/domain/circles/membership';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import type { CallerContext } from '../core/context';
import { assertExpectedStatus } from '../core/expected-status';
import { getDocumentRef, requireData } from '../core/firestore';
import { assertCanContact } from '../moderation/contact-rules';
import { removeCircleSitRecords } from '../sit-requests/remove-sit-records';
import {
  queueCircleNotification,
  queueJoinRequestNotification,
  withdrawMembershipNotifications,
} from './circle-notification';
import { getMembershipRef } from './circle-queries';
import { writeMembershipDeletion } from './circle-writes';
import { removeCircle } from './remove-circle';

type MembershipInput = InputOf<typeof setCircleMembershipContract>;

function assertJoinable({ memberCount }: Circle): void {
  if (memberCount === 0) throw new CallableError('not-found');
  if (memberCount >= MAX_CIRCLE_MEMBER_COUNT) throw new CallableError('circle-full');
}

async function requestMembership(
  context: CallerContext,
  { circleId, userId }: MembershipInput,
): Promise<void> {
  const { db, uid, now } = context;
  if (userId !== uid) throw new CallableError('forbidden');
  const membershipRef = getMembershipRef(db, circleId, uid);

  await db.runTransaction(async (transaction) => {
    const circleRef = getDocumentRef(db, circleCollection, circleId);
    const circle = requireData(await transaction.get(circleRef));
    if ((await transaction.get(membershipRef)).exists) return;
    assertJoinable(circle);
    await assertCanContact(context, transaction, circle.adminId);

    transaction.create(membershipRef, buildMembership(circleId, uid, 'pending', now));
    await queueJoinRequestNotification(context, transaction, circle);
  });
}

async function approveMembership(
  context: CallerContext,
  { circleId, userId }: MembershipInput,
): Promise<void> {
  const { db, uid, now } = context;
  const circleRef = getDocumentRef(db, circleCollection, circleId);
  const membershipRef = getMembershipRef(db, circleId, userId);

  await db.runTransaction(async (transaction) => {
    const circle = requireData(await transaction.get(circleRef));
    if (circle.adminId !== uid) throw new CallableError('forbidden');
    const membership = requireData(await transaction.get(membershipRef));
    if (membership.status === 'member') return;
    assertJoinable(circle);
    await assertCanContact(context, transaction, userId);

    transaction.update(membershipRef, { status: 'member', statusChangedAt: now });
    transaction.update(circleRef, { memberCount: circle.memberCount + 1 });
    queueCircleNotification(context, transaction, {
      type: 'circle-approved',
      circle,
      actorId: uid,
      recipientId: userId,
    });
  });
}

async function endMembership(
  context: CallerContext,
  { circleId, userId, expectedStatus }: MembershipInput,
): Promise<void> {
  const { db, uid } = context;
  const circleRef = getDocumentRef(db, circleCollection, circleId);

  const isCircleEmpty = await db.runTransaction(async (transaction) => {
    const circle = (await transaction.get(circleRef)).data();
    if (!circle) return false;
    if (uid !== userId && uid !== circle.adminId) throw new CallableError('forbidden');
    if (userId === circle.adminId) {
      if (expectedStatus === 'pending') throw new CallableError('changed-meanwhile');
      if (circle.memberCount > 1) throw new CallableError('admin-cannot-leave');
      transaction.update(circleRef, { memberCount: 0 });
      return true;
    }

    const membership = (await transaction.get(getMembershipRef(db, circleId, userId))).data();
    if (!membership) return false;
    assertExpectedStatus(membership, expectedStatus);
    writeMembershipDeletion(context, transaction, circle, membership);
    const type = membership.status === 'member' ? 'circle-removed' : 'circle-declined';
    queueCircleNotification(context, transaction, {
      type,
      circle,
      actorId: uid,
      recipientId: userId,
    });
    return false;
  });

  if (isCircleEmpty) return removeCircle(context, circleId, { isNameQuoted: true });
  await withdrawMembershipNotifications(context, circleId, userId);
  await removeCircleSitRecords(context, userId, circleId);
}

export function setCircleMembership(context: CallerContext, input: MembershipInput): Promise<void> {
  switch (input.status) {
    case 'pending':
      return requestMembership(context, input);
    case 'member':
      return approveMembership(context, input);
    case 'none':
      return endMembership(context, input);
  }
}
