import type { RateLimit } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { memoize } from 'es-toolkit';
import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { lru } from 'tiny-lru';
import type { ServerContext } from './context';
import { hashText } from './hash';

const MAX_KNOWN_COUNTERS = 50_000;

/** By counter id. A count only grows, so each is a lower bound of the counter in that database. */
const getKnownCounts = memoize((_db: Firestore) => lru<number>(MAX_KNOWN_COUNTERS));

async function fetchCount(counterRef: DocumentReference): Promise<number> {
  const count = Number((await counterRef.get()).get('count') ?? 0);
  getKnownCounts(counterRef.firestore).set(counterRef.id, count);
  return count;
}

function assertWithinLimit(count: number, maxCount: number): void {
  if (count > maxCount) throw new CallableError('rate-limited');
}

/**
 * Adds `weight` to the count of `key` in the current fixed window, or throws `rate-limited` when
 * the sum would exceed `maxCount`. Refusing an exhausted key costs one read per instance and window.
 */
export async function enforceRateLimit(
  { db, now }: ServerContext,
  key: string,
  { maxCount, windowMs, isPerInstance }: RateLimit,
  weight = 1,
): Promise<void> {
  const windowIndex = Math.floor(now / windowMs);
  const counterId = hashText(`${key}/${windowMs}/${windowIndex}`);
  const knownCounts = getKnownCounts(db);
  const knownCount = knownCounts.get(counterId) ?? 0;
  assertWithinLimit(knownCount + weight, maxCount);
  if (isPerInstance) {
    knownCounts.set(counterId, knownCount + weight);
    return;
  }

  const counterRef = db.collection('rateLimits').doc(counterId);
  assertWithinLimit((await fetchCount(counterRef)) + weight, maxCount);
  const deleteAt = Timestamp.fromMillis((windowIndex + 1) * windowMs);
  await counterRef.set({ count: FieldValue.increment(weight), deleteAt }, { merge: true });
  // Parallel calls can all pass the first read. Reading again holds the limit without a lock.
  assertWithinLimit(await fetchCount(counterRef), maxCount);
}

/** Like `enforceRateLimit` for one day, but resolves to false instead of throwing. */
export async function consumeDailyQuota(
  context: ServerContext,
  key: string,
  maxCount: number,
): Promise<boolean> {
  try {
    await enforceRateLimit(context, key, { maxCount, windowMs: DAY_MS });
    return true;
  } catch (error) {
    if (error instanceof CallableError) return false;
    throw error;
  }
}
