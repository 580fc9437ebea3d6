import { dogCollection, toDogSummary, type Dog } from '@crosspaws/domain/dogs/dog';
import { movePoint, type Point } from '@crosspaws/domain/geo/point';
import { presenceCollection, type Presence } from '@crosspaws/domain/presence/presence';
import { getCollection } from '@crosspaws/functions/core/firestore';
import { range } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';
import type { BackendAddresses } from '../../dev/backend/addresses';
import { connectAdmin } from '../../dev/backend/admin';
import { buildPresence } from '../support/walking/builders';

/** In Carrasco, beyond the largest search radius of the seeded owners. */
export const CROWD_CENTER: Point = { lat: -34.882, lng: -56.06 };
/** More than the map reads. */
const OWNER_COUNT = 210;
const CROWD_RADIUS_M = 800;
/** The golden angle, which spreads the points of a spiral evenly. */
const BEARING_STEP_DEG = 137.5;

function buildCrowdPresence(dog: Dog, index: number): Presence {
  const id = `crowd-${index}`;
  const distanceM = CROWD_RADIUS_M * Math.sqrt((index + 1) / OWNER_COUNT);
  const point = movePoint(CROWD_CENTER, distanceM, index * BEARING_STEP_DEG);
  return buildPresence({
    ...toDogSummary(dog),
    ...point,
    id,
    ownerId: id,
    isFriend: false,
    motion: null,
    updatedAt: Date.now(),
  });
}

/**
 * Publishes what `buildPresences` makes of the seeded dogs, only while `action` runs: every Presence
 * slows the emulator's listeners.
 */
export async function runWithPresences(
  addresses: BackendAddresses,
  buildPresences: (dogs: Dog[]) => Presence[],
  action: () => Promise<void>,
): Promise<void> {
  connectAdmin(addresses);
  const db = getFirestore();
  const { docs: dogSnapshots } = await getCollection(db, dogCollection).get();
  const creations = db.batch();
  const deletions = db.batch();
  for (const presence of buildPresences(dogSnapshots.map((snapshot) => snapshot.data()))) {
    const presenceRef = getCollection(db, presenceCollection).doc(presence.id);
    creations.set(presenceRef, presence);
    deletions.delete(presenceRef);
  }

  await creations.commit();
  try {
    await action();
  } finally {
    await deletions.commit();
  }
}

export function runWithCrowd(
  addresses: BackendAddresses,
  action: () => Promise<void>,
): Promise<void> {
  const buildCrowd = (dogs: Dog[]) =>
    range(OWNER_COUNT).map((index) => buildCrowdPresence(dogs[index % dogs.length], index));
  return runWithPresences(addresses, buildCrowd, action);
}
