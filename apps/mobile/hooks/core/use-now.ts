import { SECOND_MS } from '@crosspaws/domain/core/time';
import { useEffect, useState } from 'react';

const DEFAULT_INTERVAL_MS = 30 * SECOND_MS;

/** The current time in epoch milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
