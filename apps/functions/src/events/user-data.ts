import { omit, partition, without } from 'es-toolkit';
import { forEachMatch, listData } from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import type { UserDataHandler } from '../core/user-data';
import { toGuestRecord } from '../gatherings/gathering-export';
import { removeEvent } from './close-event';
import { queryMemberEvents, writeAttendees } from './event-documents';

export const eventsUserData: UserDataHandler = {
  async exportData({ db }, uid) {
    const events = listData(await queryMemberEvents(db, uid).get());
    const [hostedEvents, joinedEvents] = partition(events, (event) => event.hostId === uid);
    return {
      events: hostedEvents.map((event) =>
        omit(event, ['tileIds', 'memberIds', 'unnamedGuestCount']),
      ),
      joinedEvents: joinedEvents.map((event) => ({ ...toGuestRecord(event), title: event.title })),
    };
  },

  async deleteData(context, uid) {
    const memberEvents = queryMemberEvents(context.db, uid);
    await forEachMatch(memberEvents.where('hostId', '==', uid), ({ id }) =>
      removeEvent(context, id),
    );
    await updateMatches(memberEvents, (transaction, event) => {
      writeAttendees(context, transaction, event, without(event.attendeeIds, uid));
    });
  },
};
