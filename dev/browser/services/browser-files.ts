import { CallableError } from '@crosspaws/domain/core/errors';
import type { FileService } from '@crosspaws/mobile/services/files/file-service';

const CACHE_NAME = 'documents';

/** Cache Storage accepts only HTTP addresses as keys. */
function getCacheKey(uri: string): string {
  return `/documents/${encodeURIComponent(uri)}`;
}

/** An object URL is revoked by a reload, so the stored copy takes precedence. */
async function readBlob(uri: string): Promise<Blob> {
  const response = (await caches.match(getCacheKey(uri))) ?? (await fetch(uri));
  return response.blob();
}

export const browserFiles: FileService = {
  async getSizeBytes(uri) {
    return (await readBlob(uri)).size;
  },
  async copyToDocuments(uri) {
    const blob = await readBlob(uri);
    const copyUri = URL.createObjectURL(blob);
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(copyUri), new Response(blob));
    return copyUri;
  },
  async deleteFile(uri) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(uri));
    URL.revokeObjectURL(uri);
  },
  async uploadFile(uri, uploadUrl, headers, { signal }) {
    const body = await readBlob(uri);
    const response = await fetch(uploadUrl, { method: 'PUT', headers, body, signal }).catch(
      (cause: unknown) => {
        throw new CallableError('unavailable', { cause });
      },
    );
    if (response.status >= 500) throw new CallableError('unavailable');
    if (!response.ok) throw new Error(`The upload failed with status ${response.status}.`);
  },
};
