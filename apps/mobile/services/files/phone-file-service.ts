import { CallableError } from '@crosspaws/domain/core/errors';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileService } from './file-service';

const UPLOAD_DIRECTORY_NAME = 'pending-uploads';

/** iOS can move the documents directory in an app update, so a stored copy is resolved by name. */
function resolveFile(uri: string): File {
  if (!uri.includes(`/${UPLOAD_DIRECTORY_NAME}/`)) return new File(uri);
  return new File(Paths.document, UPLOAD_DIRECTORY_NAME, Paths.basename(uri));
}

function resolveExistingFile(uri: string): File {
  const file = resolveFile(uri);
  if (!file.exists) throw new CallableError('not-found');
  return file;
}

function isRetryableStatus(status: number): boolean {
  return status >= 500 || status === 408 || status === 429;
}

export const phoneFileService: FileService = {
  async getSizeBytes(uri) {
    return resolveExistingFile(uri).size;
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

  async deleteFile(uri) {
    const file = resolveFile(uri);
    if (file.exists) file.delete();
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
};
