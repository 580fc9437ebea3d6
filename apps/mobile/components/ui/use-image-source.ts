import type { MediaSize } from '@crosspaws/domain/media/media';
import { getSizedPath } from '@crosspaws/domain/media/media-url';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/core/use-services';
import { toCallableError } from '../../lib/firebase/errors';
import { isLocalUri } from '../../lib/media/local-uri';
import { useSessionStore } from '../../stores/session-store';

/**
 * `uri` is null when the image cannot be shown, and undefined while a private one is fetched. A
 * failure lasts until `url` changes or the connection returns.
 */
export function useImageSource(url: string, size: MediaSize) {
  const { mediaStore, errorReporter } = useServices();
  const [localCopy, setLocalCopy] = useState<{ url: string; uri: string }>();
  const [failedUrl, setFailedUrl] = useState<string>();
  const isLocal = isLocalUri(url);
  const storedFile = isLocal || url === '' ? null : mediaStore.parseUrl(url);
  const hasFailed = url === failedUrl;
  const needsLocalCopy = storedFile?.isPrivate === true && !hasFailed;

  useEffect(() => {
    if (!needsLocalCopy) return;
    let isCurrent = true;
    mediaStore.fetchLocalCopy(url, size).then(
      (uri) => isCurrent && setLocalCopy({ url, uri }),
      (error: unknown) => {
        if (toCallableError(error).code === 'unexpected') errorReporter.report(error);
        if (isCurrent) setFailedUrl(url);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [needsLocalCopy, url, size, mediaStore, errorReporter]);

  useEffect(() => {
    if (!hasFailed) return;
    return useSessionStore.subscribe(({ isOnline }, previousState) => {
      if (isOnline && !previousState.isOnline) setFailedUrl(undefined);
    });
  }, [hasFailed]);

  function getUri(): string | null | undefined {
    if (hasFailed) return null;
    if (isLocal) return url;
    if (!storedFile) return null;
    if (!storedFile.isPrivate) return getSizedPath(url, size);
    return localCopy?.url === url ? localCopy.uri : undefined;
  }

  return { uri: getUri(), markFailed: () => setFailedUrl(url) };
}
