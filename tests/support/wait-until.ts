import { SECOND_MS } from '@crosspaws/domain/core/time';
import { setTimeout } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 30 * SECOND_MS;
const POLL_INTERVAL_MS = 50;

/** Retries `check` until it neither throws nor returns false, and resolves to its result. */
export async function waitUntil<T>(check: () => T | Promise<T>): Promise<T> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      const result = await check();
      if (result === false)
        throw new Error(`check still returns false after ${WAIT_TIMEOUT_MS} ms`);
      return result;
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
