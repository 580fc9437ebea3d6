import { CallableError } from '@crosspaws/domain/core/errors';
import { randomUUID } from 'expo-crypto';
import { File, Paths, type Directory } from 'expo-file-system';
import type { FileCache } from './file-service';

export function createPhoneFileCache(directory: Directory): FileCache {
  return {
    async findFile(name) {
      const file = new File(directory, name);
      return file.exists ? file.uri : null;
    },

    async addFile(name, sourceUri) {
      const source = new File(sourceUri);
      if (Paths.availableDiskSpace < source.size) throw new CallableError('storage-full');
      const partialCopy = new File(Paths.cache, randomUUID());
      await source.copy(partialCopy);
      directory.create({ idempotent: true });
      const file = new File(directory, name);
      await partialCopy.move(file, { overwrite: true });
      return file.uri;
    },

    async listNames() {
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },

    async removeFile(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
  };
}
