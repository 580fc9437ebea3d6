import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { queueNotification, type NotificationRequest } from '../notifications/queue-notification';

interface WalkNotification extends Pick<NotificationRequest, 'causeId' | 'actorId' | 'audience'> {
  type: 'walk-nearby' | 'walk-invited' | 'walk-joined' | 'walk-edited' | 'walk-cancelled';
  walk: PlannedWalk;
}

export function queueWalkNotification(
  context: ServerContext,
  transaction: Transaction,
  { walk, ...request }: WalkNotification,
): void {
  queueNotification(context, transaction, {
    ...request,
    params: { placeName: walk.placeName, startAt: walk.startAt },
    target: { type: 'planned-walk', id: walk.id },
  });
}
