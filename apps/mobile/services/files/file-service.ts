import type { ThumbnailSize } from '@crosspaws/domain/media/media';

export interface TransferOptions {
  signal: AbortSignal;
  /** Called whenever more bytes have been transferred. */
  onProgress: () => void;
}

/** A directory of files that are found by name. */
export interface FileCache {
  /** Resolves to the file's URI, or to null when it is absent. */
  findFile(name: string): Promise<string | null>;
  /** Copies `sourceUri`, and resolves to the copy's URI. A partial copy is never found. */
  addFile(name: string, sourceUri: string): Promise<string>;
  listNames(): Promise<string[]>;
  /** Succeeds when the file is already absent. */
  removeFile(name: string): Promise<void>;
}

/** A directory of text files that the system never purges. */
export interface TextDirectory extends Pick<FileCache, 'listNames' | 'removeFile'> {
  /** Resolves to null when the file is absent. */
  readText(name: string): Promise<string | null>;
  /** A partly written file is never read. */
  writeText(name: string, text: string): Promise<void>;
  removeDirectory(): Promise<void>;
}

export interface FileService {
  getSizeBytes(uri: string): Promise<number>;
  /** Reads the whole file, or its first `maxLength` bytes. */
  readBytes(uri: string, maxLength?: number): Promise<Uint8Array>;
  /** Copies a file out of the cache directory, which the system may purge. Returns the copy's URI. */
  copyToDocuments(uri: string): Promise<string>;
  /** The current URI of such a copy, which can change between launches. */
  resolveUri(uri: string): Promise<string>;
  /** Succeeds when the file is already absent. */
  deleteFile(uri: string): Promise<void>;
  /** Resolves to the URI of a new temporary image in the format of `uri`. */
  createThumbnail(uri: string, size: ThumbnailSize): Promise<string>;
  /** Sends the file with PUT. A network failure, an abort or a 5xx status throws `unavailable`. */
  uploadFile(
    uri: string,
    uploadUrl: string,
    headers: Record<string, string>,
    options: TransferOptions,
  ): Promise<void>;
  /** Resolves to the URI of a new temporary file. Throws `not-found` for 404, else `unavailable`. */
  downloadFile(url: string, options: TransferOptions): Promise<string>;
  /** The system may purge it when storage runs low. */
  temporaryCache: FileCache;
  persistentCache: FileCache;
  /** `path` is relative to the app's documents. The directory is created by its first write. */
  openTextDirectory(path: string): TextDirectory;
}
