import { errorCodeSchema } from '@crosspaws/domain/core/errors';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { isFailed, isRejection, type OutboxEntry } from '../../offline/outbox-entry';
import type { PersistedCache } from '../../offline/persisted-cache';
import { getEntityId } from '../../offline/write-scope';
import { readCachedDocuments } from './base-documents';
import { migrateWrite } from './migrate-write';

export const version1EntrySchema = z.object({
  version: z.literal(1),
  sequence: z.number(),
  write: z.unknown(),
  uploadedUrls: z.array(z.string()),
  errorCode: errorCodeSchema.nullable(),
});

const SILENT_CALL_NAMES = ['markConversationRead', 'markNotificationsRead'];

/**
 * Version 1 marked an entry as failed after five attempts, and sent later entries past it. Such a
 * creation is queued again. Any other write stays failed, because it could undo a later one.
 */
export async function migrateEntry(
  entry: z.infer<typeof version1EntrySchema>,
  earlierEntries: OutboxEntry[],
  cache: Pick<PersistedCache, 'readDocuments'>,
): Promise<OutboxEntry> {
  const { sequence, uploadedUrls, errorCode } = entry;
  const queuedChanges = earlierEntries.flatMap((earlierEntry) =>
    isFailed(earlierEntry) ? [] : earlierEntry.write.optimisticUpdates,
  );
  const write = migrateWrite(entry.write, [
    ...(await readCachedDocuments(cache)),
    ...queuedChanges,
  ]);
  const isSilent =
    write.operation.type === 'call' && SILENT_CALL_NAMES.includes(write.operation.name);
  const isQueued =
    errorCode === null ||
    isSilent ||
    (!isRejection(errorCode) && getEntityId(write, 'create') !== null);
  return {
    version: 2,
    sequence,
    writeId: randomUUID(),
    write: { ...write, isSilent },
    // The write already names these files by URL, and their local copies are gone.
    uploadedFiles: uploadedUrls.map((url) => ({ uri: url, url, uploadedAt: 0 })),
    errorCode: isQueued ? null : errorCode,
  };
}
