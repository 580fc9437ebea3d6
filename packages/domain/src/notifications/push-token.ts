import { z } from 'zod';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';

/** An APNs device token or an FCM registration token. */
export const pushTokenSchema = z.strictObject({
  value: z
    .string()
    .max(1024)
    .regex(/^[!-~]+$/),
  platform: z.enum(['ios', 'android']),
});

/** Moves the device to the caller's account, whichever account had it before. */
export const registerPushTokenContract = {
  name: 'registerPushToken',
  input: pushTokenSchema,
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

/** Needs no session: only the device knows its token, and it may have signed out offline. */
export const removePushTokenContract = {
  name: 'removePushToken',
  input: pushTokenSchema.pick({ value: true }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
