import type { MediaSize } from '@crosspaws/domain/media/media';
import { getSizedPath } from '@crosspaws/domain/media/media-url';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/core/use-services';
import { toCallableError } from '../../lib/firebase/errors';
import { isLocalUri } from '../../lib/media/local-uri';
import { useSessionStore } from '../../stores/session-store';

/** Offline, a list may have cached a photo's thumbnail but not its larger sizes. */
const FALLBACK_SIZES: Record<MediaSize, MediaSize[]> = {
  full: ['medium', 'small'],
  medium: ['small'],
  small: [],
};

/**
 * `uri` is null when the image cannot be shown, and undefined while a private one is fetched. A
 * failure lasts until `url` changes or the connection returns.
 */
export function useImageSource(url: string, preferredSize: MediaSize) {
  const { mediaStore, errorReporter } = useServices();
  const [localCopy, setLocalCopy] = useState<{ url: string; uri: string }>();
  const [failure, setFailure] = useState<{ url: string; count: number }>();
  const isLocal = isLocalUri(url);
  const storedFile = isLocal || url === '' ? null : mediaStore.parseUrl(url);
  const isPrivate = storedFile?.isPrivate === true;
  const failureCount = failure?.url === url ? failure.count : 0;
  const size = [preferredSize, ...(isLocal ? [] : FALLBACK_SIZES[preferredSize])].at(failureCount);

  useEffect(() => {
    if (!isPrivate || !size) return;
    let isCurrent = true;
    mediaStore.fetchLocalCopy(url, size).then(
      (uri) => isCurrent && setLocalCopy({ url, uri }),
      (error: unknown) => {
        if (toCallableError(error).code === 'unexpected') errorReporter.report(error);
        if (isCurrent) setFailure({ url, count: failureCount + 1 });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [isPrivate, url, size, failureCount, mediaStore, errorReporter]);

  useEffect(() => {
    if (failureCount === 0) return;
    return useSessionStore.subscribe(({ isOnline }, previousState) => {
      if (isOnline && !previousState.isOnline) setFailure(undefined);
    });
  }, [failureCount]);

  function getUri(): string | null | undefined {
    if (!size) return null;
    if (isLocal) return url;
    if (!storedFile) return null;
    if (!storedFile.isPrivate) return getSizedPath(url, size);
    return localCopy?.url === url ? localCopy.uri : undefined;
  }

  return { uri: getUri(), markFailed: () => setFailure({ url, count: failureCount + 1 }) };
}
