import { SECOND_MS } from '@crosspaws/domain/core/time';
import {
  createMediaStorage,
  type Bucket,
  type MediaStorage,
} from '@crosspaws/functions/media/media-storage';
import { z } from 'zod';
import { fetchOrThrow } from './dev-server-client';
import { signMediaRequest } from './media-signature';

const REQUEST_LIFETIME_S = 60;
const LIST_PAGE_SIZE = 200;
const NO_CONTENT = { contentType: '', sizeBytes: 0 };

function presignUrl(url: string, method: string, lifetimeS: number, content = NO_CONTENT): string {
  const expiresAt = Date.now() + lifetimeS * SECOND_MS;
  const path = new URL(url).pathname;
  const signature = signMediaRequest({ ...content, method, path, expiresAt });
  return `${url}?expiresAt=${expiresAt}&signature=${signature}`;
}

function createFakeBucket(bucketUrl: string): Bucket {
  return {
    async signUpload(key, content, lifetimeS) {
      return presignUrl(`${bucketUrl}/${key}`, 'PUT', lifetimeS, content);
    },
    async signRead(key, lifetimeS) {
      return presignUrl(`${bucketUrl}/${key}`, 'GET', lifetimeS);
    },
    async deleteObject(key) {
      const url = presignUrl(`${bucketUrl}/${key}`, 'DELETE', REQUEST_LIFETIME_S);
      await fetchOrThrow(url, { method: 'DELETE' });
    },
    async listKeys(prefix, afterKey = '') {
      const url = presignUrl(bucketUrl, 'GET', REQUEST_LIFETIME_S);
      const response = await fetchOrThrow(`${url}&prefix=${encodeURIComponent(prefix)}`);
      const keys = z.array(z.string()).parse(await response.json());
      return keys
        .filter((key) => key > afterKey)
        .sort()
        .slice(0, LIST_PAGE_SIZE);
    },
  };
}

/** Signs requests for the in-memory buckets that `createMediaRoutes` serves at `baseUrl`. */
export function createFakeMediaStorage(baseUrl: string): MediaStorage {
  return createMediaStorage(
    baseUrl,
    createFakeBucket(baseUrl),
    createFakeBucket(`${baseUrl}/private`),
  );
}
