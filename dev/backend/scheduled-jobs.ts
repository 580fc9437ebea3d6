import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { createHandlers } from '@crosspaws/functions/create-functions';
import type { BackendAddresses } from './addresses';
import { connectAdmin } from './admin';
import { createDevServices } from './dev-services';
import type { Log } from './log';

/**
 * The emulator never fires `onSchedule`, so this process runs every job once a minute, regardless
 * of its schedule. Returns a function that stops the timer.
 */
export function startScheduledJobs(addresses: BackendAddresses, log: Log): () => void {
  connectAdmin(addresses);
  const services = createDevServices(addresses);
  const { jobs } = createHandlers(() => services);

  function runAllJobs(): void {
    for (const job of jobs) job.runJob().catch((error: unknown) => log(`[jobs] ${String(error)}`));
  }

  const timer = setInterval(runAllJobs, MINUTE_MS);
  return () => clearInterval(timer);
}
