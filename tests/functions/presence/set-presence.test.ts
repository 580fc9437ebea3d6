import { DAY_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import { toDogSummary } from '@crosspaws/domain/dogs/dog';
import { movePoint, toPoint } from '@crosspaws/domain/geo/point';
import { setPresenceContract } from '@crosspaws/domain/presence/sharing';
import { setPresence } from '@crosspaws/functions/presence/set-presence';
import { createId } from '../../support/ids';
import { createDog } from '../../support/owners';
import { buildReportedFix } from '../../support/presence';
import { createCallerContext } from '../../support/server-context';
import { createSharer } from './sharer';

describe('start', () => {
  test("publishes the dog's summary for 10 minutes", async () => {
    const sharer = await createSharer();

    const { status } = await sharer.startSharing();

    const presence = await sharer.requirePresence();
    expect(status).toEqual({
      dogIds: [sharer.dog.id],
      visibility: 'public',
      isHiddenNearHome: false,
    });
    expect(presence.dogs).toEqual([toDogSummary(sharer.dog)]);
    expect(presence.expiresAt - presence.updatedAt).toBe(10 * MINUTE_MS);
    expect(await sharer.readShareLocation()).toBe(true);
  });

  test("rejects another owner's dog", async () => {
    const sharer = await createSharer();
    const otherDog = await createDog({ uid: createId() });

    const start = sharer.call(setPresenceContract, {
      ...sharer.buildStartRequest(),
      dogIds: [otherDog.id],
    });

    await expect(start).rejects.toMatchObject({ code: 'dog-not-found' });
  });

  test.each([
    ['no dogs', { dogIds: [] }],
    ['an invalid latitude', { fix: buildReportedFix({ lat: 91, lng: 0 }) }],
  ])('rejects %s', async (_fault, overrides) => {
    const sharer = await createSharer();

    const start = sharer.call(setPresenceContract, { ...sharer.buildStartRequest(), ...overrides });

    await expect(start).rejects.toMatchObject({ code: 'invalid-input' });
  });
});

describe('update', () => {
  test('rejects a fix older than the previous one', async () => {
    const sharer = await createSharer();
    const { updatePosition } = await sharer.startSharing();

    const update = updatePosition(sharer.position, { timestamp: Date.now() - DAY_MS });

    await expect(update).rejects.toMatchObject({ code: 'stale-fix' });
  });

  test('accepts a fix after one whose timestamp was in the future', async () => {
    const sharer = await createSharer();
    const { updatePosition } = await sharer.startSharing();
    await updatePosition(sharer.position, { timestamp: Date.now() + DAY_MS });

    await expect(updatePosition(sharer.position)).resolves.toBeDefined();
  });

  test('extends the trail', async () => {
    const sharer = await createSharer();
    const { updatePosition } = await sharer.startSharing();
    const first = await sharer.requirePresence();

    await updatePosition(movePoint(sharer.position, 25, 0));

    const second = await sharer.requirePresence();
    expect(second.trail).toEqual(
      [first, second].map((presence) => ({ ...toPoint(presence), recordedAt: presence.updatedAt })),
    );
  });

  test('rejects the id of a replaced period', async () => {
    const sharer = await createSharer();
    const { updatePosition } = await sharer.startSharing();
    await sharer.startSharing();

    await expect(updatePosition(sharer.position)).rejects.toMatchObject({ code: 'sharing-ended' });
  });

  test.each([-DAY_MS, DAY_MS])(
    "expires by the server's clock when the phone's is off by %i ms",
    async (skewMs) => {
      const sharer = await createSharer();
      const context = createCallerContext(sharer.uid);
      const fix = buildReportedFix(sharer.position, { timestamp: context.now + skewMs });

      await setPresence(context, { ...sharer.buildStartRequest(), fix });

      expect(await sharer.readPresence()).toMatchObject({
        expiresAt: context.now + 10 * MINUTE_MS,
      });
    },
  );
});

test('changes the choice without moving the shared point', async () => {
  const sharer = await createSharer();
  const secondDog = await createDog(sharer, { name: 'Luna' });
  const { sharingId } = await sharer.startSharing();
  const sharedPoint = toPoint(await sharer.requirePresence());

  await sharer.call(setPresenceContract, {
    action: 'change',
    sharingId,
    dogIds: [secondDog.id],
    visibility: 'friends',
  });

  expect(await sharer.readPresence()).toMatchObject({
    ...sharedPoint,
    dogs: [{ name: 'Luna' }],
    isPublic: false,
  });
});

describe('stop', () => {
  test('ends sharing before it replies', async () => {
    const sharer = await createSharer();
    const { stopSharing } = await sharer.startSharing();

    await stopSharing();

    expect(await sharer.readPresence()).toBeUndefined();
    expect(await sharer.readShareLocation()).toBe(false);
  });

  test('leaves no Presence when updates race it', async () => {
    const sharer = await createSharer();

    for (let round = 0; round < 3; round += 1) {
      const { updatePosition, stopSharing } = await sharer.startSharing();
      const [, stop] = await Promise.allSettled([
        updatePosition(sharer.position),
        stopSharing(),
        updatePosition(sharer.position),
      ]);

      expect(stop.status).toBe('fulfilled');
      expect(await sharer.readPresence()).toBeUndefined();
    }
  });

  test('rejects its own start when that arrives later', async () => {
    const sharer = await createSharer();
    const request = sharer.buildStartRequest();
    await sharer.call(setPresenceContract, { action: 'stop', sharingId: request.sharingId });

    await expect(sharer.call(setPresenceContract, request)).rejects.toMatchObject({
      code: 'sharing-ended',
    });
  });

  test('does not end a later period when it is retried', async () => {
    const sharer = await createSharer();
    const { stopSharing } = await sharer.startSharing();
    await stopSharing();
    await sharer.startSharing();

    await stopSharing();

    expect(await sharer.readPresence()).toBeDefined();
  });
});

test('rejects an update 10 minutes after the previous one', async () => {
  const sharer = await createSharer();
  const request = sharer.buildStartRequest();
  const { sharingId, fix } = request;
  await setPresence(createCallerContext(sharer.uid, { now: Date.now() - 10 * MINUTE_MS }), request);

  const update = sharer.call(setPresenceContract, { action: 'update', sharingId, fix });

  await expect(update).rejects.toMatchObject({ code: 'sharing-ended' });
});
