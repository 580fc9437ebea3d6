import { circleCollection } from '@crosspaws/domain/circles/circle';
import { membershipCollection } from '@crosspaws/domain/circles/membership';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { forEachMatch, getDocumentRef, listData, queryByField } from '../core/firestore';
import { exportMatches, type UserDataHandler } from '../core/user-data';
import { queueCircleNotification } from './circle-notification';
import { getMembershipRef } from './circle-queries';
import { writeMembershipDeletion } from './circle-writes';
import { removeCircle } from './remove-circle';

/** Two, because one of them may be the current admin. */
function queryEarliestMembers(db: Firestore, circleId: string) {
  return queryByField(db, membershipCollection, 'circleId', circleId)
    .where('status', '==', 'member')
    .orderBy('statusChangedAt')
    .limit(2);
}

/** An admin's circle passes to its longest-standing member, or is removed when it has none. */
async function removeUserFromCircle(
  context: ServerContext,
  circleId: string,
  uid: string,
): Promise<void> {
  const { db } = context;
  const circleRef = getDocumentRef(db, circleCollection, circleId);

  const isCircleEmpty = await db.runTransaction(async (transaction) => {
    const circle = (await transaction.get(circleRef)).data();
    if (!circle) return false;
    const membership = (await transaction.get(getMembershipRef(db, circleId, uid))).data();

    if (circle.adminId === uid) {
      const earliestMembers = listData(await transaction.get(queryEarliestMembers(db, circleId)));
      const successor = earliestMembers.find(({ userId }) => userId !== uid);
      if (!successor) {
        transaction.update(circleRef, { memberCount: 0 });
        return true;
      }
      transaction.update(circleRef, { adminId: successor.userId });
      queueCircleNotification(context, transaction, {
        type: 'circle-admin',
        circle,
        actorId: null,
        recipientId: successor.userId,
      });
    }
    if (membership) writeMembershipDeletion(context, transaction, circle, membership);
    return false;
  });
  if (isCircleEmpty) await removeCircle(context, circleId);
}

export const circlesUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    return {
      circles: await exportMatches(queryByField(db, circleCollection, 'adminId', uid)),
      circleMemberships: await exportMatches(queryByField(db, membershipCollection, 'userId', uid)),
    };
  },

  async deleteData(context, uid) {
    const memberships = queryByField(context.db, membershipCollection, 'userId', uid);
    await forEachMatch(memberships, ({ circleId }) => removeUserFromCircle(context, circleId, uid));
    // An interrupted removal leaves a circle that has its admin's uid but no membership.
    const adminCircles = queryByField(context.db, circleCollection, 'adminId', uid);
    await forEachMatch(adminCircles, ({ id }) => removeUserFromCircle(context, id, uid));
  },
};
