import { circleCollection } from '@crosspaws/domain/circles/circle';
import { membershipCollection } from '@crosspaws/domain/circles/membership';
import { postCollection } from '@crosspaws/domain/posts/post';
import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import type { ServerContext } from '../core/context';
import { deleteMatches, forEachMatch, getDocumentRef, queryByField } from '../core/firestore';
import { removePost } from '../posts/remove-post';
import { removeCircleSitRequest } from '../sit-requests/close-sit-request';

/**
 * Deletes the circle with its content. The memberships go first, so that nothing is added
 * meanwhile, and the document last, so that a rerun completes an interrupted removal.
 */
export async function removeCircle(context: ServerContext, circleId: string): Promise<void> {
  const { db } = context;
  const circleRef = getDocumentRef(db, circleCollection, circleId);
  await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(circleRef);
    if (snapshot.exists) transaction.update(circleRef, { memberCount: 0 });
  });
  await deleteMatches(queryByField(db, membershipCollection, 'circleId', circleId));

  const posts = queryByField(db, postCollection, 'circleId', circleId);
  const requests = queryByField(db, sitRequestCollection, 'circleId', circleId);
  await forEachMatch(posts, ({ id }) => removePost(context, id));
  await forEachMatch(requests, ({ id }) => removeCircleSitRequest(context, id));
  await circleRef.delete();
}
