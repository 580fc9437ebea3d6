import { DAY_MS } from '@crosspaws/domain/core/time';
import { dogCollection, toDogSummary } from '@crosspaws/domain/dogs/dog';
import { movePoint } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { presenceCollection } from '@crosspaws/domain/presence/presence';
import { getCollection } from '@crosspaws/functions/core/firestore';
import { range } from 'es-toolkit';
import type { SeedContext } from '../seed-context';

/** In Carrasco, beyond the widest search from `DEMO_POSITION`. */
export const PARADE_POSITION = { lat: -34.882, lng: -56.055 };

/** More than the map's query returns. */
const DOG_COUNT = 210;
const SPIRAL_SPACING_M = 55;
const GOLDEN_ANGLE_DEG = 137.5;

/** Presence only: copies of the seeded dogs, whose owners have no accounts. */
export async function seedFeature({ db, now }: SeedContext): Promise<void> {
  const { docs } = await getCollection(db, dogCollection).get();
  const batch = db.batch();
  for (const index of range(DOG_COUNT)) {
    const id = `parade-${index}`;
    const distanceM = SPIRAL_SPACING_M * Math.sqrt(index + 1);
    batch.set(getCollection(db, presenceCollection).doc(id), {
      id,
      ...toLocated(movePoint(PARADE_POSITION, distanceM, index * GOLDEN_ANGLE_DEG)),
      dogs: [{ ...toDogSummary(docs[index % docs.length].data()), id }],
      heading: null,
      visibility: 'public',
      viewerIds: [],
      updatedAt: now,
      expiresAt: now + DAY_MS,
    });
  }
  await batch.commit();
}
