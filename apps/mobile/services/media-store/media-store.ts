import type { MediaKind } from '@crosspaws/domain/media/media';
import type { LocalFile } from '../files/file-service';

export interface MediaStore {
  /** Uploads `file` and returns its URL. Throws `unavailable` when it stalls or `signal` aborts. */
  put(file: LocalFile, kind: MediaKind, signal?: AbortSignal): Promise<string>;
  remove(url: string): Promise<void>;
  /** True only for URLs of the configured store. The app loads no other remote media. */
  isStoredUrl(url: string): boolean;
}
