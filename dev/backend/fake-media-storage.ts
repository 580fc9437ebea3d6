import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@crosspaws/domain/core/time';
import type { MediaStorage } from '@crosspaws/functions/core/services';
import { fetchOrThrow } from './dev-server-client';
import { signMediaRequest } from './media-signature';

const SIGNATURE_LIFETIME_MS = 15 * MINUTE_MS;
const FILE_EXTENSIONS = { 'image/jpeg': 'jpg', 'application/pdf': 'pdf' };
const KEY_PATTERN = /^([A-Za-z0-9-]+)\/[0-9a-f-]{36}\.(?:jpg|pdf)$/;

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
  const urlPrefix = `${baseUrl}/`;
  return {
    async createUpload(ownerId, { contentType, sizeBytes }) {
      const url = `${urlPrefix}${ownerId}/${randomUUID()}.${FILE_EXTENSIONS[contentType]}`;
      const uploadUrl = presignUrl(url, 'PUT', contentType, sizeBytes);
      return { url, uploadUrl, headers: { 'content-type': contentType } };
    },
    getOwnerId(url) {
      if (!url.startsWith(urlPrefix)) return null;
      return KEY_PATTERN.exec(url.slice(urlPrefix.length))?.[1] ?? null;
    },
    remove: deleteUrl,
    removeOwnerFiles: (ownerId) => deleteUrl(`${urlPrefix}${ownerId}`),
  };
}
