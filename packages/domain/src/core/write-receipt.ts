import { z } from 'zod';
import { defineCollection } from './collection';
import { idSchema, joinIds } from './fields';
import { DAY_MS } from './time';

const RECEIPT_LIFETIME_MS = 180 * DAY_MS;

/** A receipt records that a write has committed, so that its retry changes nothing. */
export const writeReceiptCollection = defineCollection(
  'writeReceipts',
  z.object({ id: z.string(), ownerId: idSchema }),
);

/** A document is created once, so its location identifies the creation. */
export function getCreationWriteId(path: string, documentId: string): string {
  return joinIds(path, documentId);
}

export function buildWriteReceipt(uid: string, writeId: string, now: number) {
  return { id: joinIds(uid, writeId), ownerId: uid, deleteAt: new Date(now + RECEIPT_LIFETIME_MS) };
}
