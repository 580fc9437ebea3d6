import {
  circleCollection,
  createCircleContract,
  transferCircleContract,
  updateCircleContract,
  type Circle,
  type CircleDetails,
} from '@crosspaws/domain/circles/circle';
import {
  buildMembership,
  membershipCollection,
  setCircleMembershipContract,
  type Membership,
} from '@crosspaws/domain/circles/membership';
import { getChanges } from '@crosspaws/domain/core/changes';
import { joinIds } from '@crosspaws/domain/core/fields';
import { getServerNow } from '../clock/server-clock';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  type Change,
  type Write,
} from '../offline/write';

function getSaveOptions({ name, description }: CircleDetails, optimisticUpdates: Change[]) {
  return {
    title: i18n.t('writes.save', { ns: 'circles', name }),
    text: description,
    optimisticUpdates,
  };
}

export function buildCircleCreation(circle: Circle): Write {
  const { id, name, description } = circle;
  const membership = buildMembership(id, circle.adminId, 'member', circle.createdAt);
  const options = getSaveOptions(circle, [
    describeCreation(circleCollection, circle),
    describeCreation(membershipCollection, membership),
  ]);
  return buildCallWrite(createCircleContract, { id, name, description }, options);
}

export function buildCircleUpdate(initialCircle: Circle, details: CircleDetails): Write {
  const { id } = initialCircle;
  const changes = getChanges(initialCircle, details);
  const options = getSaveOptions(details, [describeUpdate(circleCollection, id, changes)]);
  return buildCallWrite(updateCircleContract, { id, changes }, options);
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
      buildMembership(circleId, userId, 'pending', getServerNow()),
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
  expectedStatus: Membership['status'],
): Write {
  const title = i18n.t('writes.membership', { ns: 'circles', name });
  const optimisticUpdates = [describeDeletion(membershipCollection, joinIds(circleId, userId))];
  if (userId === adminId) optimisticUpdates.push(describeDeletion(circleCollection, circleId));
  return buildCallWrite(
    setCircleMembershipContract,
    { circleId, userId, status: 'none', expectedStatus },
    { title, optimisticUpdates },
  );
}
