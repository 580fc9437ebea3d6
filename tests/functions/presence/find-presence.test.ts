import { DAY_MS } from '@crosspaws/domain/core/time';
import { movePoint, type Point } from '@crosspaws/domain/geo/point';
import { findPresenceContract } from '@crosspaws/domain/presence/find-presence';
import { buildScope } from '@crosspaws/domain/presence/scope';
import { setPresenceContract } from '@crosspaws/domain/presence/sharing';
import { findPresence } from '@crosspaws/functions/presence/find-presence';
import { setPresence } from '@crosspaws/functions/presence/set-presence';
import { readRecord } from '@crosspaws/functions/presence/sharing-record';
import { MAX_DAILY_AREA_COUNT } from '@crosspaws/functions/presence/area-limit';
import { range } from 'es-toolkit';
import { getAdminDb } from '../../support/admin';
import { recordOperations } from '../../support/firestore-operations';
import { blockOwner } from '../../support/fixtures/moderation';
import { createBlock, createFriendship, createOwner, type TestOwner } from '../../support/owners';
import { buildReportedFix, findNearbyPresence, writeDogPresence } from '../../support/presence';
import { createCallerContext } from '../../support/server-context';
import { createSharer, type Sharer } from './sharer';

let sharer: Sharer;
let viewer: TestOwner;

beforeEach(async () => {
  [sharer, viewer] = await Promise.all([createSharer(), createOwner()]);
});

describe('distance', () => {
  test('shows a public dog within the radius', async () => {
    await sharer.startSharing();
    const scope = buildScope(movePoint(sharer.position, 900, 0), { radiusM: 1000 });

    const { nearby } = await viewer.call(findPresenceContract, { scope });

    expect(nearby.presences).toEqual([{ ...(await sharer.requirePresence()), isFriend: false }]);
  });

  test('omits a public dog beyond the radius', async () => {
    await sharer.startSharing();

    expect(await findNearbyPresence(viewer, movePoint(sharer.position, 1100, 0))).toEqual([]);
  });

  test('shows a dog beside the route', async () => {
    await sharer.startSharing();
    const origin = movePoint(sharer.position, 3000, 0);

    const presences = await findNearbyPresence(viewer, origin, {
      routes: [[origin, sharer.position]],
    });

    expect(presences).toMatchObject([{ ownerId: sharer.uid }]);
  });

  test('shows a friend at any distance', async () => {
    await createFriendship(sharer, viewer);
    await sharer.startSharing();

    const presences = await findNearbyPresence(viewer, viewer.home, { includesFriends: true });

    expect(presences).toMatchObject([{ ownerId: sharer.uid, isFriend: true }]);
  });
});

describe('audience', () => {
  test('shows friends-only Presence to a friend', async () => {
    await createFriendship(sharer, viewer);

    await sharer.startSharing('friends');

    expect(await sharer.isVisibleTo(viewer)).toBe(true);
  });

  test('omits friends-only Presence for anyone else', async () => {
    await sharer.startSharing('friends');

    expect(await sharer.isVisibleTo(viewer)).toBe(false);
  });

  test('names no friend in the document', async () => {
    await createFriendship(sharer, viewer);

    await sharer.startSharing('friends');

    expect(JSON.stringify(await sharer.readPresence())).not.toContain(viewer.uid);
  });

  test("omits the viewer's own Presence", async () => {
    await sharer.startSharing();

    expect(await sharer.isVisibleTo(sharer)).toBe(false);
  });

  test('omits expired Presence', async () => {
    await writeDogPresence(sharer.position, {}, { expiresAt: Date.now() - 1 });

    expect(await findNearbyPresence(viewer, sharer.position)).toEqual([]);
  });
});

