import type { Dog } from '@crosspaws/domain/dogs/dog';
import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import {
  presenceCollection,
  type Presence,
  type Visibility,
} from '@crosspaws/domain/presence/presence';
import { buildScope, type PresenceScope } from '@crosspaws/domain/presence/scope';
import { setPresenceContract, type ReportedFix } from '@crosspaws/domain/presence/sharing';
import { JUMP_CONFIRMATION_COUNT } from '@crosspaws/domain/walking/fix-filter';
import { queryByField } from '@crosspaws/functions/core/firestore';
import { findPresence } from '@crosspaws/functions/presence/find-presence';
import { getAdminDb } from './admin';
import type { TestApp } from './app/render-app';
import { buildDog } from './documents';
import { createId } from './ids';
import type { TestOwner } from './owners';
import { createCallerContext } from './server-context';
import { buildPresence } from './walking/builders';
import { addTeardown } from './teardown';

export function buildReportedFix(point: Point, overrides?: Partial<ReportedFix>): ReportedFix {
  return { ...toPoint(point), headingDeg: null, timestamp: Date.now(), ...overrides };
}

/** Shares through the real callable, so the shared point is 30–80 m from `truePoint`. */
export async function startSharing(
  owner: TestOwner,
  dogs: Pick<Dog, 'id'>[],
  truePoint: Point,
  visibility: Visibility = 'public',
) {
  const sharingId = createId();
  const status = await owner.call(setPresenceContract, {
    action: 'start',
    sharingId,
    dogIds: dogs.map(({ id }) => id),
    visibility,
    fix: buildReportedFix(truePoint),
  });
  return {
    sharingId,
    status,
    updatePosition: (point: Point, overrides?: Partial<ReportedFix>) =>
      owner.call(setPresenceContract, {
        action: 'update',
        sharingId,
        fix: buildReportedFix(point, overrides),
      }),
    stopSharing: () => owner.call(setPresenceContract, { action: 'stop', sharingId }),
  };
}

/** Its owner has no account unless `overrides.ownerId` names one. */
export function buildDogPresence(
  sharedPoint: Point,
  dog?: Partial<Dog>,
  overrides?: Partial<Presence>,
): Presence {
  const position = { ...toPoint(sharedPoint), updatedAt: Date.now() };
  return buildPresence(
    { ...buildDog(createId(), dog), ...position, isFriend: false, motion: null },
    overrides,
  );
}

/**
 * Writes in one commit and deletes after the test: the emulator scans every Presence for each
 * search, which would slow the other test files.
 */
export async function writePresences(presences: Presence[]): Promise<void> {
  const db = getAdminDb();
  const creations = db.batch();
  const deletions = db.batch();
  for (const presence of presences) {
    const presenceRef = db.collection(presenceCollection.path).doc(presence.id);
    creations.set(presenceRef, presence);
    deletions.delete(presenceRef);
  }
  await creations.commit();
  addTeardown(async () => {
    await deletions.commit();
  });
}

/** Writes Presence at exactly `sharedPoint`. */
export async function writeDogPresence(
  sharedPoint: Point,
  dog?: Partial<Dog>,
  overrides?: Partial<Presence>,
): Promise<Presence> {
  const presence = buildDogPresence(sharedPoint, dog, overrides);
  await writePresences([presence]);
  return presence;
}

export async function readPresence({ uid }: Pick<TestOwner, 'uid'>): Promise<Presence | undefined> {
  const { docs } = await queryByField(getAdminDb(), presenceCollection, 'ownerId', uid).get();
  if (docs.length > 1) throw new Error(`uid ${uid} has ${docs.length} Presence documents`);
  return docs.at(0)?.data();
}

/** What the server shows `viewer` within 1 km of `center`, unless `options` change the scope. */
export async function findNearbyPresence(
  viewer: Pick<TestOwner, 'uid'>,
  center: Point,
  options?: Partial<PresenceScope>,
) {
  const scope = buildScope(center, { radiusM: 1000, ...options });
  const { nearby } = await findPresence(createCallerContext(viewer.uid), { scope, parkIds: [] });
  return nearby.presences;
}

/** Repeats the fix, because a walk rejects one distant fix as a GPS spike. */
export async function moveWalker(
  { location }: Pick<TestApp, 'location'>,
  fix: Point & Partial<ReportedFix>,
): Promise<void> {
  for (let fixCount = 0; fixCount < JUMP_CONFIRMATION_COUNT; fixCount += 1) {
    await location.emitFix(fix);
  }
}
