import { dogCollection, type Dog } from '@crosspaws/domain/dogs/dog';
import type { DocumentChange } from '../core/background';
import type { ServerContext } from '../core/context';
import { removeReplacedMedia } from '../media/document-media';
import { DOG_CASCADE } from './dog-cascade';
import { syncDogNotifications } from './dog-notifications';

/** Propagates an edit or a deletion. Every step reads current state, so a retry resumes safely. */
export async function syncDog(context: ServerContext, change: DocumentChange<Dog>): Promise<void> {
  if (!change.before) return;
  const { id: dogId, ownerId } = change.before;

  for (const step of DOG_CASCADE) {
    if (!change.after || !step.isDeletionOnly) await step.syncDog(context, ownerId, dogId);
  }
  if (change.after?.name !== change.before.name) await syncDogNotifications(context, change.before);
  await removeReplacedMedia(context, dogCollection, change, (dog) => ({
    ownerId: dog.ownerId,
    urls: [dog.photoUrl],
  }));
}
