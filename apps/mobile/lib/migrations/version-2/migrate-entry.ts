import { errorCodeSchema } from '@crosspaws/domain/core/errors';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { isRejection, type OutboxEntry } from '../../offline/outbox-entry';
import { migrateWrite } from './migrate-write';

export const version1EntrySchema = z.object({
  version: z.literal(1),
  sequence: z.number(),
  write: z.unknown(),
  uploadedUrls: z.array(z.string()),
  errorCode: errorCodeSchema.nullable(),
});

const SILENT_CALL_NAMES = ['markConversationRead', 'markNotificationsRead'];

/** Version 1 gave up after five attempts, so an entry that was never rejected is queued again. */
export function migrateEntry(entry: z.infer<typeof version1EntrySchema>): OutboxEntry {
  const { sequence, uploadedUrls, errorCode } = entry;
  const write = migrateWrite(entry.write);
  const isSilent =
    write.operation.type === 'call' && SILENT_CALL_NAMES.includes(write.operation.name);
  return {
    version: 2,
    sequence,
    writeId: randomUUID(),
    write: { ...write, isSilent },
    // The write already names these files by URL, and their local copies are gone.
    uploadedFiles: uploadedUrls.map((url) => ({ uri: url, url, uploadedAt: 0 })),
    errorCode: errorCode !== null && isRejection(errorCode) && !isSilent ? errorCode : null,
  };
}
