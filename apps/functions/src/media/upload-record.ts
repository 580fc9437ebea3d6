import { defineCollection } from '@crosspaws/domain/core/collection';
import { idSchema, mediaUrlSchema, timestampSchema } from '@crosspaws/domain/core/fields';
import { UPLOAD_REUSE_MS } from '@crosspaws/domain/media/media';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { hashText } from '../core/hash';

/** An outbox has stopped relying on an upload long before the sweep can remove it. */
export const SWEEP_DELAY_MS = 3 * UPLOAD_REUSE_MS;

/** Server-only. Exists from the signing of an upload until the sweep has checked it. */
const uploadRecordSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  url: mediaUrlSchema,
  /** The signed lengths, which the quota has counted. */
  byteCounts: z.array(z.number()),
  /** Another copy of the same file. The sweep keeps both until a document holds one of them. */
  alternateUrl: mediaUrlSchema.nullable(),
  sweepAt: timestampSchema,
});

export type UploadRecord = z.infer<typeof uploadRecordSchema>;

export const uploadCollection = defineCollection('uploads', uploadRecordSchema);

export function getUploadRef(db: Firestore, url: string) {
  return getDocumentRef(db, uploadCollection, hashText(url));
}

/** Postpones the sweep of an upload that is already recorded. */
export async function scheduleSweep(
  { db, now }: ServerContext,
  upload: Omit<UploadRecord, 'id' | 'sweepAt'>,
): Promise<void> {
  const uploadRef = getUploadRef(db, upload.url);
  await uploadRef.set({ ...upload, id: uploadRef.id, sweepAt: now + SWEEP_DELAY_MS });
}