describe('blocks', () => {
  test('omit the public Presence of an owner who blocked the viewer', async () => {
    await createBlock(sharer, viewer);

    await sharer.startSharing();

    expect(await sharer.isVisibleTo(viewer)).toBe(false);
  });

  test('omit the public Presence of an owner whom the viewer blocked', async () => {
    await createBlock(viewer, sharer);

    await sharer.startSharing();

    expect(await sharer.isVisibleTo(viewer)).toBe(false);
  });

  test('withhold the new id from a search that overlaps them', async () => {
    await createFriendship(sharer, viewer);
    await sharer.startSharing();
    await findNearbyPresence(viewer, sharer.position);
    const earlierSnapshot = await readRecord(getAdminDb(), viewer.uid);
    const request = { scope: buildScope(sharer.position, { radiusM: 1000 }), parkIds: [] };

    await blockOwner(sharer, viewer);
    const reply = await findPresence(createCallerContext(viewer.uid), request, earlierSnapshot);

    expect(reply.nearby.presences).toEqual([]);
  });
});

test("reports the account's sharing to any of its phones", async () => {
  const { sharingId, status } = await sharer.startSharing('friends');

  const { sharing } = await sharer.call(findPresenceContract, { scope: buildScope(sharer.home) });

  expect(sharing).toEqual({ period: { ...status, sharingId }, defaultVisibility: 'friends' });
});

describe('an update with a scope', () => {
  async function buildUpdate() {
    const { sharingId } = await sharer.startSharing();
    const scope = buildScope(sharer.position, { radiusM: 500 });
    return { action: 'update', sharingId, fix: buildReportedFix(sharer.position), scope } as const;
  }

  test('carries the close dogs', async () => {
    const { id } = await writeDogPresence(movePoint(sharer.position, 100, 0));

    const reply = await sharer.call(setPresenceContract, await buildUpdate());

    expect(reply?.nearby?.presences).toMatchObject([{ id }]);
  });

  test('costs one write', async () => {
    const update = await buildUpdate();
    await setPresence(createCallerContext(sharer.uid), update);

    const recording = recordOperations();
    await setPresence(createCallerContext(sharer.uid), update).finally(recording.stopRecording);

    expect(recording.listWrittenPaths()).toEqual([expect.stringMatching(/^presence\//)]);
  });

  test('still publishes past the daily area limit', async () => {
    const update = await buildUpdate();
    await exhaustAreaLimit(sharer);

    const reply = await sharer.call(setPresenceContract, update);

    expect(reply).toEqual({
      dogIds: [sharer.dog.id],
      visibility: 'public',
      isHiddenNearHome: false,
    });
  });
});

function getTravelPoint(areaIndex: number): Point {
  return { lat: 60, lng: areaIndex / 10 };
}

/** Returns how many areas were accepted. Hashes can collide, so it asks for some extra ones. */
async function exhaustAreaLimit(owner: TestOwner): Promise<number> {
  let acceptedCount = 0;
  for (const areaIndex of range(MAX_DAILY_AREA_COUNT + 5)) {
    const [{ status }] = await Promise.allSettled([
      findNearbyPresence(owner, getTravelPoint(areaIndex), { radiusM: 0 }),
    ]);
    if (status === 'fulfilled') acceptedCount += 1;
  }
  return acceptedCount;
}

describe('the daily area limit', () => {
  test('accepts a day of travel', async () => {
    expect(await exhaustAreaLimit(viewer)).toBeGreaterThanOrEqual(MAX_DAILY_AREA_COUNT);
  });

  test('rejects a further area', async () => {
    await exhaustAreaLimit(viewer);

    const search = viewer.call(findPresenceContract, { scope: buildScope(viewer.home) });

    await expect(search).rejects.toMatchObject({ code: 'area-limit' });
  });

  test('still serves an area that was counted', async () => {
    await exhaustAreaLimit(viewer);

    expect(await findNearbyPresence(viewer, getTravelPoint(0))).toEqual([]);
  });

  test('starts again on the next day', async () => {
    await exhaustAreaLimit(viewer);
    const context = createCallerContext(viewer.uid, { now: Date.now() + DAY_MS });

    const reply = await findPresence(context, { scope: buildScope(viewer.home), parkIds: [] });

    expect(reply.nearby.presences).toEqual([]);
  });
});
