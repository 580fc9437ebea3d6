import { z } from 'zod';
import type { Contract } from '../core/contract';
import { timestampSchema } from '../core/fields';
import { HOUR_MS } from '../core/time';

export const exportAccountDataContract = {
  name: 'exportAccountData',
  input: z.strictObject({}),
  output: z.object({
    formatVersion: z.literal(2),
    exportedAt: timestampSchema,
    email: z.string().nullable(),
    records: z.record(z.string(), z.array(z.unknown())),
    fileUrls: z.array(z.string()),
  }),
  rateLimit: { maxCount: 5, windowMs: HOUR_MS },
} satisfies Contract;

export const deleteAccountContract = {
  name: 'deleteAccount',
  input: z.strictObject({ isConfirmed: z.literal(true) }),
  output: z.void(),
  rateLimit: { maxCount: 10, windowMs: HOUR_MS },
} satisfies Contract;
