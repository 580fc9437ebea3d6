import { Mutex } from 'es-toolkit/promise/mutex';

/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createSerialQueue() {
  const mutex = new Mutex();
  return async function runSerially<T>(task: () => Promise<T>): Promise<T> {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
