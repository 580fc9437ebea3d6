import type { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from './time';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

export const STANDARD_RATE_LIMIT: RateLimit = { maxCount: 120, windowMs: MINUTE_MS };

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
