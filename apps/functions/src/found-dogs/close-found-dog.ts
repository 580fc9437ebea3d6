import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import {
  foundDogCollection,
  type closeFoundDogContract,
  type deleteFoundDogContract,
} from '@crosspaws/domain/found-dogs/found-dog';
import type { CallerContext, ServerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { removeOwnedMedia } from '../media/media-ownership';
import { withdrawNotifications } from '../notifications/sync-notifications';

export async function closeFoundDog(
  context: CallerContext,
  { foundDogId }: InputOf<typeof closeFoundDogContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const foundDogRef = getDocumentRef(db, foundDogCollection, foundDogId);
  await db.runTransaction(async (transaction) => {
    const { finderId, status } = requireData(await transaction.get(foundDogRef));
    if (finderId !== uid) throw new CallableError('forbidden');
    if (status === 'open') transaction.update(foundDogRef, { status: 'returned', resolvedAt: now });
  });
  await withdrawNotifications(context, { target: { type: 'found-dog', id: foundDogId } });
}

export async function removeFoundDog(context: ServerContext, foundDogId: string): Promise<void> {
  const foundDogRef = getDocumentRef(context.db, foundDogCollection, foundDogId);
  const foundDog = (await foundDogRef.get()).data();
  if (foundDog) {
    await removeOwnedMedia(context, foundDog.finderId, [foundDog.photoUrl]);
    await foundDogRef.delete();
  }
  await withdrawNotifications(context, { target: { type: 'found-dog', id: foundDogId } });
}

export async function deleteFoundDog(
  context: CallerContext,
  { foundDogId }: InputOf<typeof deleteFoundDogContract>,
): Promise<void> {
  const foundDog = (await getDocumentRef(context.db, foundDogCollection, foundDogId).get()).data();
  if (foundDog && foundDog.finderId !== context.uid) throw new CallableError('forbidden');
  await removeFoundDog(context, foundDogId);
}
