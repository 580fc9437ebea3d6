import type { Dog } from '@crosspaws/domain/dogs/dog';
import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { presenceCollection, type Presence } from '@crosspaws/domain/presence/presence';
import { setPresenceContract, type ReportedFix } from '@crosspaws/domain/presence/sharing';
import { JUMP_CONFIRMATION_COUNT } from '@crosspaws/domain/walking/fix-filter';
import { getAdminDb, writeDocument } from './admin';
import type { TestApp } from './app/render-app';
import { buildDog } from './documents';
import { createId } from './ids';
import type { TestOwner } from './owners';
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
  visibility: Presence['visibility'] = 'public',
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

/** Writes Presence at exactly `sharedPoint`. Its owner has no account unless `overrides.id` names one. */
export async function writeDogPresence(
  sharedPoint: Point,
  dog?: Partial<Dog>,
  overrides?: Partial<Presence>,
): Promise<Presence> {
  const activeDog = {
    ...buildDog(createId(), dog),
    ...toPoint(sharedPoint),
    updatedAt: Date.now(),
  };
  const presence = buildPresence(activeDog, overrides);
  await writeDocument(presenceCollection, presence);
  return presence;
}

/**
 * Writes in one commit and deletes after the test: after each commit the emulator scans every
 * Presence for every listener, which would stall the other test files.
 */
export async function placeManyDogs(sharedPoint: Point, dogCount: number): Promise<void> {
  const db = getAdminDb();
  const creations = db.batch();
  const deletions = db.batch();
  for (let index = 0; index < dogCount; index += 1) {
    const dog = { ...buildDog(createId()), ...toPoint(sharedPoint), updatedAt: Date.now() };
    const presence = buildPresence(dog);
    const presenceRef = db.collection(presenceCollection.path).doc(presence.id);
    creations.set(presenceRef, presence);
    deletions.delete(presenceRef);
  }
  await creations.commit();
  addTeardown(async () => {
    await deletions.commit();
  });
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
