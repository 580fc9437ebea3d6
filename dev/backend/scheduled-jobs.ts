import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { z } from 'zod';
import { getFunctionUrl, type BackendAddresses } from './addresses';
import { fetchOrThrow } from './dev-server-client';
import type { Log } from './log';

export async function listScheduledJobs(addresses: BackendAddresses): Promise<string[]> {
  const response = await fetchOrThrow(getFunctionUrl(addresses, 'scheduled-jobs'));
  return z.array(z.string()).parse(await response.json());
}

async function runScheduledJob(addresses: BackendAddresses, name: string): Promise<void> {
  await fetchOrThrow(getFunctionUrl(addresses, name), { method: 'POST' });
}

/**
 * The emulator never fires `onSchedule`, so this runs every job once a minute, regardless of its
 * schedule. Returns a function that stops the timer.
 */
export function startScheduledJobs(addresses: BackendAddresses, log: Log): () => void {
  function logError(error: unknown): void {
    log(`[jobs] ${String(error)}`);
  }

  async function runAllJobs(): Promise<void> {
    for (const name of await listScheduledJobs(addresses)) {
      await runScheduledJob(addresses, name).catch(logError);
    }
  }

  const timer = setInterval(() => runAllJobs().catch(logError), MINUTE_MS);
  return () => clearInterval(timer);
}
