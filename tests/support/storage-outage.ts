import type { CallerContext } from '@crosspaws/functions/core/context';
import { createCallerContext } from './server-context';

/** A context whose `mediaStorage.remove` rejects. The emulator's triggers keep working storage. */
export function createStorageOutageContext(uid: string): CallerContext {
  const context = createCallerContext(uid);
  const rejectRemoval = () => Promise.reject(new Error('The storage server is unreachable'));
  return { ...context, mediaStorage: { ...context.mediaStorage, remove: rejectRemoval } };
}
