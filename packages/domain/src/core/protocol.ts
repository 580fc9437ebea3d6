import { z } from 'zod';
import { STANDARD_RATE_LIMIT, type Contract } from './contract';
import { idSchema } from './fields';

/** What this app sends with every call. Increment it when a contract, a rule or a schema changes. */
export const API_VERSION = 2;

/** The server answers an older `apiVersion` with `update-required`. */
export const MIN_API_VERSION = 2;

export const callRequestSchema = z.object({
  apiVersion: z.number(),
  input: z.unknown(),
  /** Identifies a queued write. The server skips one that it has already completed. */
  writeId: idSchema.optional(),
});

export const callReplySchema = z.object({ output: z.unknown(), serverTime: z.number() });

export type CallRequest = z.infer<typeof callRequestSchema>;
export type CallReply = z.infer<typeof callReplySchema>;

/** Does only what every call does: it checks the version and the session, and returns the time. */
export const checkSessionContract = {
  name: 'checkSession',
  input: z.strictObject({}),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
