import { CallableError } from '@crosspaws/domain/core/errors';
import type {
  FileCache,
  FileService,
  TextDirectory,
} from '../../../apps/mobile/services/files/file-service';
import { createId } from '../ids';
import { readTestPhoto } from '../test-photo';

type FileContent = Uint8Array<ArrayBuffer>;

/** Files live in memory; uploads and downloads are real requests to the dev server. */
export function createTestFiles(
  isOnline: () => boolean,
  initialFiles: Record<string, FileContent> = {},
) {
  const contentByUri = new Map(Object.entries(initialFiles));

  function addFile(content: FileContent, directory = 'cache', name: string = createId()): string {
    const uri = `file:///${directory}/${name}`;
    contentByUri.set(uri, content);
    return uri;
  }

  function readFile(uri: string): Promise<FileContent> {
    const content = contentByUri.get(uri);
    return content ? Promise.resolve(content) : Promise.reject(new Error(`No file at ${uri}`));
  }

  async function deleteFile(uri: string): Promise<void> {
    contentByUri.delete(uri);
  }

  async function sendRequest(url: string, request: RequestInit): Promise<Response> {
    if (!isOnline()) throw new CallableError('unavailable');
    const response = await fetch(url, request).catch((cause: unknown) => {
      throw new CallableError('unavailable', { cause });
    });
    if (response.status === 404) throw new CallableError('not-found');
    if (!response.ok) throw new Error(`The transfer failed with status ${response.status}`);
    return response;
  }

  function createFileCache(directory: string): FileCache {
    const prefix = `file:///${directory}/`;
    return {
      findFile: async (name) => (contentByUri.has(prefix + name) ? prefix + name : null),
      addFile: async (name, sourceUri) => addFile(await readFile(sourceUri), directory, name),
      listNames: async () =>
        [...contentByUri.keys()]
          .filter((uri) => uri.startsWith(prefix))
          .map((uri) => uri.slice(prefix.length)),
      removeFile: (name) => deleteFile(prefix + name),
    };
  }

  function openTextDirectory(path: string): TextDirectory {
    const directory = `documents/${path}`;
    const cache = createFileCache(directory);
    return {
      ...cache,
      async readText(name) {
        const uri = await cache.findFile(name);
        return uri && Buffer.from(await readFile(uri)).toString();
      },
      async writeText(name, text) {
        addFile(Buffer.from(text), directory, name);
      },
      async removeDirectory() {
        await Promise.all((await cache.listNames()).map(cache.removeFile));
      },
    };
  }

  const service: FileService = {
    getSizeBytes: async (uri) => (await readFile(uri)).length,
    readBytes: async (uri, maxLength) => (await readFile(uri)).slice(0, maxLength),
    copyToDocuments: async (uri) => addFile(await readFile(uri), 'documents'),
    resolveUri: async (uri) => uri,
    deleteFile,
    createThumbnail: async () => addFile(readTestPhoto()),
    async uploadFile(uri, uploadUrl, headers, { signal }) {
      await sendRequest(uploadUrl, { method: 'PUT', headers, body: await readFile(uri), signal });
    },
    async downloadFile(url, { signal }) {
      const response = await sendRequest(url, { signal });
      return addFile(new Uint8Array(await response.arrayBuffer()));
    },
    temporaryCache: createFileCache('cache/media'),
    persistentCache: createFileCache('documents/media'),
    openTextDirectory,
  };

  return { service, addFile };
}
