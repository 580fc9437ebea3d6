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

/** The Cloud Functions that serve callables. Each scales, and starts cold, on its own. */
export type CallableGroup = 'api' | 'presence' | 'routing';

export const DEFAULT_CALLABLE_GROUP: CallableGroup = 'api';

/** What the app and the server agree on for one callable, which is served at `<group>/<name>`. */
export interface Contract<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  name: string;
  /** Defaults to `DEFAULT_CALLABLE_GROUP`, the only group that the outbox calls. */
  group?: CallableGroup;
  input: Input;
  output: Output;
  rateLimit: RateLimit;
}

export type InputOf<C extends Contract> = z.output<C['input']>;
export type OutputOf<C extends Contract> = z.output<C['output']>;
