import type { MediaSize } from '@crosspaws/domain/media/media';
import { createTestContext } from './server-context';

/** Asks the storage with the server's own signature, so it also sees private files. */
export async function isFileStored(url: string, size: MediaSize = 'full'): Promise<boolean> {
  const response = await fetch(await createTestContext().mediaStorage.signRead(url, size));
  await response.arrayBuffer();
  return response.ok;
}
