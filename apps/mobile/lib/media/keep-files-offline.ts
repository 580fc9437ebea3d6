import { MINUTE_MS } from '@crosspaws/domain/core/time';
import type { MediaStore } from '../../services/media-store/media-store';
import type { Services } from '../../services/services';
import { toCallableError } from '../firebase/errors';

const RETRY_DELAY_MS = MINUTE_MS;

interface Dependencies extends Pick<Services, 'errorReporter'> {
  mediaStore: Pick<MediaStore, 'parseUrl' | 'setOfflineFiles'>;
}

/** Downloads the stored files among `urls`, retrying after a failure. Returns the stop function. */
export function keepFilesOffline(
  { mediaStore, errorReporter }: Dependencies,
  urls: string[],
): () => void {
  const controller = new AbortController();
  const storedUrls = urls.filter((url) => mediaStore.parseUrl(url) !== null);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function downloadFiles(): void {
    mediaStore.setOfflineFiles(storedUrls, controller.signal).catch((error: unknown) => {
      if (controller.signal.aborted) return;
      const { code } = toCallableError(error);
      if (code === 'unexpected') errorReporter.report(error);
      // With a full disk, each retry would download a file only to discard it.
      else if (code !== 'storage-full') retryTimer = setTimeout(downloadFiles, RETRY_DELAY_MS);
    });
  }

  downloadFiles();
  return () => {
    controller.abort();
    clearTimeout(retryTimer);
  };
}
