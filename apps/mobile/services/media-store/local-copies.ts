import { CallableError } from '@crosspaws/domain/core/errors';
import type { MediaSize } from '@crosspaws/domain/media/media';
import { getSizedPath } from '@crosspaws/domain/media/media-url';
import { difference } from 'es-toolkit/array/difference';
import { toCallableError } from '../../lib/firebase/errors';
import type { FileCache, FileService } from '../files/file-service';
import { runTransfer } from './run-transfer';

/** Resolves to null when the user may not read the file. */
type SignRead = (url: string, size: MediaSize) => Promise<string | null>;

/** The owner and the file name. A signature is no part of it, so it never expires. */
function getCacheName(url: string, size: MediaSize): string {
  return getSizedPath(url, size).split('/').slice(-2).join('_');
}

async function clearCache(cache: FileCache): Promise<void> {
  for (const name of await cache.listNames()) await cache.removeFile(name);
}

/** The copies on this phone of files that need a signed read. */
export function createLocalCopies(files: FileService, signRead: SignRead) {
  const { temporaryCache, persistentCache } = files;
  const pendingUrisByName = new Map<string, Promise<string>>();
  let downloadController = new AbortController();

  async function findCopy(name: string): Promise<string | null> {
    return (await persistentCache.findFile(name)) ?? temporaryCache.findFile(name);
  }

  async function downloadFile(url: string, size: MediaSize, signal: AbortSignal): Promise<string> {
    const readUrl = await signRead(url, size);
    if (readUrl === null) throw new CallableError('not-found');
    return runTransfer((options) => files.downloadFile(readUrl, options), signal);
  }

  function addLocalCopy(url: string, size: MediaSize, sourceUri: string): Promise<string> {
    return temporaryCache.addFile(getCacheName(url, size), sourceUri);
  }

  async function findOrDownloadCopy(url: string, size: MediaSize): Promise<string> {
    const { signal } = downloadController;
    const copyUri = await findCopy(getCacheName(url, size));
    if (copyUri !== null) return copyUri;
    const downloadUri = await downloadFile(url, size, signal);
    return addLocalCopy(url, size, downloadUri).finally(() => files.deleteFile(downloadUri));
  }

  function fetchLocalCopy(url: string, size: MediaSize): Promise<string> {
    const name = getCacheName(url, size);
    const pendingUri =
      pendingUrisByName.get(name) ??
      findOrDownloadCopy(url, size).finally(() => pendingUrisByName.delete(name));
    pendingUrisByName.set(name, pendingUri);
    return pendingUri;
  }

  async function readFile(url: string, signal: AbortSignal): Promise<Uint8Array> {
    const copyUri = await findCopy(getCacheName(url, 'full'));
    if (copyUri !== null) return files.readBytes(copyUri);
    const downloadUri = await downloadFile(url, 'full', signal);
    return files.readBytes(downloadUri).finally(() => files.deleteFile(downloadUri));
  }

  async function persistCopy(url: string, signal: AbortSignal): Promise<void> {
    const name = getCacheName(url, 'full');
    if (signal.aborted || (await persistentCache.findFile(name)) !== null) return;
    const copyUri = await fetchLocalCopy(url, 'full');
    if (signal.aborted) return;
    await persistentCache.addFile(name, copyUri);
  }

  async function setOfflineFiles(urls: string[], signal: AbortSignal): Promise<void> {
    const names = urls.map((url) => getCacheName(url, 'full'));
    for (const name of difference(await persistentCache.listNames(), names)) {
      await temporaryCache.removeFile(name);
      await persistentCache.removeFile(name);
    }
    for (const url of urls) {
      await persistCopy(url, signal).catch((error: unknown) => {
        // Another phone can remove a file before this one has received the record's change.
        if (toCallableError(error).code !== 'not-found') throw error;
      });
    }
  }

  async function deleteLocalCopies(): Promise<void> {
    downloadController.abort();
    downloadController = new AbortController();
    await Promise.all([clearCache(temporaryCache), clearCache(persistentCache)]);
  }

  return { addLocalCopy, fetchLocalCopy, readFile, setOfflineFiles, deleteLocalCopies };
}
