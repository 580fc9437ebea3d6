import { createHmac } from 'node:crypto';
import { defineCollection } from '@crosspaws/domain/core/collection';
import type { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';

/** The one valid code of an address. `id` is the keyed hash of that address. */
const codeRecordSchema = z.object({
  id: z.string(),
  codeHash: z.string(),
  attemptCount: z.number(),
  /** Both the code's expiry and the field of the collection's TTL policy. */
  deleteAt: z.custom<Timestamp>(),
});

const codeRecordCollection = defineCollection('signInCodes', codeRecordSchema);

// A plain hash of six digits could be reversed by trying all of them.
function hashWithKey({ signInCodeKey }: ServerContext, values: string[]): string {
  return createHmac('sha256', signInCodeKey).update(JSON.stringify(values)).digest('hex');
}

export function hashCode(context: ServerContext, email: string, code: string): string {
  return hashWithKey(context, [email, code]);
}

export function getCodeRecordRef(context: ServerContext, email: string) {
  return getDocumentRef(context.db, codeRecordCollection, hashWithKey(context, [email]));
}
