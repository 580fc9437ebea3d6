import { notificationCollection } from '@crosspaws/domain/notifications/notification';
import { pick } from 'es-toolkit';
import { FieldValue, Filter, type Firestore } from 'firebase-admin/firestore';
import { deleteMatches, getCollection, listData, queryByField } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { hasPossibleRecipients, notificationJobCollection } from './notification-job';
import { pushDeliveryCollection } from './push-delivery';
import { listPushTokens, removeAllPushTokens } from './push-tokens';

/** A job left with no recipient is deleted, because a direct conversation's id contains `uid`. */
async function removeFromAudiences(db: Firestore, uid: string): Promise<void> {
  const jobs = getCollection(db, notificationJobCollection);

  await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(jobs.where('audience.uids', 'array-contains', uid));
    for (const { id, actorId, audience } of listData(snapshot)) {
      const uids = audience.uids?.filter((memberId) => memberId !== uid) ?? [];
      if (hasPossibleRecipients({ actorId, audience: { uids } })) {
        transaction.update(jobs.doc(id), 'audience.uids', FieldValue.arrayRemove(uid));
      } else {
        transaction.delete(jobs.doc(id));
      }
    }
  });
}

export const notificationsUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    const [records, tokens] = await Promise.all([
      queryByField(db, notificationCollection, 'recipientId', uid).get(),
      listPushTokens(db, [uid]),
    ]);
    return {
      notifications: listData(records),
      // The download leaves through the share sheet, so it lists devices without their tokens.
      pushTokens: tokens.map((token) =>
        pick(token, ['id', 'platform', 'registeredAt', 'signedInAt']),
      ),
    };
  },

  async deleteData({ db }, uid) {
    const involvesUser = Filter.or(
      Filter.where('recipientId', '==', uid),
      Filter.where('actorId', '==', uid),
    );
    // Jobs go first: a job creates records and deliveries.
    await deleteMatches(queryByField(db, notificationJobCollection, 'actorId', uid));
    await removeFromAudiences(db, uid);
    await removeAllPushTokens(db, uid);
    await deleteMatches(getCollection(db, pushDeliveryCollection).where(involvesUser));
    await deleteMatches(getCollection(db, notificationCollection).where(involvesUser));
  },
};
