import { CallableError } from '@crosspaws/domain/core/errors';
import { MINUTE_MS } from '@crosspaws/domain/core/time';

/** A form that opens offline prefills a time that the app could not check against the server's. */
const MAX_CLOCK_SKEW_MS = 15 * MINUTE_MS;

/** Returns `timestamp` capped at `now`. Throws `date-in-future` beyond the allowed clock skew. */
export function requirePastTime(timestamp: number, now: number): number {
  if (timestamp > now + MAX_CLOCK_SKEW_MS) throw new CallableError('date-in-future');
  return Math.min(timestamp, now);
}
