import { z } from 'zod';
import { withErrorCode } from '../core/fields';

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .refine((email) => z.regexes.unicodeEmail.test(email), withErrorCode('invalid-email'));

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1).max(128) });

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(128);

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export type Credentials = z.infer<typeof signInSchema>;
