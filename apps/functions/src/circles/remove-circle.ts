import { circleCollection } from '@crosspaws/domain/circles/circle';
import { membershipCollection } from '@crosspaws/domain/circles/membership';
import { postCollection } from '@crosspaws/domain/posts/post';
import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import type { ServerContext } from '../core/context';
import {
  deleteMatches,
  forEachMatch,
  getDocumentRef,
  queryByField,
  listData,
} from '../core/firestore';
import { queueNotification } from '../notifications/queue-notification';
import { withdrawNotifications } from '../notifications/sync-notifications';
import { removePost } from '../posts/remove-post';
import { removeCircleSitRequest } from '../sit-requests/close-sit-request';

/**
 * Deletes the circle with its content. The memberships go first, so that nothing is added
 * meanwhile, and the document last, so that a rerun completes an interrupted removal.
 * `isNameQuoted` is for the admin's own deletion, whose notice may name the circle.
 */
export async function removeCircle(
  context: ServerContext,
  circleId: string,
  { isNameQuoted = false } = {},
): Promise<void> {
  const { db } = context;
  const circleRef = getDocumentRef(db, circleCollection, circleId);
  const memberships = queryByField(db, membershipCollection, 'circleId', circleId);
  await db.runTransaction(async (transaction) => {
    const circle = (await transaction.get(circleRef)).data();
    if (!circle) return;
    const userIds = listData(await transaction.get(memberships)).map(({ userId }) => userId);
    transaction.update(circleRef, { memberCount: 0 });
    queueNotification(context, transaction, {
      type: 'circle-deleted',
      params: { name: isNameQuoted ? circle.name : null },
      causeId: circleId,
      actorId: null,
      target: { type: 'circle-list', id: circleId },
      audience: { uids: userIds.filter((userId) => userId !== circle.adminId) },
    });
  });
  await deleteMatches(memberships);
  await withdrawNotifications(context, { target: { type: 'circle', id: circleId } });

  const posts = queryByField(db, postCollection, 'circleId', circleId);
  const requests = queryByField(db, sitRequestCollection, 'circleId', circleId);
  await forEachMatch(posts, ({ id }) => removePost(context, id));
  await forEachMatch(requests, ({ id }) => removeCircleSitRequest(context, id));
  await circleRef.delete();
}
