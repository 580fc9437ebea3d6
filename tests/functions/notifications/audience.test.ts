import { profileCollection } from '@crosspaws/domain/account/profile';
import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { movePoint } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { blockCollection, buildBlock } from '@crosspaws/domain/moderation/block';
import { presenceCollection } from '@crosspaws/domain/presence/presence';
import type { ServerContext } from '@crosspaws/functions/core/context';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { range } from 'es-toolkit';
import { CENTER, createTestPipeline, LOST_DOG_REQUEST, MESSAGE_REQUEST } from './test-pipeline';

const DISTANT_POINT = movePoint(CENTER, 20_000, 0);

/** One owner every 10°, so that `homeArea` rounds both towards and away from the centre. */
function createRing(distanceM: number) {
  return range(0, 360, 10).map((bearingDeg) => ({
    uid: `owner-${bearingDeg}`,
    home: movePoint(CENTER, distanceM, bearingDeg),
  }));
}

function writeCentralPresence({ db, now }: ServerContext, uid: string, lifetimeMs: number) {
  const presenceRef = getDocumentRef(db, presenceCollection, `${uid}-presence`);
  return presenceRef.set({
    id: presenceRef.id,
    ownerId: uid,
    ...toLocated(CENTER),
    dogs: [],
    heading: null,
    trail: [],
    isPublic: true,
    fixAt: now,
    updatedAt: now,
    expiresAt: now + lifetimeMs,
  });
}

describe('nearby owners', () => {
  test('every owner who lives 4.9 km away is notified once', async () => {
    const owners = createRing(4900);
    const pipeline = await createTestPipeline(owners);

    await pipeline.sendNotification(LOST_DOG_REQUEST);

    expect(await pipeline.listRecipientIds()).toEqual(owners.map(({ uid }) => uid).sort());
  });

  test('no owner who lives 7 km away is notified', async () => {
    const pipeline = await createTestPipeline(createRing(7000));

    await pipeline.sendNotification(LOST_DOG_REQUEST);

    expect(await pipeline.listRecipientIds()).toEqual([]);
  });

  test.each([
    ['far away', DISTANT_POINT],
    ['in range', CENTER],
  ])('a nearby walker who lives %s gets one push', async (_description, home) => {
    const pipeline = await createTestPipeline([{ uid: 'bruno', home }]);
    await writeCentralPresence(pipeline.context, 'bruno', MINUTE_MS);

    await pipeline.sendNotification(LOST_DOG_REQUEST);

    expect(pipeline.gateway.listTokens()).toEqual(['bruno-phone']);
  });

  test('a listed owner who is walking in range is notified', async () => {
    const pipeline = await createTestPipeline([{ uid: 'bruno', home: DISTANT_POINT }]);
    await writeCentralPresence(pipeline.context, 'bruno', MINUTE_MS);
    const audience = { center: CENTER, radiusKm: 5, uids: ['bruno'] };

    await pipeline.sendNotification({ ...LOST_DOG_REQUEST, audience });

    expect(await pipeline.listRecipientIds()).toEqual(['bruno']);
  });

  test('an expired Presence does not count', async () => {
    const pipeline = await createTestPipeline([{ uid: 'bruno', home: DISTANT_POINT }]);
    await writeCentralPresence(pipeline.context, 'bruno', -MINUTE_MS);

    await pipeline.sendNotification(LOST_DOG_REQUEST);

    expect(await pipeline.listRecipientIds()).toEqual([]);
  });

  test("the radius `recipient` applies each owner's own setting", async () => {
    const home = movePoint(CENTER, 2900, 45);
    const pipeline = await createTestPipeline([
      { uid: 'narrow', home, settings: { radiusKm: 1 } },
      { uid: 'wide', home, settings: { radiusKm: 3 } },
    ]);
    const audience = { center: CENTER, radiusKm: 'recipient' } as const;

    await pipeline.sendNotification({ ...LOST_DOG_REQUEST, audience });

    expect(await pipeline.listRecipientIds()).toEqual(['wide']);
  });

  test('a restricted audience holds only the listed owners who are in range', async () => {
    const pipeline = await createTestPipeline([
      { uid: 'near-friend', home: CENTER },
      { uid: 'far-friend', home: DISTANT_POINT },
      { uid: 'unrelatedOwner', home: CENTER },
    ]);
    const audience = { center: CENTER, radiusKm: 5, uids: ['near-friend', 'far-friend'] };

    await pipeline.sendNotification({ ...LOST_DOG_REQUEST, audience });

    expect(await pipeline.listRecipientIds()).toEqual(['near-friend']);
  });

  test('an audience of several pages is notified in full', async () => {
    const owners = range(320).map((index) => ({ uid: `owner-${index}`, home: CENTER }));
    const pipeline = await createTestPipeline(owners);

    await pipeline.sendNotification(LOST_DOG_REQUEST);

    expect(pipeline.gateway.listTokens()).toEqual(owners.map(({ uid }) => `${uid}-phone`).sort());
  });
});

describe('exclusions', () => {
  test('the actor is skipped', async () => {
    const pipeline = await createTestPipeline();

    await pipeline.sendNotification(MESSAGE_REQUEST);

    expect(await pipeline.listRecipientIds()).toEqual(['bruno']);
  });

  test.each([
    ['actor', 'bruno'],
    ['bruno', 'actor'],
  ])('nothing is sent after %s blocked %s', async (blockerId, blockedId) => {
    const pipeline = await createTestPipeline();
    const block = buildBlock(blockerId, blockedId, 0);
    await getDocumentRef(pipeline.db, blockCollection, block.id).set(block);

    await pipeline.sendNotification(MESSAGE_REQUEST);

    expect(await pipeline.listRecipientIds()).toEqual([]);
  });

  test.each(['actor', 'bruno'])('nothing is sent after %s deleted their account', async (uid) => {
    const pipeline = await createTestPipeline();
    await getDocumentRef(pipeline.db, profileCollection, uid).delete();

    await pipeline.sendNotification(MESSAGE_REQUEST);

    expect(await pipeline.listRecipientIds()).toEqual([]);
  });

  test("only an owner who muted the notification's category is skipped", async () => {
    const pipeline = await createTestPipeline([
      { uid: 'bruno', home: CENTER, settings: { mutedCategories: ['lost-dogs'] } },
      { uid: 'carla', home: CENTER, settings: { mutedCategories: ['chat'] } },
    ]);

    await pipeline.sendNotification(LOST_DOG_REQUEST);

    expect(await pipeline.listRecipientIds()).toEqual(['carla']);
  });

  test('a notification without an actor skips nobody', async () => {
    const pipeline = await createTestPipeline();

    await pipeline.sendNotification({ ...LOST_DOG_REQUEST, actorId: null });

    expect(await pipeline.listRecipientIds()).toEqual(['actor', 'bruno']);
  });
});
