import { CallableError } from '@crosspaws/domain/core/errors';
import type { FileService } from '../../../apps/mobile/services/files/file-service';
import { createId } from '../ids';

type FileContent = Uint8Array<ArrayBuffer>;

/** Files live in memory; uploads are real requests to the dev server. */
export function createTestFiles(isOnline: () => boolean) {
  const contentByUri = new Map<string, FileContent>();

  function addFile(content: FileContent, directory = 'cache'): string {
    const uri = `file:///${directory}/${createId()}`;
    contentByUri.set(uri, content);
    return uri;
  }

  function readFile(uri: string): Promise<FileContent> {
    const content = contentByUri.get(uri);
    return content ? Promise.resolve(content) : Promise.reject(new Error(`No file at ${uri}`));
  }

  const service: FileService = {
    getSizeBytes: async (uri) => (await readFile(uri)).length,
    copyToDocuments: async (uri) => addFile(await readFile(uri), 'documents'),
    deleteFile(uri) {
      contentByUri.delete(uri);
      return Promise.resolve();
    },
    async uploadFile(uri, uploadUrl, headers, { signal }) {
      if (!isOnline()) throw new CallableError('unavailable');
      const body = await readFile(uri);
      const response = await fetch(uploadUrl, { method: 'PUT', headers, body, signal }).catch(
        (cause: unknown) => {
          throw new CallableError('unavailable', { cause });
        },
      );
      if (!response.ok) throw new Error(`The upload failed with status ${response.status}`);
    },
  };

  return { service, addFile };
}
