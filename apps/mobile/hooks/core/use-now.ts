import { SECOND_MS } from '@crosspaws/domain/core/time';
import { useEffect, useState } from 'react';
import { useClockStore } from '../../stores/clock-store';

const DEFAULT_INTERVAL_MS = 30 * SECOND_MS;

/** The server's time in epoch milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const [deviceTime, setDeviceTime] = useState(Date.now);
  const offsetMs = useClockStore((state) => state.offsetMs);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return deviceTime + offsetMs;
}
