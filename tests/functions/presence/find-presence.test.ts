import { CallableError } from '@crosspaws/domain/core/errors';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { movePoint } from '@crosspaws/domain/geo/point';
import { findPresenceContract } from '@crosspaws/domain/presence/find-presence';
import { buildScope, type PresenceScope } from '@crosspaws/domain/presence/scope';
import { setPresenceContract } from '@crosspaws/domain/presence/sharing';
import type { CallerContext } from '@crosspaws/functions/core/context';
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
    const context = createCallerContext(sharer.uid);
    const { refusedScope } = await exhaustAreaLimit(context);

    const reply = await setPresence(context, { ...update, scope: refusedScope });

    expect(reply).not.toHaveProperty('nearby');
    expect(await sharer.readPresence()).toMatchObject({ updatedAt: context.now });
  });
});

function buildTravelScope(areaIndex: number): PresenceScope {
  return buildScope({ lat: 60, lng: areaIndex / 10 });
}

async function isAreaAccepted(context: CallerContext, scope: PresenceScope): Promise<boolean> {
  try {
    await findPresence(context, { scope, parkIds: [] });
    return true;
  } catch (error) {
    if (error instanceof CallableError && error.code === 'area-limit') return false;
    throw error;
  }
}

/** Searches new areas until one is refused, all at `context.now` and therefore on one UTC day. */
async function exhaustAreaLimit(context: CallerContext) {
  for (const areaIndex of range(2 * MAX_DAILY_AREA_COUNT)) {
    const scope = buildTravelScope(areaIndex);
    const isAccepted = await isAreaAccepted(context, scope);
    if (!isAccepted) return { acceptedCount: areaIndex, refusedScope: scope };
  }
  throw new Error('No search was refused with area-limit');
}

describe('the daily area limit', () => {
  let context: CallerContext;
  let acceptedCount: number;
  let refusedScope: PresenceScope;

  beforeEach(async () => {
    context = createCallerContext(viewer.uid);
    ({ acceptedCount, refusedScope } = await exhaustAreaLimit(context));
  });

  test('accepts a day of travel', () => {
    expect(acceptedCount).toBeGreaterThanOrEqual(MAX_DAILY_AREA_COUNT);
  });

  test('rejects further areas', () => {
    // An area whose hash collides with that of an earlier one is not counted.
    expect(acceptedCount).toBeLessThan(MAX_DAILY_AREA_COUNT + 5);
  });

  test('still serves an area that was counted', async () => {
    expect(await isAreaAccepted(context, buildTravelScope(0))).toBe(true);
  });

  test('starts again on the next day', async () => {
    const nextDayContext = { ...context, now: context.now + DAY_MS };

    expect(await isAreaAccepted(nextDayContext, refusedScope)).toBe(true);
  });
});
