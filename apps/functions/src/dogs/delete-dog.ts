import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { dogCollection, type deleteDogContract } from '@crosspaws/domain/dogs/dog';
import type { CallerContext, ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { refreshPresenceDogs } from '../presence/refresh-presence';

/** The marker is gone when this returns. The `syncDog` trigger, which is retried, does the rest. */
export async function deleteDog(
  context: CallerContext,
  { dogId }: InputOf<typeof deleteDogContract>,
): Promise<void> {
  const { db, uid } = context;
  const dogRef = getDocumentRef(db, dogCollection, dogId);
  await db.runTransaction(async (transaction) => {
    const dog = (await transaction.get(dogRef)).data();
    if (dog && dog.ownerId !== uid) throw new CallableError('forbidden');
    transaction.delete(dogRef);
  });
  await refreshPresenceDogs(context, uid);
}

/** Deletes any owner's dog. The `syncDog` trigger removes what depends on it. */
export async function removeDog({ db }: ServerContext, dogId: string): Promise<void> {
  await getDocumentRef(db, dogCollection, dogId).delete();
}
