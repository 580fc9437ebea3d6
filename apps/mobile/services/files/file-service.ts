import type { ContentType } from '@crosspaws/domain/media/media';

export interface LocalFile {
  uri: string;
  contentType: ContentType;
}

export interface TransferOptions {
  signal: AbortSignal;
  /** Called whenever more bytes have been transferred. */
  onProgress: () => void;
}

export interface FileService {
  getSizeBytes(uri: string): Promise<number>;
  /** Copies a file out of the cache directory, which the system may purge. Returns the copy's URI. */
  copyToDocuments(uri: string): Promise<string>;
  /** Succeeds when the file is already absent. */
  deleteFile(uri: string): Promise<void>;
  /** Sends the file with PUT. A network failure, an abort or a 5xx status throws `unavailable`. */
  uploadFile(
    uri: string,
    uploadUrl: string,
    headers: Record<string, string>,
    options: TransferOptions,
  ): Promise<void>;
}
