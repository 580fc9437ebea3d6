import { z } from 'zod';
import { defineCollection } from '../core/collection';
import type { Contract } from '../core/contract';
import {
  compositeIdSchema,
  createOptionalTextSchema,
  idSchema,
  timestampSchema,
} from '../core/fields';
import { HOUR_MS } from '../core/time';

export const MAX_SEEN_TEXT_LENGTH = 4000;

export const abuseReasonSchema = z.enum([
  'harassment',
  'animal-harm',
  'scam',
  'inappropriate',
  'privacy',
  'other',
]);

export const abuseReportDetailsSchema = z.object({
  reason: abuseReasonSchema,
  note: createOptionalTextSchema(1000),
});

export const reportTargetSchema = z.object({
  /** The owner whom the reporter's app shows as the author. Null for anonymous content. */
  ownerId: idSchema.nullable(),
  collectionPath: z.string().regex(/^[A-Za-z]{1,40}$/),
  documentId: compositeIdSchema,
});

/** The part of a report that its reporter reads, so that each of their phones hides the content. */
const reportReceiptSchema = z.object({
  id: idSchema,
  reporterId: idSchema,
  ...reportTargetSchema.shape,
  createdAt: timestampSchema,
});

export type ReportReceipt = z.infer<typeof reportReceiptSchema>;
export type AbuseReportDetails = z.infer<typeof abuseReportDetailsSchema>;
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportReceiptCollection = defineCollection('reportReceipts', reportReceiptSchema);

/** The reply is the same whether the target is readable, hidden from the caller or absent. */
export const reportAbuseContract = {
  name: 'reportAbuse',
  input: z.strictObject({
    id: idSchema,
    ...reportTargetSchema.shape,
    ...abuseReportDetailsSchema.shape,
    /** The phone's copy of the content, which its author can edit or delete before the call. */
    seenText: createOptionalTextSchema(MAX_SEEN_TEXT_LENGTH).optional(),
  }),
  output: z.void(),
  rateLimit: { maxCount: 30, windowMs: HOUR_MS },
} satisfies Contract;
