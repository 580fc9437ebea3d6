import { profileCollection } from '@crosspaws/domain/account/profile';
import { runWith } from 'firebase-functions/v1';
import { accountDeletionCollection } from '../account/delete-account';
import { endSessions } from '../account/disable-account';
import { createServerContext, type ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import type { ServicesProvider } from '../core/services';

/** For a user who was deleted through the SDK, the console or the Admin API. */
async function queueAccountDeletion(context: ServerContext, uid: string): Promise<void> {
  const { db, now } = context;
  const deletionRef = getDocumentRef(db, accountDeletionCollection, uid);
  // The deletion job fires this trigger too.
  if ((await deletionRef.get()).exists) return;
  await endSessions(context, uid);
  await db
    .batch()
    .set(deletionRef, { id: uid, requestedAt: now, nextPassAt: now })
    .delete(getDocumentRef(db, profileCollection, uid))
    .commit();
}

/**
 * The Firebase CLI deploys and emulates this event only as a first-generation function, to which
 * the global options, and so their secrets, do not apply.
 */
export function createUserDeletionTrigger(getServices: ServicesProvider, secrets: string[]) {
  return runWith({ failurePolicy: true, maxInstances: 3, secrets })
    .auth.user()
    .onDelete(({ uid }) => queueAccountDeletion(createServerContext(getServices()), uid));
}
