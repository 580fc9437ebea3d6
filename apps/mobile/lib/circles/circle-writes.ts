import {
  circleCollection,
  saveCircleContract,
  transferCircleContract,
  type Circle,
  type CircleDetails,
} from '@crosspaws/domain/circles/circle';
import {
  buildMembership,
  membershipCollection,
  setCircleMembershipContract,
} from '@crosspaws/domain/circles/membership';
import { joinIds } from '@crosspaws/domain/core/fields';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  type Change,
  type Write,
} from '../offline/write';

function buildCircleSave(
  id: string,
  { name, description }: CircleDetails,
  optimisticUpdates: Change[],
): Write {
  const title = i18n.t('writes.save', { ns: 'circles', name });
  return buildCallWrite(
    saveCircleContract,
    { id, name, description },
    { title, text: description, optimisticUpdates },
  );
}

export function buildCircleCreation(circle: Circle): Write {
  const membership = buildMembership(circle.id, circle.adminId, 'member', circle.createdAt);
  return buildCircleSave(circle.id, circle, [
    describeCreation(circleCollection, circle),
    describeCreation(membershipCollection, membership),
  ]);
}

export function buildCircleUpdate(circleId: string, details: CircleDetails): Write {
  return buildCircleSave(circleId, details, [describeUpdate(circleCollection, circleId, details)]);
}

export function buildCircleTransfer({ id: circleId, name }: Circle, adminId: string): Write {
  const title = i18n.t('writes.transfer', { ns: 'circles', name });
  const optimisticUpdates = [describeUpdate(circleCollection, circleId, { adminId })];
  return buildCallWrite(
    transferCircleContract,
    { circleId, adminId },
    { title, optimisticUpdates },
  );
}

export function buildMembershipRequest({ id: circleId, name }: Circle, userId: string): Write {
  const title = i18n.t('writes.request', { ns: 'circles', name });
  const optimisticUpdates = [
    describeCreation(
      membershipCollection,
      buildMembership(circleId, userId, 'pending', Date.now()),
    ),
  ];
  return buildCallWrite(
    setCircleMembershipContract,
    { circleId, userId, status: 'pending' },
    { title, optimisticUpdates },
  );
}

export function buildMembershipApproval({ id: circleId, name }: Circle, userId: string): Write {
  const title = i18n.t('writes.approve', { ns: 'circles', name });
  const optimisticUpdates = [
    describeUpdate(membershipCollection, joinIds(circleId, userId), { status: 'member' }),
  ];
  return buildCallWrite(
    setCircleMembershipContract,
    { circleId, userId, status: 'member' },
    { title, optimisticUpdates },
  );
}

/** The admin can leave only as the last member, which deletes the circle. */
export function buildMembershipDeletion(
  { id: circleId, name, adminId }: Circle,
  userId: string,
): Write {
  const title = i18n.t('writes.membership', { ns: 'circles', name });
  const optimisticUpdates = [describeDeletion(membershipCollection, joinIds(circleId, userId))];
  if (userId === adminId) optimisticUpdates.push(describeDeletion(circleCollection, circleId));
  return buildCallWrite(
    setCircleMembershipContract,
    { circleId, userId, status: 'none' },
    { title, optimisticUpdates },
  );
}
