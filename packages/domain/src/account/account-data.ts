import { z } from 'zod';
import { FREQUENT_RATE_LIMIT, type Contract } from '../core/contract';
import { idSchema, timestampSchema } from '../core/fields';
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

/** Usable signed out, since Authentication reports a deleted account and a revoked session alike. */
export const checkAccountDeletionContract = {
  name: 'checkAccountDeletion',
  input: z.strictObject({ uid: idSchema }),
  output: z.object({ isDeleted: z.boolean() }),
  rateLimit: FREQUENT_RATE_LIMIT,
} satisfies Contract;
