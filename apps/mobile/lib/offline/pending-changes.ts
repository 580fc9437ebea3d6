import { applyChanges } from '@crosspaws/domain/core/changes';
import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import type { OutboxState } from './entry-store';
import { isFailed, type OutboxEntry } from './outbox-entry';
import type { Change } from './write';

export type WriteStatus = 'pending' | 'failed';

/** A document as the user should see it. `writeStatus` is absent once the server has it. */
export type Synced<T> = T & { writeStatus?: WriteStatus };

/** `entry` itself if it has failed, or else the failed entry that it waits for. */
function getFailure(
  entry: OutboxEntry,
  blockers: OutboxState['blockers'],
): OutboxEntry | undefined {
  const head = blockers.get(entry.sequence) ?? entry;
  return isFailed(head) ? head : undefined;
}

/** The entry to retry or discard for a document whose `writeStatus` is `failed`. */
export function findFailedEntry(
  { entries, blockers }: OutboxState,
  documentId: string,
): OutboxEntry | undefined {
  const entry = entries.find(({ write }) => write.optimisticUpdates.at(0)?.id === documentId);
  return entry && getFailure(entry, blockers);
}

/** Applies the optimistic updates of the outbox's entries for `collection` to `documents`. */
export function applyPendingChanges<T extends StoredDocument>(
  collection: Collection<T>,
  documents: T[],
  { sentEntries, entries, blockers }: Pick<OutboxState, 'sentEntries' | 'entries' | 'blockers'>,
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
  for (const entry of entries) {
    const { optimisticUpdates, isSilent } = entry.write;
    const writeStatus = getFailure(entry, blockers) ? 'failed' : 'pending';
    for (const change of optimisticUpdates) {
      applyChange(change, isSilent ? documentsById.get(change.id)?.writeStatus : writeStatus);
    }
  }
  return [...documentsById.values()];
}
