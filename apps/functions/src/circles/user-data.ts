import { circleCollection } from '@crosspaws/domain/circles/circle';
import { omit } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getCollection, iteratePages, listData } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { getCircleRef, getMembershipRef, queryMemberships } from './circle-queries';
import { queueCircleNotification, writeMembershipDeletion } from './circle-writes';
import { removeCircle } from './remove-circle';

function queryAdminCircles(db: Firestore, adminId: string) {
  return getCollection(db, circleCollection).where('adminId', '==', adminId);
}

/** Two, because one of them may be the current admin. */
function queryEarliestMembers(db: Firestore, circleId: string) {
  return queryMemberships(db, 'circleId', circleId)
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
  const circleRef = getCircleRef(db, circleId);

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
    const circles = listData(await queryAdminCircles(db, uid).get());
    return {
      circles: circles.map((circle) => omit(circle, ['tileIds'])),
      circleMemberships: listData(await queryMemberships(db, 'userId', uid).get()),
    };
  },

  async deleteData(context, uid) {
    for await (const page of iteratePages(queryMemberships(context.db, 'userId', uid))) {
      for (const snapshot of page)
        await removeUserFromCircle(context, snapshot.data().circleId, uid);
    }
    // An interrupted removal leaves a circle that has its admin's uid but no membership.
    for await (const page of iteratePages(queryAdminCircles(context.db, uid))) {
      for (const { id } of page) await removeUserFromCircle(context, id, uid);
    }
  },
};
