import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { TextDirectory } from './file-service';
import { createPhoneFileCache } from './phone-file-cache';

export function openPhoneTextDirectory(path: string): TextDirectory {
  const directory = new Directory(Paths.document, path);
  const { listNames, removeFile } = createPhoneFileCache(directory);

  return {
    listNames,
    removeFile,

    async readText(name) {
      const file = new File(directory, name);
      return file.exists ? file.text() : null;
    },

    async writeText(name, text) {
      const partialFile = new File(Paths.cache, randomUUID());
      partialFile.write(text);
      directory.create({ idempotent: true, intermediates: true });
      await partialFile.move(new File(directory, name), { overwrite: true });
    },

    async removeDirectory() {
      if (directory.exists) directory.delete();
    },
  };
}
