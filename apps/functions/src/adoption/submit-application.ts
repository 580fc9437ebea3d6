import {
  applicationCollection,
  buildApplication,
  type submitApplicationContract,
} from '@crosspaws/domain/adoption/application';
import { listingCollection } from '@crosspaws/domain/adoption/listing';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { assertCanContact } from '../moderation/contact-rules';
import { queueRepeatableNotification } from '../notifications/repeatable-notification';

export async function submitApplication(
  context: CallerContext,
  input: InputOf<typeof submitApplicationContract>,
): Promise<void> {
  const { db, uid, now } = context;

  await db.runTransaction(async (transaction) => {
    const listingRef = getDocumentRef(db, listingCollection, input.listingId);
    const listing = requireData(await transaction.get(listingRef));
    const application = buildApplication(input, listing, uid, now);
    const applicationRef = getDocumentRef(db, applicationCollection, application.id);
    const savedApplication = (await transaction.get(applicationRef)).data();
    if (savedApplication?.submissionId === input.submissionId) return;
    if (savedApplication) throw new CallableError('already-applied');
    if (listing.listerId === uid) throw new CallableError('own-listing');
    if (listing.status !== 'available') throw new CallableError('listing-closed');
    await assertCanContact(context, transaction, listing.listerId);

    transaction.create(applicationRef, application);
    await queueRepeatableNotification(context, transaction, {
      type: 'application-received',
      params: { dogName: listing.name },
      causeId: application.id,
      actorId: uid,
      target: { type: 'listing', id: listing.id },
      audience: { uids: [listing.listerId] },
    });
  });
}
