import {
  plannedWalkCollection,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { intersection, isEqual, uniq } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { iteratePages, queryByField } from '../core/firestore';
import { listFriendIds } from '../friends/friend-queries';
import { fetchBlockedUids } from '../moderation/block-queries';
import { writeWalk } from './walk-documents';

/**
 * Derives `viewerIds` from the host's `friendIds`. Only friends can be invitees, or participants
 * of a walk that is not public; anybody else is removed.
 */
export function applyVisibility(
  walk: Omit<PlannedWalk, 'viewerIds'>,
  friendIds: string[],
): PlannedWalk {
  const participantIds =
    walk.visibility === 'public'
      ? walk.participantIds
      : intersection(walk.participantIds, [walk.hostId, ...friendIds]);
  const inviteeIds = intersection(walk.inviteeIds, friendIds);
  const audienceIds = walk.visibility === 'friends' ? friendIds : [];
  const viewerIds = uniq([...participantIds, ...inviteeIds, ...audienceIds]).sort();
  return { ...walk, participantIds, inviteeIds, viewerIds };
}

/**
 * Applies the host's current friendships and blocks to all of their walks. Finished and cancelled
 * walks are included, because they and their chats stay readable.
 */
export async function refreshWalkViewers(context: ServerContext, hostId: string): Promise<void> {
  const { db } = context;
  for await (const page of iteratePages(
    queryByField(db, plannedWalkCollection, 'hostId', hostId),
  )) {
    await db.runTransaction(async (transaction) => {
      const snapshots = await transaction.getAll(...page.map(({ ref }) => ref));
      const friendIds = await listFriendIds(db, transaction, hostId);
      const blockedUids = await fetchBlockedUids(db, hostId);

      for (const snapshot of snapshots) {
        const walk = snapshot.data();
        if (!walk) continue;
        const participantIds = walk.participantIds.filter((uid) => !blockedUids.has(uid));
        const refreshedWalk = applyVisibility({ ...walk, participantIds }, friendIds);
        if (!isEqual(refreshedWalk, walk)) writeWalk(context, transaction, refreshedWalk);
      }
    });
  }
}
