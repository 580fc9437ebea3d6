import { errorCodeSchema, type ErrorCode } from '@crosspaws/domain/core/errors';
import { UPLOAD_REUSE_MS } from '@crosspaws/domain/media/media';
import { z } from 'zod';
import { writeSchema, type Upload } from './write';

export const ENTRY_FORMAT_VERSION = 2;

export const entrySchema = z.object({
  version: z.literal(ENTRY_FORMAT_VERSION),
  /** The position in the queue, and the last segment of the storage key. */
  sequence: z.number(),
  /** Lets the server recognise a repeated attempt of `write.operation`. */
  writeId: z.string(),
  /** Keeps its local URIs until it is sent, because an unused upload expires. */
  write: writeSchema,
  uploadedFiles: z.array(z.object({ uri: z.string(), url: z.string(), uploadedAt: z.number() })),
  /** The server's rejection, after which the entry waits for the user. */
  errorCode: errorCodeSchema.nullable(),
});

export type OutboxEntry = z.infer<typeof entrySchema>;

/** These codes do not indicate that the write itself is invalid. */
const RETRIED_ERROR_CODES: ErrorCode[] = [
  'unavailable',
  'unexpected',
  'unauthenticated',
  'update-required',
  'rate-limited',
  'storage-full',
];

export function isRejection(errorCode: ErrorCode): boolean {
  return !RETRIED_ERROR_CODES.includes(errorCode);
}

export function isFailed({ errorCode }: OutboxEntry): boolean {
  return errorCode !== null;
}

/** The next file to upload before the entry's operation can run. */
export function findNextUpload(
  { write, uploadedFiles }: OutboxEntry,
  now: number,
): Upload | undefined {
  const reusableFiles = uploadedFiles.filter(
    ({ uploadedAt }) => now - uploadedAt < UPLOAD_REUSE_MS,
  );
  return write.uploads.find(({ uri }) => !reusableFiles.some((file) => file.uri === uri));
}

/** The entries that the app lists and counts as the user's unsent changes. */
export function listUserEntries(entries: OutboxEntry[]): OutboxEntry[] {
  return entries.filter(({ write }) => !write.isSilent);
}
