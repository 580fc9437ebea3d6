import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { updateMatches } from '../core/update-matches';
import { queueWalkNotification } from './walk-notification';

const REMINDER_LEAD_TIME_MS = 30 * MINUTE_MS;

/** Null when the walk starts too soon for a reminder. */
export function getRemindAt(startAt: number, now: number): number | null {
  const remindAt = startAt - REMINDER_LEAD_TIME_MS;
  return remindAt > now ? remindAt : null;
}

export async function sendWalkReminders(context: ServerContext): Promise<void> {
  const { db, now } = context;
  const walks = getCollection(db, plannedWalkCollection);
  await updateMatches(walks.where('remindAt', '<=', now), (transaction, walk) => {
    if (walk.remindAt === null || walk.remindAt > now) return;
    transaction.update(walks.doc(walk.id), { remindAt: null });
    if (walk.status !== 'planned' || walk.startAt <= now) return;
    queueWalkNotification(context, transaction, {
      type: 'walk-reminder',
      walk,
      causeId: `${walk.id}/${walk.startAt}`,
      actorId: null,
      audience: { uids: walk.participantIds },
    });
  });
}
