import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { omit, partition, without } from 'es-toolkit';
import { forEachMatch, getCollection, listData } from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import type { UserDataHandler } from '../core/user-data';
import { toGuestRecord } from '../gatherings/gathering-export';
import { removePlannedWalk } from './close-walk';
import { writeWalk } from './walk-documents';

export const plannedWalksUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    const walks = getCollection(db, plannedWalkCollection);
    const query = walks.where('participantIds', 'array-contains', uid);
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
    const walks = getCollection(context.db, plannedWalkCollection);
    await forEachMatch(walks.where('hostId', '==', uid), ({ id }) =>
      removePlannedWalk(context, id),
    );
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
