import { idSchema } from '@crosspaws/domain/core/fields';
import { eventCollection } from '@crosspaws/domain/events/event';
import { hasEnded } from '@crosspaws/domain/gatherings/gathering';
import { buildInvitation } from '@crosspaws/domain/planned-walks/invitation';
import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { z } from 'zod';
import { parseDocument } from '../../core/parse-document';
import { writeEvent } from '../../events/event-documents';
import { invalidateAgendas, invalidateArea } from '../../gatherings/agenda-revisions';
import { getInvitationRef, writeWalkAndSummary } from '../../planned-walks/walk-documents';
import { getRemindAt } from '../../planned-walks/walk-reminders';
import type { Migration } from '../migration';

const version1AudienceSchema = z.object({
  inviteeIds: z.array(idSchema),
  viewerIds: z.array(idSchema),
});

/** Drops `viewerIds`, moves `inviteeIds` to invitations, and adds the summary and the reminder. */
export const walkAudienceMigration: Migration = {
  id: 'walk-audiences',
  collectionPath: plannedWalkCollection.path,
  migrateDocument(context, { ref }) {
    const { db, now } = context;
    return db.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(ref);
      const audience = version1AudienceSchema.safeParse(snapshot.data()).data;
      if (!audience) return;

      const walk = parseDocument(plannedWalkCollection, snapshot);
      if (hasEnded(walk, now)) {
        transaction.set(ref, walk);
        return;
      }
      writeWalkAndSummary(context, transaction, {
        ...walk,
        remindAt: getRemindAt(walk.startAt, now),
      });
      for (const inviteeId of audience.inviteeIds) {
        transaction.set(getInvitationRef(db, walk.id, inviteeId), buildInvitation(walk, inviteeId));
      }
      invalidateAgendas(db, transaction, audience.viewerIds);
      if (walk.visibility === 'public') invalidateArea(db, transaction, 'walk', walk);
    });
  },
};

export const eventSummaryMigration: Migration = {
  id: 'event-summaries',
  collectionPath: eventCollection.path,
  migrateDocument(context, { ref }) {
    return context.db.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(ref);
      if (!snapshot.exists || snapshot.get('unnamedGuestCount') !== undefined) return;

      const event = parseDocument(eventCollection, snapshot);
      if (hasEnded(event, context.now)) return;
      writeEvent(context, transaction, event);
      invalidateArea(context.db, transaction, 'event', event);
    });
  },
};
