import { settingsCollection } from '@crosspaws/domain/account/settings';
import { defineCollection } from '@crosspaws/domain/core/collection';
import { idSchema, timestampSchema } from '@crosspaws/domain/core/fields';
import { DAY_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import { redactPersonalData } from '@crosspaws/domain/diagnostics/redact-personal-data';
import {
  notificationCollection,
  type NotificationRecord,
} from '@crosspaws/domain/notifications/notification';
import { forEachAsync, mapAsync, range } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import type { ServerContext } from '../core/context';
import { getCollection, getDocumentRef, getValidData, iteratePages } from '../core/firestore';
import { hashText } from '../core/hash';
import type { PushToken } from '../core/services';
import { PermanentPushError } from './permanent-push-error';
import { createPushMessage, pushMessageSchema } from './push-message';
import { pushTokenCollection, type StoredPushToken } from './push-tokens';

/** Longer than a background function can run, so a claim expires only after its holder has ended. */
const CLAIM_DURATION_MS = 10 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
const DELIVERY_LIFETIME_MS = DAY_MS;
const SEND_CONCURRENCY = 25;
/** An index that starts with a timestamp accepts about 500 writes a second; each shard adds that. */
const SHARD_COUNT = 20;

/** A push that one device has not received yet. Server-only. */
const pushDeliverySchema = z.object({
  id: idSchema,
  recipientId: idSchema,
  actorId: idSchema.nullable(),
  tokenId: idSchema,
  message: pushMessageSchema,
  failureCount: z.number().int(),
  shard: z.number().int().default(0),
  /** No invocation may claim the delivery before this time. */
  nextAttemptAt: timestampSchema,
  expiresAt: timestampSchema,
});

type PushDelivery = z.infer<typeof pushDeliverySchema>;

export const pushDeliveryCollection = defineCollection('pushDeliveries', pushDeliverySchema);

/** A delivery that only the current invocation may send. */
export interface DeliveryClaim {
  delivery: PushDelivery;
  token: PushToken;
}

/** The claim holds once the caller has created the delivery's document. */
export function createDeliveryClaim(
  { id, recipientId, actorId }: NotificationRecord,
  message: PushDelivery['message'],
  token: StoredPushToken,
  now: number,
): DeliveryClaim {
  const deliveryId = hashText(`${id}/${token.id}`);
  const delivery = {
    id: deliveryId,
    shard: parseInt(deliveryId.slice(0, 4), 16) % SHARD_COUNT,
    recipientId,
    actorId,
    tokenId: token.id,
    message,
    failureCount: 0,
    nextAttemptAt: now + CLAIM_DURATION_MS,
    expiresAt: now + DELIVERY_LIFETIME_MS,
  };
  return { delivery, token };
}

/**
 * Deletes a delivery that has expired, was withdrawn, or whose device has left the account. The
 * claim's message has the record's current text.
 */
function claimDelivery({ db, now }: ServerContext, id: string): Promise<DeliveryClaim | null> {
  const deliveryRef = getDocumentRef(db, pushDeliveryCollection, id);

  return db.runTransaction(async (transaction) => {
    const delivery = (await transaction.get(deliveryRef)).data();
    if (!delivery || delivery.nextAttemptAt > now) return null;

    const tokenRef = getDocumentRef(db, pushTokenCollection, delivery.tokenId);
    const token = (await transaction.get(tokenRef)).data();
    const recordRef = getDocumentRef(
      db,
      notificationCollection,
      delivery.message.data.notificationId,
    );
    const record = getValidData(await transaction.get(recordRef));
    const settingsRef = getDocumentRef(db, settingsCollection, delivery.recipientId);
    const settings = getValidData(await transaction.get(settingsRef));
    if (
      !record ||
      !settings ||
      token?.ownerId !== delivery.recipientId ||
      delivery.expiresAt <= now
    ) {
      transaction.delete(deliveryRef);
      return null;
    }
    transaction.update(deliveryRef, { nextAttemptAt: now + CLAIM_DURATION_MS });
    return { delivery: { ...delivery, message: createPushMessage(record, settings) }, token };
  });
}

async function postponeDelivery(
  { db, now }: ServerContext,
  { id, failureCount }: PushDelivery,
): Promise<void> {
  const deliveryRef = getDocumentRef(db, pushDeliveryCollection, id);
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);

  await db.runTransaction(async (transaction) => {
    // An account deletion can remove the delivery while its push is in flight.
    if (!(await transaction.get(deliveryRef)).exists) return;
    transaction.update(deliveryRef, {
      failureCount: failureCount + 1,
      nextAttemptAt: now + delayMs,
    });
  });
}

async function sendPush({ pushSender }: ServerContext, { delivery, token }: DeliveryClaim) {
  const { title, body, data } = delivery.message;
  try {
    return await pushSender.send(
      { value: token.value, platform: token.platform },
      title,
      body,
      data,
    );
  } catch (error) {
    // APNs' network errors quote the request URL, which contains the token.
    const reason = redactPersonalData(String(error));
    if (error instanceof PermanentPushError) {
      logger.error('Push was refused and will not be retried', { reason });
      return 'refused';
    }
    logger.warn('Push send failed and will be retried', { reason });
    return 'failed';
  }
}

/** Resolves to false when the delivery was postponed. */
async function sendDelivery(context: ServerContext, claim: DeliveryClaim): Promise<boolean> {
  const { db } = context;
  const { delivery } = claim;
  const result = await sendPush(context, claim);
  if (result === 'failed') {
    await postponeDelivery(context, delivery);
    return false;
  }

  const batch = db.batch();
  batch.delete(getDocumentRef(db, pushDeliveryCollection, delivery.id));
  if (result === 'token-rejected') {
    batch.delete(getDocumentRef(db, pushTokenCollection, delivery.tokenId));
  }
  await batch.commit();
  return true;
}

/** An outage is a failure of every one of at least `SEND_CONCURRENCY` pushes. */
export async function sendDeliveries(
  context: ServerContext,
  claims: DeliveryClaim[],
): Promise<{ isOutage: boolean }> {
  const results = await mapAsync(claims, (claim) => sendDelivery(context, claim), {
    concurrency: SEND_CONCURRENCY,
  });
  return { isOutage: results.length >= SEND_CONCURRENCY && !results.includes(true) };
}

export function postponeDeliveries(context: ServerContext, claims: DeliveryClaim[]): Promise<void> {
  return forEachAsync(claims, ({ delivery }) => postponeDelivery(context, delivery), {
    concurrency: SEND_CONCURRENCY,
  });
}

/** Sends the deliveries that failed earlier, and those whose invocation ended before sending. */
export async function retryPushDeliveries(context: ServerContext): Promise<void> {
  const dueDeliveries = getCollection(context.db, pushDeliveryCollection)
    .where('shard', 'in', range(SHARD_COUNT))
    .where('nextAttemptAt', '<=', context.now);
  for await (const page of iteratePages(dueDeliveries)) {
    const results = await mapAsync(page, ({ id }) => claimDelivery(context, id), {
      concurrency: SEND_CONCURRENCY,
    });
    const claims = results.filter((claim) => claim !== null);
    await sendDeliveries(context, claims);
  }
}
