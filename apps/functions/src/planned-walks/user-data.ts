import { agendaRevisionCollection } from '@crosspaws/domain/gatherings/agenda';
import { invitationCollection } from '@crosspaws/domain/planned-walks/invitation';
import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { omit, partition } from 'es-toolkit';
import {
  deleteMatches,
  forEachMatch,
  getDocumentRef,
  listData,
  queryByField,
} from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import { exportMatches, type UserDataHandler } from '../core/user-data';
import { toGuestRecord } from '../gatherings/gathering-export';
import { removePlannedWalk } from './close-walk';
import { omitGuests } from './remove-guest';
import { queryJoinedWalks, writeWalk } from './walk-documents';

export const plannedWalksUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    const [hostedWalks, joinedWalks] = partition(
      listData(await queryJoinedWalks(db, uid).get()),
      (walk) => walk.hostId === uid,
    );
    return {
      plannedWalks: hostedWalks.map((walk) =>
        omit(walk, ['tileIds', 'dogIdsByGuestId', 'remindAt', 'unnamedGuestCount']),
      ),
      joinedWalks: joinedWalks.map((walk) => ({
        ...toGuestRecord(walk),
        dogIds: walk.dogIdsByGuestId[uid] ?? null,
      })),
      walkInvitations: [
        ...(await exportMatches(queryByField(db, invitationCollection, 'hostId', uid))),
        ...(await exportMatches(queryByField(db, invitationCollection, 'inviteeId', uid))),
      ],
    };
  },

  async deleteData(context, uid) {
    const { db } = context;
    await forEachMatch(queryByField(db, plannedWalkCollection, 'hostId', uid), ({ id }) =>
      removePlannedWalk(context, id),
    );
    await updateMatches(queryJoinedWalks(db, uid), (transaction, walk) => {
      writeWalk(context, transaction, omitGuests(walk, [uid]));
    });
    await deleteMatches(queryByField(db, invitationCollection, 'inviteeId', uid));
    await getDocumentRef(db, agendaRevisionCollection, uid).delete();
  },
};
