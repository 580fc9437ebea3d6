import { MINUTE_MS } from '@crosspaws/domain/core/time';
import {
  markNotificationsReadContract,
  notificationCollection,
  pushDataSchema,
} from '@crosspaws/domain/notifications/notification';
import {
  registerPushTokenContract,
  removePushTokenContract,
} from '@crosspaws/domain/notifications/push-token';
import {
  listActivePushTokens,
  listPushTokens,
  registerPushToken,
} from '@crosspaws/functions/notifications/push-tokens';
import { queueNotification } from '@crosspaws/functions/notifications/queue-notification';
import { range } from 'es-toolkit';
import { callFunction } from '../../../apps/mobile/lib/firebase/call-function';
import { getAdminAuth, getAdminDb, readDocument } from '../../support/admin';
import { listPushes } from '../../support/dev-server';
import { createSignedOutClient } from '../../support/firebase-client';
import { createId } from '../../support/ids';
import { createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext, createTestContext } from '../../support/server-context';
import { waitUntil } from '../../support/wait-until';

async function registerDevice(owner: TestOwner, value = createId()): Promise<string> {
  await owner.call(registerPushTokenContract, { value, platform: 'android' });
  return value;
}

async function listTokenValues({ uid }: TestOwner): Promise<string[]> {
  const tokens = await listPushTokens(getAdminDb(), [uid]);
  return tokens.map((token) => token.value).sort();
}

/** Queues a notification for `owner` and returns the push that the emulated trigger sends. */
async function receivePush(owner: TestOwner) {
  const token = await registerDevice(owner);
  const batch = getAdminDb().batch();
  queueNotification(createTestContext(), batch, {
    type: 'circle-admin',
    params: { circleName: 'Rambla walkers' },
    causeId: createId(),
    actorId: null,
    target: { type: 'circle', id: 'circle-1' },
    audience: { uids: [owner.uid] },
  });
  await batch.commit();
  return waitUntil(async () => {
    const pushes = await listPushes(token);
    expect(pushes).toHaveLength(1);
    return pushes[0];
  });
}

test('the trigger pushes a queued notification with its target', async () => {
  const push = await receivePush(await createOwner());

  expect(push).toMatchObject({
    title: 'Rambla walkers',
    body: "You're now the admin of this circle.",
    data: { targetType: 'circle', targetId: 'circle-1' },
  });
});

test('markNotificationsRead marks a record although another id was pruned', async () => {
  const owner = await createOwner();
  const { notificationId } = pushDataSchema.parse((await receivePush(owner)).data);

  await owner.call(markNotificationsReadContract, {
    notificationIds: [createId(), notificationId],
  });

  expect(await readDocument(notificationCollection, notificationId)).toMatchObject({
    isRead: true,
  });
});

test('a device that signed in before a password reset is not pushed to', async () => {
  const { uid } = await createOwner();
  const context = createCallerContext(uid, { signedInAt: Date.now() - MINUTE_MS });
  await registerPushToken(context, { value: createId(), platform: 'ios' });

  await getAdminAuth().updateUser(uid, { password: 'a new password' });

  expect(await listActivePushTokens(context, [uid])).toEqual([]);
});

describe('registerPushToken', () => {
  test('registering twice keeps one token', async () => {
    const owner = await createOwner();
    const value = await registerDevice(owner);

    await registerDevice(owner, value);

    expect(await listTokenValues(owner)).toEqual([value]);
  });

  test('a device moves to the account that registered it last', async () => {
    const [previousOwner, owner] = await Promise.all([createOwner(), createOwner()]);
    const value = await registerDevice(previousOwner);

    await registerDevice(owner, value);

    expect(await listTokenValues(previousOwner)).toEqual([]);
    expect(await listTokenValues(owner)).toEqual([value]);
  });

  test('an eleventh device replaces the oldest', async () => {
    const owner = await createOwner();
    const values = range(11).map(() => createId());

    for (const value of values) await registerDevice(owner, value);

    expect(await listTokenValues(owner)).toEqual(values.slice(1).sort());
  });
});

test('a signed-out device removes only its own token', async () => {
  const owner = await createOwner();
  const value = await registerDevice(owner);
  const otherValue = await registerDevice(owner);

  await callFunction(createSignedOutClient(), removePushTokenContract, { value });

  expect(await listTokenValues(owner)).toEqual([otherValue]);
});
