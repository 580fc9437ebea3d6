import type { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from './time';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
  /**
   * Counts in the memory of each server instance instead of in Firestore. It costs no billed
   * operation, and admits up to `maxCount` per instance.
   */
  isPerInstance?: boolean;
}

export const STANDARD_RATE_LIMIT: RateLimit = { maxCount: 120, windowMs: MINUTE_MS };

/** For calls that a walk repeats, where a stored counter would cost more than the call itself. */
export const FREQUENT_RATE_LIMIT: RateLimit = { ...STANDARD_RATE_LIMIT, isPerInstance: true };

/** For calls that can notify many other owners. */
export const BROADCAST_RATE_LIMIT: RateLimit = { maxCount: 30, windowMs: HOUR_MS };

/** What the app and the server agree on for one callable. `name` is the deployed function's name. */
export interface Contract<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  name: string;
  input: Input;
  output: Output;
  rateLimit: RateLimit;
}

export type InputOf<C extends Contract> = z.output<C['input']>;
export type OutputOf<C extends Contract> = z.output<C['output']>;
