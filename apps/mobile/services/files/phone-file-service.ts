import { CallableError } from '@crosspaws/domain/core/errors';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileService } from './file-service';
import { encodeThumbnail } from './image-encoder';
import { createPhoneFileCache } from './phone-file-cache';
import { openPhoneTextDirectory } from './phone-text-directory';

const UPLOAD_DIRECTORY_NAME = 'pending-uploads';
const MEDIA_DIRECTORY_NAME = 'media';

/** expo-file-system reports the status of a failed download only in its error message. */
const NOT_FOUND_PATTERN = /response has status:? 404/;

/** iOS can move the documents directory in an app update, so a stored copy is resolved by name. */
function resolveFile(uri: string): File {
  if (!uri.includes(`/${UPLOAD_DIRECTORY_NAME}/`)) return new File(uri);
  return new File(Paths.document, UPLOAD_DIRECTORY_NAME, Paths.basename(uri));
}

function resolveExistingFile(uri: string): File {
  const file = resolveFile(uri);
  if (!file.exists) throw new CallableError('file-missing');
  return file;
}

function isRetryableStatus(status: number): boolean {
  return status >= 500 || status === 408 || status === 429;
}

export const phoneFileService: FileService = {
  async getSizeBytes(uri) {
    return resolveExistingFile(uri).size;
  },

  async readBytes(uri, maxLength) {
    const file = resolveExistingFile(uri);
    if (maxLength === undefined) return file.bytes();
    const handle = file.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(Math.min(maxLength, file.size));
    } finally {
      handle.close();
    }
  },

  async copyToDocuments(uri) {
    const source = resolveExistingFile(uri);
    if (Paths.availableDiskSpace < source.size) throw new CallableError('storage-full');
    const directory = new Directory(Paths.document, UPLOAD_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const copy = new File(directory, `${randomUUID()}${source.extension}`);
    await source.copy(copy);
    return copy.uri;
  },

  async resolveUri(uri) {
    return resolveExistingFile(uri).uri;
  },

  async deleteFile(uri) {
    const file = resolveFile(uri);
    if (file.exists) file.delete();
  },

  createThumbnail(uri, size) {
    return encodeThumbnail(phoneFileService, uri, size);
  },

  async uploadFile(uri, uploadUrl, headers, options) {
    // iOS's default background session waits for a connection instead of failing.
    const { status } = await resolveExistingFile(uri)
      .upload(uploadUrl, { ...options, httpMethod: 'PUT', headers, sessionType: 'foreground' })
      .catch((cause: unknown) => {
        throw new CallableError('unavailable', { cause });
      });
    if (isRetryableStatus(status)) throw new CallableError('unavailable');
    if (status >= 300) throw new Error(`PUT to uploadUrl failed with status ${status}`);
  },

  async downloadFile(url, options) {
    const file = new File(Paths.cache, randomUUID());
    try {
      await File.downloadFileAsync(url, file, options);
      return file.uri;
    } catch (cause) {
      // Android leaves a partial file.
      if (file.exists) file.delete();
      const isAbsent = NOT_FOUND_PATTERN.test(String(cause));
      throw new CallableError(isAbsent ? 'not-found' : 'unavailable', { cause });
    }
  },

  temporaryCache: createPhoneFileCache(new Directory(Paths.cache, MEDIA_DIRECTORY_NAME)),
  persistentCache: createPhoneFileCache(new Directory(Paths.document, MEDIA_DIRECTORY_NAME)),
  openTextDirectory: openPhoneTextDirectory,
};
