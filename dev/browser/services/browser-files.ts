import { CallableError } from '@crosspaws/domain/core/errors';
import { encodeThumbnail } from '@crosspaws/mobile/services/files/image-encoder';
import type {
  FileCache,
  FileService,
  TextDirectory,
  TransferOptions,
} from '@crosspaws/mobile/services/files/file-service';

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

interface TransferRequest {
  method: 'GET' | 'PUT';
  url: string;
  headers?: Record<string, string>;
  body?: Blob;
}

/** Unlike `fetch`, `XMLHttpRequest` reports the progress of an upload. */
async function sendRequest(
  { method, url, headers = {}, body }: TransferRequest,
  { signal, onProgress }: TransferOptions,
): Promise<Blob> {
  const request = new XMLHttpRequest();
  request.open(method, url);
  request.responseType = 'blob';
  for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
  (body ? request.upload : request).addEventListener('progress', onProgress);
  signal.addEventListener('abort', () => request.abort());
  await new Promise((resolve) => {
    request.addEventListener('loadend', resolve);
    request.send(body);
    if (signal.aborted) request.abort();
  });

  const { status } = request;
  if (status === 0 || status >= 500) throw new CallableError('unavailable');
  if (status === 404) throw new CallableError('not-found');
  if (status >= 300) throw new Error(`${method} failed with status ${status}.`);
  return request.response;
}

function createFileCache(cacheName: string): FileCache {
  return {
    async findFile(name) {
      const response = await caches.match(`/${name}`, { cacheName });
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    async addFile(name, sourceUri) {
      const blob = await readBlob(sourceUri);
      const cache = await caches.open(cacheName);
      await cache.put(`/${name}`, new Response(blob));
      return URL.createObjectURL(blob);
    },
    async listNames() {
      const cache = await caches.open(cacheName);
      return (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(1));
    },
    async removeFile(name) {
      const cache = await caches.open(cacheName);
      await cache.delete(`/${name}`);
    },
  };
}

function openTextDirectory(cacheName: string): TextDirectory {
  return {
    ...createFileCache(cacheName),
    async readText(name) {
      const response = await caches.match(`/${name}`, { cacheName });
      return response ? response.text() : null;
    },
    async writeText(name, text) {
      const cache = await caches.open(cacheName);
      await cache.put(`/${name}`, new Response(text));
    },
    async removeDirectory() {
      await caches.delete(cacheName);
    },
  };
}

export const browserFiles: FileService = {
  async getSizeBytes(uri) {
    return (await readBlob(uri)).size;
  },
  async readBytes(uri, maxLength) {
    const blob = await readBlob(uri);
    return new Uint8Array(await blob.slice(0, maxLength).arrayBuffer());
  },
  async copyToDocuments(uri) {
    const blob = await readBlob(uri);
    const copyUri = URL.createObjectURL(blob);
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(copyUri), new Response(blob));
    return copyUri;
  },
  async resolveUri(uri) {
    return URL.createObjectURL(await readBlob(uri));
  },
  async deleteFile(uri) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(uri));
    URL.revokeObjectURL(uri);
  },
  createThumbnail: (uri, size) => encodeThumbnail(browserFiles, uri, size),
  async uploadFile(uri, uploadUrl, headers, options) {
    await sendRequest(
      { method: 'PUT', url: uploadUrl, headers, body: await readBlob(uri) },
      options,
    );
  },
  async downloadFile(url, options) {
    return URL.createObjectURL(await sendRequest({ method: 'GET', url }, options));
  },
  temporaryCache: createFileCache('temporary-media'),
  persistentCache: createFileCache('persistent-media'),
  openTextDirectory,
};
