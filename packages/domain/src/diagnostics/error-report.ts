import { z } from 'zod';
import type { Contract } from '../core/contract';
import { HOUR_MS } from '../core/time';

export const MAX_ERROR_TEXT_LENGTH = { name: 100, message: 1000, stack: 4000 };

export const reportErrorContract = {
  name: 'reportError',
  input: z.strictObject({
    name: z.string().max(MAX_ERROR_TEXT_LENGTH.name),
    message: z.string().max(MAX_ERROR_TEXT_LENGTH.message),
    stack: z.string().max(MAX_ERROR_TEXT_LENGTH.stack),
    platform: z.string().min(1).max(20),
    appVersion: z.string().min(1).max(40),
  }),
  output: z.void(),
  rateLimit: { maxCount: 30, windowMs: HOUR_MS },
} satisfies Contract;
