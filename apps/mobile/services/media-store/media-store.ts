import type { MediaKind, MediaSize } from '@crosspaws/domain/media/media';
import type { MediaFile } from '@crosspaws/domain/media/media-url';

export interface MediaStore {
  /**
   * Uploads `file` with the thumbnails of its kind, and returns its URL. Throws `unavailable` when
   * the upload stalls or `signal` aborts.
   */
  put(file: { uri: string }, kind: MediaKind, signal?: AbortSignal): Promise<string>;
  remove(url: string): Promise<void>;
  /** Null for a URL outside the configured store. The app loads no other remote media. */
  parseUrl(url: string): MediaFile | null;
  /** The URI of a copy on this phone, downloaded once. Throws `not-found` without access. */
  fetchLocalCopy(url: string, size: MediaSize): Promise<string>;
  /** Like `fetchLocalCopy`, but resolves to the content and keeps no new copy. */
  readFile(url: string, signal: AbortSignal): Promise<Uint8Array>;
  /** Keeps exactly these files where the system does not purge them. */
  setOfflineFiles(urls: string[], signal: AbortSignal): Promise<void>;
  deleteLocalCopies(): Promise<void>;
}
