import { defineCollection } from '@crosspaws/domain/core/collection';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { idSchema, timestampSchema } from '@crosspaws/domain/core/fields';
import {
  pushTokenSchema,
  type registerPushTokenContract,
  type removePushTokenContract,
} from '@crosspaws/domain/notifications/push-token';
import { chunk, flatMapAsync } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { CallerContext, ServerContext } from '../core/context';
import {
  deleteMatches,
  getCollection,
  getDocumentRef,
  listData,
  queryByField,
  MAX_IN_FILTER_LENGTH,
} from '../core/firestore';
import { hashText } from '../core/hash';

const MAX_DEVICE_COUNT = 10;
/** Firebase Authentication's limit for one `getUsers` call. */
const MAX_USER_LOOKUP_COUNT = 100;

/** Server-only. `id` is the hash of `value`, so a device belongs to one account. */
const storedPushTokenSchema = pushTokenSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  registeredAt: timestampSchema,
  /** The start of the session that registered the device. */
  signedInAt: timestampSchema,
});

export type StoredPushToken = z.infer<typeof storedPushTokenSchema>;

export const pushTokenCollection = defineCollection('pushTokens', storedPushTokenSchema);

/** Past `MAX_DEVICE_COUNT`, the caller's least recently registered device is removed. */
export async function registerPushToken(
  { db, uid, now, signedInAt }: CallerContext,
  { value, platform }: InputOf<typeof registerPushTokenContract>,
): Promise<void> {
  const tokens = getCollection(db, pushTokenCollection);
  const id = hashText(value);

  await db.runTransaction(async (transaction) => {
    const evictedTokens = listData(await transaction.get(tokens.where('ownerId', '==', uid)))
      .filter((token) => token.id !== id)
      .sort((first, second) => second.registeredAt - first.registeredAt)
      .slice(MAX_DEVICE_COUNT - 1);
    for (const token of evictedTokens) transaction.delete(tokens.doc(token.id));
    transaction.set(tokens.doc(id), {
      id,
      ownerId: uid,
      value,
      platform,
      registeredAt: now,
      signedInAt,
    });
  });
}

export async function removePushToken(
  { db }: ServerContext,
  { value }: InputOf<typeof removePushTokenContract>,
): Promise<void> {
  await getDocumentRef(db, pushTokenCollection, hashText(value)).delete();
}

export function removeAllPushTokens(db: Firestore, ownerId: string): Promise<void> {
  return deleteMatches(queryByField(db, pushTokenCollection, 'ownerId', ownerId));
}

export function listPushTokens(db: Firestore, ownerIds: string[]): Promise<StoredPushToken[]> {
  const tokens = getCollection(db, pushTokenCollection);
  return flatMapAsync(chunk(ownerIds, MAX_IN_FILTER_LENGTH), async (filterValues) =>
    listData(await tokens.where('ownerId', 'in', filterValues).get()),
  );
}

/**
 * Leaves out the devices of revoked sessions. A password change through the Auth API revokes them
 * without running any of our code, so only Firebase Authentication knows.
 */
export async function listActivePushTokens(
  { db, auth }: ServerContext,
  ownerIds: string[],
): Promise<StoredPushToken[]> {
  const tokens = await listPushTokens(db, ownerIds);
  return flatMapAsync(chunk(tokens, MAX_USER_LOOKUP_COUNT), async (tokenBatch) => {
    const { users } = await auth.getUsers(tokenBatch.map(({ ownerId }) => ({ uid: ownerId })));
    return tokenBatch.filter(({ ownerId, signedInAt }) => {
      const revocationTime = users.find(({ uid }) => uid === ownerId)?.tokensValidAfterTime;
      return revocationTime === undefined || signedInAt >= Date.parse(revocationTime);
    });
  });
}
