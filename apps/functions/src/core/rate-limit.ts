import type { RateLimit } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { ServerContext } from './context';
import { hashText } from './hash';

/**
 * Counts one use of `key` in the current fixed window and throws `rate-limited` past `maxCount`.
 * Incrementing before reading needs no lock, and parallel calls can never exceed the limit.
 */
export async function enforceRateLimit(
  { db, now }: ServerContext,
  key: string,
  { maxCount, windowMs }: RateLimit,
): Promise<void> {
  const windowIndex = Math.floor(now / windowMs);
  const counterRef = db.collection('rateLimits').doc(hashText(`${key}/${windowMs}/${windowIndex}`));
  const deleteAt = Timestamp.fromMillis((windowIndex + 1) * windowMs);
  await counterRef.set({ count: FieldValue.increment(1), deleteAt }, { merge: true });
  const counter = await counterRef.get();
  if (counter.get('count') > maxCount) throw new CallableError('rate-limited');
}
