import { HOUR_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { buildFriendRequest } from '@crosspaws/domain/friends/friendship';
import { movePoint, type Point } from '@crosspaws/domain/geo/point';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { getFriendshipRef } from '@crosspaws/functions/friends/friend-queries';
import { setFriendSubscription } from '@crosspaws/functions/friends/set-friend-subscription';
import { setFriendship } from '@crosspaws/functions/friends/set-friendship';
import { fanOutNotification } from '@crosspaws/functions/notifications/fan-out';
import { notificationJobCollection } from '@crosspaws/functions/notifications/notification-job';
import { setPresence } from '@crosspaws/functions/presence/set-presence';
import { buildDog } from '../../support/documents';
import { recordOperations } from '../../support/firestore-operations';
import { createId } from '../../support/ids';
import { buildReportedFix } from '../../support/presence';
import { addTeardown } from '../../support/teardown';
import { CENTER, createTestPipeline } from '../notifications/test-pipeline';

const FRIEND_HOME = movePoint(CENTER, 2000, 0);

/** `actor` lives at `CENTER`. Its friend `bruno` and the unrelated `carla` live at `FRIEND_HOME`. */
async function createFriends(isSubscribed = true) {
  const pipeline = await createTestPipeline(
    ['bruno', 'carla'].map((uid) => ({ uid, home: FRIEND_HOME })),
  );
  const { db, context, gateway } = pipeline;
  const dog = buildDog('actor', { name: 'Luna' });
  await getDocumentRef(db, dogCollection, dog.id).set(dog);
  const request = buildFriendRequest('actor', 'bruno', context.now);
  await getFriendshipRef(db, 'actor', 'bruno').set({ ...request, status: 'accepted' });

  function getContext(uid: string, elapsedMs = 0) {
    return { ...context, uid, now: context.now + elapsedMs, signedInAt: context.now };
  }

  /** A repeated `sharingId` makes it an update. */
  async function sharePosition(point: Point, elapsedMs = 0, sharingId: string = createId()) {
    const actorContext = getContext('actor', elapsedMs);
    const fix = buildReportedFix(point, { timestamp: actorContext.now });
    await setPresence(actorContext, {
      action: 'start',
      sharingId,
      dogIds: [dog.id],
      visibility: 'friends',
      fix,
    });
  }

  async function listPushes() {
    const jobs = await pipeline.listDocuments(notificationJobCollection);
    for (const { id } of jobs) await fanOutNotification(context, id);
    return gateway.pushes;
  }

  await setFriendSubscription(getContext('bruno'), { ownerId: 'actor', isSubscribed });
  return { getContext, sharePosition, listPushes };
}

test('notifies a subscribed friend who lives nearby', async () => {
  const { sharePosition, listPushes } = await createFriends();

  await sharePosition(FRIEND_HOME);

  expect(await listPushes()).toEqual([{ token: 'bruno-phone', title: 'Luna is out nearby' }]);
});

test('does not notify a friend who has not subscribed', async () => {
  const { getContext, sharePosition, listPushes } = await createFriends(false);
  await setFriendSubscription(getContext('actor'), { ownerId: 'bruno', isSubscribed: true });

  await sharePosition(FRIEND_HOME);

  expect(await listPushes()).toEqual([]);
});

test.each([
  ['hidden near home', CENTER],
  ['far from the subscriber', movePoint(CENTER, 8000, 180)],
])('does not notify while the owner is %s', async (_description, point) => {
  const { sharePosition, listPushes } = await createFriends();

  await sharePosition(point);

  expect(await listPushes()).toEqual([]);
});

test('notifies once about a period that leaves home twice', async () => {
  const { sharePosition, listPushes } = await createFriends();

  for (const [index, point] of [CENTER, FRIEND_HOME, CENTER, FRIEND_HOME].entries()) {
    await sharePosition(point, index * MINUTE_MS, 'period');
  }

  expect(await listPushes()).toHaveLength(1);
});

test.each([
  [[0, 5, 10, 23], 2],
  [[0, 5, 24], 3],
])('for walks that start at hours %j, notifies %i times', async (hours, expectedCount) => {
  const { sharePosition, listPushes } = await createFriends();

  for (const hour of hours) await sharePosition(FRIEND_HOME, hour * HOUR_MS);

  expect(await listPushes()).toHaveLength(expectedCount);
});

test('does not notify a subscriber who was removed during the period', async () => {
  const { getContext, sharePosition, listPushes } = await createFriends();
  await sharePosition(CENTER, 0, 'period');
  await setFriendship(getContext('actor'), { ownerId: 'bruno', action: 'remove' });

  await sharePosition(FRIEND_HOME, MINUTE_MS, 'period');

  expect(await listPushes()).toEqual([]);
});

test('notifies a friend who subscribes between two updates', async () => {
  const { getContext, sharePosition, listPushes } = await createFriends(false);
  await sharePosition(FRIEND_HOME, 0, 'period');
  const context = getContext('actor');
  const fix = buildReportedFix(FRIEND_HOME, { timestamp: context.now });
  const update = { action: 'update', sharingId: 'period', fix } as const;
  const reply = await setPresence(context, update);
  await setFriendSubscription(getContext('bruno'), { ownerId: 'actor', isSubscribed: true });

  await setPresence(context, { ...update, updateToken: reply?.updateToken });

  expect(await listPushes()).toHaveLength(1);
});

test('refuses a subscription to an owner who is not a friend', async () => {
  const { getContext } = await createFriends();

  await expect(
    setFriendSubscription(getContext('carla'), { ownerId: 'actor', isSubscribed: true }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('adds no billed operation to a later update', async () => {
  const { sharePosition } = await createFriends();
  await sharePosition(FRIEND_HOME, 0, 'period');
  const operations = recordOperations();
  addTeardown(operations.stopRecording);

  await sharePosition(FRIEND_HOME, MINUTE_MS, 'period');

  expect(await operations.countReads()).toBe(2);
  expect(operations.listWrittenPaths()).toEqual([expect.stringMatching(/^presence\//)]);
});
