import { z } from 'zod';
import { LANGUAGES } from '../account/settings';
import type { Contract } from '../core/contract';
import { withErrorCode } from '../core/fields';
import { HOUR_MS, MINUTE_MS } from '../core/time';
import { emailSchema, newPasswordSchema } from './credentials';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** The digits of typed or pasted text, such as "123 456" or "Code: １２３４５６". */
export function extractCodeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export const codeSchema = z
  .string()
  .max(100)
  .overwrite(extractCodeDigits)
  .refine((digits) => digits.length === CODE_LENGTH, withErrorCode('incomplete-code'));

export const requestSignInCodeContract = {
  name: 'requestSignInCode',
  input: z.strictObject({ email: emailSchema, language: z.enum(LANGUAGES) }),
  output: z.void(),
  rateLimit: { maxCount: 30, windowMs: HOUR_MS },
} satisfies Contract;

/**
 * Proves the mailbox and starts a session. `newPassword` also sets the password and ends every other
 * session. The error `password-required` leaves the code valid and asks for `newPassword`.
 */
export const verifySignInCodeContract = {
  name: 'verifySignInCode',
  input: z.strictObject({
    email: emailSchema,
    code: codeSchema,
    newPassword: newPasswordSchema.nullish(),
  }),
  output: z.object({ customToken: z.string() }),
  rateLimit: { maxCount: 150, windowMs: HOUR_MS },
} satisfies Contract;
