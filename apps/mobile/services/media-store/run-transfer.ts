import { SECOND_MS } from '@crosspaws/domain/core/time';
import { debounce } from 'es-toolkit/function/debounce';
import type { TransferOptions } from '../files/file-service';

/** Long enough for a full socket buffer to drain on a slow link, during which nothing is reported. */
export const STALL_TIMEOUT_MS = 45 * SECOND_MS;

/** Aborts `transfer` when `signal` aborts, or when it reports no progress for `STALL_TIMEOUT_MS`. */
export async function runTransfer<T>(
  transfer: (options: TransferOptions) => Promise<T>,
  signal?: AbortSignal,
): Promise<T> {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  const restartStallTimer = debounce(abortTransfer, STALL_TIMEOUT_MS);
  if (signal?.aborted) abortTransfer();
  signal?.addEventListener('abort', abortTransfer);
  restartStallTimer();
  try {
    return await transfer({ signal: controller.signal, onProgress: restartStallTimer });
  } finally {
    restartStallTimer.cancel();
    signal?.removeEventListener('abort', abortTransfer);
  }
}
