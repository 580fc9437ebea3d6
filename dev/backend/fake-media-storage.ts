import { MINUTE_MS } from '@crosspaws/domain/core/time';
import type { MediaStorage } from '@crosspaws/functions/core/services';
import { createMediaKey, parseMediaUrl } from '@crosspaws/functions/media/media-key';
import { fetchOrThrow } from './dev-server-client';
import { signMediaRequest } from './media-signature';

const SIGNATURE_LIFETIME_MS = 15 * MINUTE_MS;

function presignUrl(url: string, method: string, contentType = '', sizeBytes = 0): string {
  const expiresAt = Date.now() + SIGNATURE_LIFETIME_MS;
  const path = new URL(url).pathname;
  const signature = signMediaRequest({ method, path, contentType, sizeBytes, expiresAt });
  return `${url}?expiresAt=${expiresAt}&signature=${signature}`;
}

async function deleteUrl(url: string): Promise<void> {
  await fetchOrThrow(presignUrl(url, 'DELETE'), { method: 'DELETE' });
}

/** Signs requests for the in-memory store that `createMediaRoutes` serves at `baseUrl`. */
export function createFakeMediaStorage(baseUrl: string): MediaStorage {
  return {
    async createUpload(ownerId, { contentType, sizeBytes }) {
      const url = `${baseUrl}/${createMediaKey(ownerId, contentType)}`;
      const uploadUrl = presignUrl(url, 'PUT', contentType, sizeBytes);
      return { url, uploadUrl, headers: { 'content-type': contentType } };
    },
    getOwnerId: (url) => parseMediaUrl(baseUrl, url)?.ownerId ?? null,
    remove: deleteUrl,
    removeOwnerFiles: (ownerId) => deleteUrl(`${baseUrl}/${ownerId}`),
  };
}
