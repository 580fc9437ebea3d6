import { useQuery, skipToken } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { toCallableError } from '../../lib/firebase/errors';
import { reportIfUnexpected } from '../../lib/offline/user-context';
import { useSessionStore } from '../../stores/session-store';
import type { LoadState } from '../core/use-listener';
import { useSession } from '../core/use-session';

interface RequestOptions<T> {
  /** Compared by value. A change sends the request again. */
  key: unknown[];
  /** A change also sends the request again, but the previous result stays until the reply. */
  revision?: unknown;
  /** Null sends nothing. */
  fetchResult: (() => Promise<T>) | null;
  /** How long a result is reused for the same key. */
  maxAgeMs: number;
  refreshIntervalMs?: number;
}

function getStatus(hasResult: boolean, errorCode: LoadState['errorCode']): LoadState['status'] {
  if (hasResult) return 'ready';
  if (errorCode === 'unavailable') return 'offline';
  return errorCode ? 'error' : 'loading';
}

/** A cached read from a callable. It fails at once offline, and repeats on reconnection. */
export function useRequest<T>({
  key,
  revision = null,
  fetchResult,
  maxAgeMs,
  refreshIntervalMs,
}: RequestOptions<T>) {
  const session = useSession();
  const isOnline = useSessionStore((state) => state.isOnline);

  function reportFailure(error: unknown): never {
    reportIfUnexpected(session, error);
    throw error;
  }

  const { data, error, refetch } = useQuery<T>({
    queryKey: [...key, revision],
    placeholderData: (previousResult, previousQuery) =>
      isEqual(previousQuery?.queryKey.slice(0, -1), key) ? previousResult : undefined,
    queryFn: fetchResult ? () => fetchResult().catch(reportFailure) : skipToken,
    enabled: isOnline,
    networkMode: 'always',
    retry: false,
    staleTime: maxAgeMs,
    gcTime: maxAgeMs,
    refetchInterval: refreshIntervalMs,
  });

  function getErrorCode(): LoadState['errorCode'] {
    if (data !== undefined) return null;
    if (!isOnline) return 'unavailable';
    return error && toCallableError(error).code;
  }

  const errorCode = getErrorCode();
  const loadState: LoadState = {
    status: getStatus(data !== undefined, errorCode),
    errorCode,
    isStale: !isOnline,
    retryLoad: () => void refetch(),
  };
  return { result: data ?? null, loadState };
}
