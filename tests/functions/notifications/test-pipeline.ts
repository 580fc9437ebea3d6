import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import { notificationCollection } from '@crosspaws/domain/notifications/notification';
import { getCollection, listData } from '@crosspaws/functions/core/firestore';
import type { PushSender } from '@crosspaws/functions/core/services';
import { fanOutNotification } from '@crosspaws/functions/notifications/fan-out';
import { notificationJobCollection } from '@crosspaws/functions/notifications/notification-job';
import { retryPushDeliveries } from '@crosspaws/functions/notifications/push-delivery';
import {
  queueNotification,
  type NotificationRequest,
} from '@crosspaws/functions/notifications/queue-notification';
import { Firestore } from 'firebase-admin/firestore';
import { translateTransactionErrors } from '../../../dev/backend/transaction-errors';
import { createId } from '../../support/ids';
import { createTestContext } from '../../support/server-context';
import { addTeardown } from '../../support/teardown';
import { seedRecipients, type RecipientSeed } from './seed-recipients';

export const CENTER = { lat: -34.9031, lng: -56.1642 };

export const LOST_DOG_REQUEST = {
  type: 'lost-dog-nearby',
  params: { dogName: 'Luna', areaName: 'Pocitos' },
  causeId: 'report-1',
  actorId: 'actor',
  target: { type: 'lost-report', id: 'report-1' },
  audience: { center: CENTER, radiusKm: 5 },
} satisfies NotificationRequest;

export const MESSAGE_REQUEST = {
  type: 'direct-message',
  params: { text: 'Park at six?' },
  causeId: 'message-1',
  actorId: 'actor',
  target: { type: 'conversation', id: 'actor_bruno' },
  audience: { uids: ['actor', 'bruno'] },
} satisfies NotificationRequest;

/** Becomes unreachable once it has accepted `capacity` pushes. */
class TestGateway implements PushSender {
  capacity = Infinity;
  readonly rejectedTokens = new Set<string>();
  readonly pushes: { token: string; title: string }[] = [];

  send: PushSender['send'] = async ({ value }, title) => {
    if (this.pushes.length >= this.capacity) throw new Error('Gateway unreachable');
    if (this.rejectedTokens.has(value)) return 'token-rejected';
    this.pushes.push({ token: value, title });
    return 'sent';
  };

  listTokens(): string[] {
    return this.pushes.map((push) => push.token).sort();
  }
}

/**
 * The pipeline in a project of its own, where no trigger runs and time can be advanced. It holds
 * `seeds` and the owner `actor`, who lives at `CENTER`.
 */
export async function createTestPipeline(
  seeds: RecipientSeed[] = [{ uid: 'bruno', home: CENTER }],
) {
  const db = new Firestore({ projectId: `demo-${createId()}` });
  translateTransactionErrors(db);
  addTeardown(() => db.terminate());
  const gateway = new TestGateway();
  const context = createTestContext({ db, pushSender: gateway });
  await seedRecipients(db, [{ uid: 'actor', home: CENTER }, ...seeds]);

  async function listDocuments<T extends StoredDocument>(collection: Collection<T>) {
    return listData(await getCollection(db, collection).get());
  }

  async function listRecipientIds(): Promise<string[]> {
    const records = await listDocuments(notificationCollection);
    return records.map((record) => record.recipientId).sort();
  }

  /** Returns the id of the job, which must be the only one pending. */
  async function queueJob(request: NotificationRequest): Promise<string> {
    await db.runTransaction(async (transaction) =>
      queueNotification(context, transaction, request),
    );
    const [job] = await listDocuments(notificationJobCollection);
    return job.id;
  }

  async function sendNotification(request: NotificationRequest): Promise<void> {
    await fanOutNotification(context, await queueJob(request));
  }

  function retryPushesAfter(delayMs: number): Promise<void> {
    return retryPushDeliveries({ ...context, now: context.now + delayMs });
  }

  return {
    db,
    context,
    gateway,
    listDocuments,
    listRecipientIds,
    queueJob,
    sendNotification,
    retryPushesAfter,
  };
}
