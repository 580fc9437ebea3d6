import { walkRecordCollection } from '@crosspaws/domain/walk-history/walk-record';
import { FieldValue } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { iteratePages, queryByField } from '../core/firestore';
import { readDog } from '../dogs/dog-queries';

/** Removes a deleted dog from its owner's walks, which stay in the owner's own history. */
export async function removeDogFromWalkRecords(
  { db }: ServerContext,
  ownerId: string,
  dogId: string,
): Promise<void> {
  if (await readDog(db, { ownerId, dogId })) return;
  const ownRecords = queryByField(db, walkRecordCollection, 'ownerId', ownerId);
  for await (const page of iteratePages(ownRecords.where('dogIds', 'array-contains', dogId))) {
    const batch = db.batch();
    for (const { ref } of page) batch.update(ref, { dogIds: FieldValue.arrayRemove(dogId) });
    await batch.commit();
  }
}
