import { SECOND_MS } from '@crosspaws/domain/core/time';

const TIMEOUT_MS = 20 * SECOND_MS;

export async function fetchStatus(url: string, request?: RequestInit): Promise<number> {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) });
  await response.body?.cancel();
  return response.status;
}
