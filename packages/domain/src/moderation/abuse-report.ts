import { z } from 'zod';
import type { Contract } from '../core/contract';
import { compositeIdSchema, createOptionalTextSchema, idSchema } from '../core/fields';
import { HOUR_MS } from '../core/time';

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

/** The reported document and the owner whom the reporter's app shows as its author. */
export const reportTargetSchema = z.object({
  ownerId: idSchema,
  collectionPath: z.string().regex(/^[A-Za-z]{1,40}$/),
  documentId: compositeIdSchema,
});

export type AbuseReportDetails = z.infer<typeof abuseReportDetailsSchema>;
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** The reply is the same whether the target is readable, hidden from the caller or absent. */
export const reportAbuseContract = {
  name: 'reportAbuse',
  input: z.strictObject({
    id: idSchema,
    ...reportTargetSchema.shape,
    ...abuseReportDetailsSchema.shape,
  }),
  output: z.void(),
  rateLimit: { maxCount: 30, windowMs: HOUR_MS },
} satisfies Contract;
