import type { ServerContext } from '../core/context';
import { deleteMatches, iteratePages } from '../core/firestore';
import { queryPosts } from '../posts/post-queries';
import { removePost } from '../posts/remove-post';
import { removeSitRequest } from '../sit-requests/close-sit-request';
import { querySitRequests } from '../sit-requests/sit-queries';
import { getCircleRef, queryMemberships } from './circle-queries';

/**
 * Deletes the circle with its content. The memberships go first, so that nothing is added
 * meanwhile, and the document last, so that a rerun completes an interrupted removal.
 */
export async function removeCircle(context: ServerContext, circleId: string): Promise<void> {
  const { db } = context;
  const circleRef = getCircleRef(db, circleId);
  await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(circleRef);
    if (snapshot.exists) transaction.update(circleRef, { memberCount: 0 });
  });
  await deleteMatches(queryMemberships(db, 'circleId', circleId));

  for await (const page of iteratePages(queryPosts(db, 'circleId', circleId))) {
    for (const { id } of page) await removePost(context, id);
  }
  for await (const page of iteratePages(querySitRequests(db, 'circleId', circleId))) {
    for (const { id } of page) await removeSitRequest(context, id);
  }
  await circleRef.delete();
}
