import { defineCollection } from '@crosspaws/domain/core/collection';
import { idSchema, timestampSchema } from '@crosspaws/domain/core/fields';
import {
  abuseReportDetailsSchema,
  reportTargetSchema,
} from '@crosspaws/domain/moderation/abuse-report';
import { z } from 'zod';

/** A copy of the reported content, which outlasts its edit or deletion. It holds no coordinate. */
const evidenceSchema = z.object({
  /** Read from the content itself, unlike the report's `ownerId`, which the reporter supplied. */
  authorId: idSchema,
  texts: z.array(z.string()),
  photoUrls: z.array(z.string()),
});

/** Server-only. */
const abuseReportSchema = z.object({
  id: idSchema,
  reporterId: idSchema,
  ...reportTargetSchema.shape,
  ...abuseReportDetailsSchema.shape,
  /** Null when the content was absent or not readable by the reporter. */
  evidence: evidenceSchema.nullable(),
  /** Supplied by the reporter's app, so it proves nothing. */
  seenText: z.string().optional(),
  /** True until a mail has told the operator of the report. */
  isMailPending: z.boolean().default(false),
  /** Every id that the report names, so that one query finds it when an account is deleted. */
  referencedIds: z.array(idSchema),
  status: z.enum(['open', 'resolved']),
  createdAt: timestampSchema,
});

export type AbuseReport = z.infer<typeof abuseReportSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;

export const abuseReportCollection = defineCollection('abuseReports', abuseReportSchema);
