import { z } from 'zod';
import { SECOND_MS } from '../core/time';

/** The custom claims that the server sets on an Auth user who has entered a mailed code. */
export const mailboxProofSchema = z.object({ provedEmail: z.string(), provedAt: z.number() });

export type MailboxProof = z.infer<typeof mailboxProofSchema>;

const provedTokenSchema = mailboxProofSchema.extend({ email: z.string(), auth_time: z.number() });

/**
 * Custom claims reach every token of their user. The proof therefore holds only for the proved
 * address, and only for a session that began after it. `firestore.rules` makes the same check.
 */
export function hasMailboxProof(tokenClaims: unknown): boolean {
  const { success, data } = provedTokenSchema.safeParse(tokenClaims);
  return success && data.provedEmail === data.email && data.auth_time * SECOND_MS >= data.provedAt;
}
