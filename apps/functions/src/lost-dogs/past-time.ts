import { CallableError } from '@crosspaws/domain/core/errors';
import { MINUTE_MS } from '@crosspaws/domain/core/time';

/** Forms prefill the phone's time, which can be ahead of the server's. */
const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;

/** Returns `timestamp` capped at `now`. Throws `date-in-future` beyond the allowed clock skew. */
export function requirePastTime(timestamp: number, now: number): number {
  if (timestamp > now + MAX_CLOCK_SKEW_MS) throw new CallableError('date-in-future');
  return Math.min(timestamp, now);
}
