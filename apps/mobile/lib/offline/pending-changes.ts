import { applyChanges } from '@crosspaws/domain/core/changes';
import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import type { OutboxState } from './outbox-storage';
import type { Change } from './write';

export type WriteStatus = 'pending' | 'failed';

/** A document as the user should see it. `writeStatus` is absent once the server has it. */
export type Synced<T> = T & { writeStatus?: WriteStatus };

/** Applies the optimistic updates of the outbox's entries for `collection` to `documents`. */
export function applyPendingChanges<T extends StoredDocument>(
  collection: Collection<T>,
  documents: T[],
  { sentEntries, entries }: OutboxState,
): Synced<T>[] {
  const documentsById = new Map<string, Synced<T>>(
    documents.map((document) => [document.id, document]),
  );

  function applyChange(change: Change, writeStatus: WriteStatus | undefined): void {
    if (change.path !== collection.path) return;
    const current = documentsById.get(change.id);
    if (change.type === 'create') {
      const created = collection.schema.safeParse(change.fields).data;
      if (created && !current) documentsById.set(change.id, { ...created, writeStatus });
      return;
    }
    // After a failed update or deletion, the server's version is the true one.
    if (!current || writeStatus === 'failed') return;
    if (change.type === 'delete') documentsById.delete(change.id);
    else
      documentsById.set(change.id, {
        ...current,
        ...applyChanges<object>(current, change.fields),
        writeStatus,
      });
  }

  for (const { write } of sentEntries) {
    for (const change of write.optimisticUpdates) applyChange(change, undefined);
  }
  for (const { write, errorCode } of entries) {
    for (const change of write.optimisticUpdates)
      applyChange(change, errorCode ? 'failed' : 'pending');
  }
  return [...documentsById.values()];
}
