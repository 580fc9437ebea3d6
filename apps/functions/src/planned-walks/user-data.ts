import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { omit, partition, without } from 'es-toolkit';
import { getCollection, iteratePages, listData } from '../core/firestore';
import type { UserDataHandler } from '../core/user-data';
import { toGuestRecord } from '../gatherings/gathering-export';
import { updateMatches } from '../core/update-matches';
import { removePlannedWalk } from './close-walk';
import { queryHostedWalks, writeWalk } from './walk-documents';

export const plannedWalksUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    const query = getCollection(db, plannedWalkCollection).where(
      'participantIds',
      'array-contains',
      uid,
    );
    const [hostedWalks, joinedWalks] = partition(
      listData(await query.get()),
      (walk) => walk.hostId === uid,
    );
    return {
      plannedWalks: hostedWalks.map((walk) => omit(walk, ['tileIds', 'viewerIds'])),
      joinedWalks: joinedWalks.map(toGuestRecord),
    };
  },

  async deleteData(context, uid) {
    for await (const page of iteratePages(queryHostedWalks(context.db, uid))) {
      for (const { id } of page) await removePlannedWalk(context, id);
    }

    const walks = getCollection(context.db, plannedWalkCollection);
    await updateMatches(walks.where('viewerIds', 'array-contains', uid), (transaction, walk) => {
      writeWalk(context, transaction, {
        ...walk,
        participantIds: without(walk.participantIds, uid),
        inviteeIds: without(walk.inviteeIds, uid),
        viewerIds: without(walk.viewerIds, uid),
      });
    });
  },
};
