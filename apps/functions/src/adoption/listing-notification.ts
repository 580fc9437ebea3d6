import type { Listing } from '@crosspaws/domain/adoption/listing';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { queueNotification } from '../notifications/queue-notification';

interface ListingNotification {
  type:
    | 'application-accepted'
    | 'application-declined'
    | 'application-withdrawn'
    | 'adoption-confirmed'
    | 'dog-adopted';
  listing: Listing;
  actorId: string | null;
  recipientIds: string[];
}

export function queueListingNotification(
  context: ServerContext,
  transaction: Transaction,
  { type, listing, actorId, recipientIds }: ListingNotification,
): void {
  queueNotification(context, transaction, {
    type,
    params: { dogName: listing.name },
    causeId: `${listing.id}/${actorId}/${context.now}`,
    actorId,
    target: { type: 'listing', id: listing.id },
    audience: { uids: recipientIds },
  });
}
